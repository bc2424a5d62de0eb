RECORD_EXAMPLES = {
    "medications": {
        "name": "Insulin glargine",
        "kind": "insulin_basal",
        "doseAmount": 10,
        "doseUnit": "units",
        "times": ["21:00"],
        "active": True,
    },
    "doseLogs": {
        "medicationId": "glargine",
        "medicationName": "Insulin glargine",
        "kind": "insulin_basal",
        "doseUnit": "units",
        "scheduledAt": "2026-01-12T21:00:00.000Z",
        "status": "taken",
        "takenAt": "2026-01-12T21:05:00.000Z",
        "amount": 10,
    },
}
