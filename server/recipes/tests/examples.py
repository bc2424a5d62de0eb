RECORD_EXAMPLES = {
    "mealPlan": {
        "date": "2026-01-12",
        "meal": "lunch",
        "recipeId": "thunder-tea-rice",
        "servings": 1.25,
    },
}
