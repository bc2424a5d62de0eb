from typing import Any

from django.db.models import Q

from nutrition.models import EverydayRank, Food


def get_food_catalog(*, region: str) -> dict[str, Any]:
    """Return the wire form of `region`'s foods and of the common foods of the other regions."""
    foods = Food.objects.filter(
        Q(region=region) | Q(everyday_rank__lte=EverydayRank.COMMON), is_listed=True
    ).order_by("everyday_rank", "id")
    items = [serialize_food(food) for food in foods]
    carbs_g_by_id = {item["id"]: item["carbsG"] for item in items}
    for food, item in zip(foods, items, strict=True):
        # An operator's correction can unlist a swap or raise its carbs.
        swap_ids = [
            swap_id
            for swap_id in food.swap_ids
            if swap_id in carbs_g_by_id and carbs_g_by_id[swap_id] < item["carbsG"]
        ]
        if swap_ids:
            item["swapIds"] = swap_ids
    return {"foods": items}


def serialize_food(food: Food) -> dict[str, Any]:
    """Return the properties of FoodSerializer except swapIds, without the serializer's overhead."""
    nutrients = food.get_serving_nutrients()
    optional_properties = {
        "isEstimate": food.is_estimate,
        "aliases": food.aliases,
        "portions": food.other_portions,
        "diets": food.diets,
    }
    return {
        "id": food.id,
        "name": food.name,
        "region": food.region,
        "servingLabel": food.serving_label,
        "servingG": food.serving_g,
        "kcal": nutrients.kcal,
        "carbsG": nutrients.carbs_g,
        "proteinG": nutrients.protein_g,
        "fatG": nutrients.fat_g,
        "fiberG": nutrients.fiber_g,
        "source": food.source,
        "everydayRank": food.everyday_rank,
        **{name: value for name, value in optional_properties.items() if value},
    }
