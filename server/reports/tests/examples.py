RECORD_EXAMPLES = {
    "reports": {
        "rangeStart": "2025-12-14",
        "rangeEnd": "2026-01-12",
        "createdAt": "2026-01-12T09:00:00.000Z",
        "fileUri": "file:///cache/exports/report.pdf",
        "questions": "Is my morning reading too high?",
    },
}
