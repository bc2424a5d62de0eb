from nutrition.models import Food


def create_food(food_id="dish:test_rice", **fields):
    defaults = {
        "name": food_id,
        "region": "singapore",
        "source": "Test table",
        "serving_label": "1 plate",
        "serving_g": 200,
        "kcal": 130,
        "carbs_g": 28,
        "protein_g": 3,
        "fat_g": 0.5,
    }
    return Food.objects.create(id=food_id, **{**defaults, **fields})
