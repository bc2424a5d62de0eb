RECORD_EXAMPLES = {
    "glucose": {"valueMgdl": 110, "context": "fasting", "takenAt": "2026-01-12T07:30:00.000Z"},
}
