"""Reads content/<region>/*.toml and derives each recipe's nutrients, diets and tags."""

import tomllib
from pathlib import Path
from typing import Any

from accounts.choices import Diet, Region
from nutrition.ingredients import compute_nutrients, get_ingredient, list_suitable_diets
from nutrition.models import Meal
from recipes.choices import Aisle, RecipeTag
from recipes.models import Recipe

CONTENT_DIRECTORY = Path(__file__).parent / "content"

USDA_FRUIT_GROUP = "09"

MAX_QUICK_MINUTES = 15
MIN_HIGH_FIBRE_G_PER_100_KCAL = 3
MAX_LOW_CARB_MEAL_G = 20
MAX_LOW_CARB_SNACK_G = 10


def read_recipes() -> list[Recipe]:
    """Return every recipe, unsaved."""
    measures = _read_toml(CONTENT_DIRECTORY / "measures.toml")
    return [
        build_recipe(recipe_id, region, source, measures)
        for region in Region.values
        for path in sorted((CONTENT_DIRECTORY / region).glob("*.toml"))
        for recipe_id, source in _read_toml(path).items()
    ]


def build_recipe(
    recipe_id: str, region: str, source: dict[str, Any], measures: dict[str, Any]
) -> Recipe:
    grams_by_key = source["grams"]
    nutrients = compute_nutrients(grams_by_key).scale(1 / source["servings"])
    recipe = Recipe(
        id=recipe_id,
        title=source["title"],
        region=region,
        meals=source["meals"],
        diets=_list_diets(list(grams_by_key), region),
        minutes=source["minutes"],
        servings=source["servings"],
        serving_g=round(sum(grams_by_key.values()) / source["servings"]),
        kcal=round(nutrients.kcal),
        carbs_g=round(nutrients.carbs_g, 1),
        protein_g=round(nutrients.protein_g, 1),
        fat_g=round(nutrients.fat_g, 1),
        fiber_g=None if nutrients.fiber_g is None else round(nutrients.fiber_g, 1),
        ingredient_amounts=[
            {
                "key": key,
                "name": get_ingredient(key).label,
                "aisle": _get_aisle(key),
                "grams": grams,
                "measure": measures.get(key),
            }
            for key, grams in grams_by_key.items()
        ],
        steps=source["steps"],
    )
    recipe.tags = _list_tags(recipe)
    recipe.clean_fields()
    return recipe


def _read_toml(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


def _get_aisle(key: str) -> str:
    ingredient = get_ingredient(key)
    if ingredient.aisle == Aisle.PRODUCE and ingredient.usda_id.startswith(USDA_FRUIT_GROUP):
        return Aisle.FRUIT.value
    return ingredient.aisle


def _list_diets(keys: list[str], region: str) -> list[str]:
    diets = list_suitable_diets(keys)
    # In South Asia, "vegetarian" usually excludes eggs.
    if region == Region.SOUTH_ASIA and any("egg" in get_ingredient(key).origins for key in keys):
        return [diet for diet in diets if diet != Diet.VEGETARIAN]
    return diets


def _list_tags(recipe: Recipe) -> list[str]:
    max_carbs_g = MAX_LOW_CARB_SNACK_G if Meal.SNACK in recipe.meals else MAX_LOW_CARB_MEAL_G
    fiber_g_per_100_kcal = 100 * (recipe.fiber_g or 0) / recipe.kcal
    conditions = {
        RecipeTag.VEGAN: Diet.VEGAN in recipe.diets,
        RecipeTag.VEGETARIAN: Diet.VEGETARIAN in recipe.diets and Diet.VEGAN not in recipe.diets,
        RecipeTag.QUICK: recipe.minutes <= MAX_QUICK_MINUTES,
        RecipeTag.HIGH_FIBRE: fiber_g_per_100_kcal >= MIN_HIGH_FIBRE_G_PER_100_KCAL,
        RecipeTag.LOW_CARB: recipe.carbs_g <= max_carbs_g,
    }
    return [tag.value for tag, applies in conditions.items() if applies]
