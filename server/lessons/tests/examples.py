RECORD_EXAMPLES = {
    "progress": {
        "week": 1,
        "quizScore": 4,
        "questionCount": 5,
        "completedAt": "2026-01-12T08:00:00.000Z",
    }
}
