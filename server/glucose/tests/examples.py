RECORD_EXAMPLES = {
    "glucose": {"valueMgdl": 110, "context": "fasting", "takenAt": "2026-01-12T07:30:00.000Z"},
    "offScaleReadings": {"display": "lo", "takenAt": "2026-01-12T03:30:00.000Z"},
}
