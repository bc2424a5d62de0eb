RECORD_EXAMPLES = {
    "foodLogs": {
        "foodId": "usda:09040",
        "name": "Banana, raw",
        "servings": 1,
        "servingLabel": "1 medium",
        "servingG": 118,
        "kcal": 105.02,
        "carbsG": 26.95,
        "proteinG": 1.29,
        "fatG": 0.39,
        "fiberG": 3.07,
        "meal": "breakfast",
        "loggedAt": "2026-01-12T07:30:00.000Z",
    },
    "customFoods": {"name": "Oat slice", "servingLabel": "1 slice", "servingG": 50, "carbsG": 22},
    "favouriteFoods": {"foodId": "usda:09040"},
}
