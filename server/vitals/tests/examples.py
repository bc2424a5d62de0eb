RECORD_EXAMPLES = {
    "vitals": {"type": "weight", "value1": 96.5, "recordedAt": "2026-01-12T07:00:00.000Z"},
    "activities": {"kind": "walk", "minutes": 30, "performedAt": "2026-01-12T17:00:00.000Z"},
}
