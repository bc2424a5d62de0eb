"""Builds the bundled catalog, as unsaved Food rows, from the files in nutrition/data."""

from accounts.choices import Diet, Region
from nutrition.catalog.data_files import read_data_rows, split_list
from nutrition.catalog.dishes import Dish, compute_dish_nutrients, expand_formula, load_dishes
from nutrition.catalog.portions import Portion, parse_portions
from nutrition.catalog.usda_archive import MAX_PORTION_COUNT
from nutrition.catalog.usda_table import UsdaFood, load_usda_foods
from nutrition.ingredients import get_ingredient, list_suitable_diets, load_ingredients
from nutrition.models import EverydayRank, Food

USDA_SOURCE = "USDA SR28"
DISH_SOURCE = "Steadyleaf recipe, from USDA SR28"
# The region of a row in everyday_foods.csv that people eat everywhere.
ALL_REGIONS = "all"


def build_bundled_foods() -> list[Food]:
    foods = [*map(_build_usda_food, load_usda_foods().values()), *map(_build_dish, load_dishes())]
    foods_by_id = {food.id: food for food in foods}
    for row in read_data_rows("everyday_foods.csv"):
        _apply_everyday_row(foods_by_id[f"usda:{row['usda_id']}"], row)
    for key, ingredient in load_ingredients().items():
        foods_by_id[f"usda:{ingredient.usda_id}"].diets = list_suitable_diets([key])
    for row in read_data_rows("swaps.csv"):
        foods_by_id[row["food_id"]].swap_ids = split_list(row["swap_ids"])
    return foods


def _build_usda_food(usda_food: UsdaFood) -> Food:
    food = Food(
        id=f"usda:{usda_food.usda_id}",
        name=usda_food.name,
        region=Region.US,
        source=USDA_SOURCE,
        everyday_rank=EverydayRank.COMMON if usda_food.is_common else EverydayRank.OTHER,
    )
    food.set_nutrients(usda_food.nutrients)
    food.set_portions(usda_food.portions)
    return food


def _build_dish(dish: Dish) -> Food:
    food = Food(
        id=f"dish:{dish.key}",
        name=dish.name,
        aliases=dish.aliases,
        region=dish.region,
        source=DISH_SOURCE,
        is_estimate=True,
        everyday_rank=_get_dish_rank(dish),
        diets=_list_dish_diets(dish),
    )
    food.set_nutrients(compute_dish_nutrients(dish.formula))
    food.set_portions(dish.portions)
    return food


def _get_dish_rank(dish: Dish) -> EverydayRank:
    if dish.is_staple:
        return EverydayRank.STAPLE
    return EverydayRank.EVERYDAY if dish.is_everyday else EverydayRank.COMMON


def _list_dish_diets(dish: Dish) -> list[str]:
    keys = expand_formula(dish.formula, 100)
    diets = list_suitable_diets(keys)
    # Vegetarians in South Asia do not eat eggs.
    if dish.region == Region.SOUTH_ASIA and any(
        "egg" in get_ingredient(key).origins for key in keys
    ):
        return [diet for diet in diets if diet != Diet.VEGETARIAN]
    return diets


def _apply_everyday_row(food: Food, row: dict[str, str]) -> None:
    food.name = row["name"]
    food.aliases = split_list(row["aliases"])
    if row["region"] == ALL_REGIONS:
        food.everyday_rank = EverydayRank.STAPLE
    else:
        food.everyday_rank = EverydayRank.EVERYDAY
        food.region = row["region"]
    food.set_portions(_merge_portions(parse_portions(row["portions"]), food.list_portions()))


def _merge_portions(preferred_portions: list[Portion], portions: list[Portion]) -> list[Portion]:
    labels = {portion["label"] for portion in preferred_portions}
    weights_g = {round(portion["grams"]) for portion in preferred_portions}
    other_portions = [
        portion
        for portion in portions
        if portion["label"] not in labels and round(portion["grams"]) not in weights_g
    ]
    return [*preferred_portions, *other_portions][:MAX_PORTION_COUNT]
