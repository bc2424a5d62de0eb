"""Checks on every row of the bundled catalog."""

from collections import Counter

import pytest
from django.core.exceptions import ValidationError

from accounts.choices import Region
from nutrition.catalog.bundle import build_bundled_foods
from nutrition.catalog.dishes import expand_formula, load_dishes, load_formulas
from nutrition.ingredients import get_ingredient, load_ingredients
from nutrition.models import SERVING_G, SERVING_KCAL, SERVING_NUTRIENT_G, EverydayRank
from nutrition.selectors import serialize_food
from nutrition.serializers import FoodLogSerializer

# A swap must save enough to be worth a member's attention.
MAX_SWAP_CARB_RATIO = 0.8


@pytest.fixture(scope="module")
def foods():
    return {food.id: food for food in build_bundled_foods()}


@pytest.fixture(scope="module")
def swaps(foods):
    return [(food, foods[swap_id]) for food in foods.values() for swap_id in food.swap_ids]


def is_valid_food(food):
    try:
        food.full_clean(validate_unique=False, validate_constraints=False)
    except ValidationError:
        return False
    return True


def test_every_food_has_valid_fields_and_plausible_nutrients(foods):
    assert [food.id for food in foods.values() if not is_valid_food(food)] == []


def test_every_portion_has_a_weight_that_a_log_accepts(foods):
    weights_g = [portion["grams"] for food in foods.values() for portion in food.list_portions()]

    assert SERVING_G.minimum <= min(weights_g) <= max(weights_g) <= SERVING_G.maximum


def test_every_portion_has_nutrients_that_a_log_accepts(foods):
    assert [
        (food.id, portion["label"])
        for food in foods.values()
        for portion in food.list_portions()
        if food.kcal * portion["grams"] / 100 > SERVING_KCAL.maximum
        or max(food.carbs_g, food.protein_g, food.fat_g) * portion["grams"] / 100
        > SERVING_NUTRIENT_G.maximum
    ] == []


@pytest.mark.parametrize("food_id", ["dish:glucose_tablet_4_g", "dish:glucose_gel"])
def test_low_treatment_is_a_staple_of_every_region(foods, food_id):
    assert foods[food_id].everyday_rank == EverydayRank.STAPLE


def test_every_default_serving_can_be_logged(foods):
    log_fields = {"servings": 1, "meal": "lunch", "loggedAt": "2026-01-12T12:00:00Z"}
    logs = [{**serialize_food(food), **log_fields} for food in foods.values()]

    assert FoodLogSerializer(data=logs, many=True).is_valid()


def test_names_are_unique(foods):
    name_counts = Counter(food.name.casefold() for food in foods.values())

    assert [name for name, count in name_counts.items() if count > 1] == []


@pytest.mark.parametrize("region", Region.values)
def test_dishes_of_region_share_no_name_or_alias(region):
    dish_counts = Counter(
        name
        for dish in load_dishes()
        if dish.region == region
        for name in {name.casefold() for name in [dish.name, *dish.aliases]}
    )

    assert [name for name, count in dish_counts.items() if count > 1] == []


def test_no_formula_uses_a_key_that_names_both_a_dish_and_an_ingredient():
    ambiguous_keys = load_formulas().keys() & load_ingredients().keys()

    assert [
        key
        for key, formula in load_formulas().items()
        if ambiguous_keys & formula.grams_by_key.keys()
    ] == []


def test_catalog_has_8000_usda_foods(foods):
    assert sum(food_id.startswith("usda:") for food_id in foods) >= 8000


@pytest.mark.parametrize(
    ("region", "min_count"), [("south_asia", 150), ("singapore", 120), ("intl", 100), ("us", 50)]
)
def test_region_has_enough_dishes(region, min_count):
    assert sum(dish.region == region for dish in load_dishes()) >= min_count


def test_only_dishes_are_estimates(foods):
    estimate_ids = {food.id for food in foods.values() if food.is_estimate}

    assert estimate_ids == {f"dish:{dish.key}" for dish in load_dishes()}


def test_plain_banana_ranks_above_banana_bread(foods):
    assert foods["usda:09040"].everyday_rank < foods["usda:18019"].everyday_rank


@pytest.mark.parametrize(
    ("food_id", "expected_diets"),
    [("dish:egg_bhurji", ["halal"]), ("dish:shakshuka", ["vegetarian", "halal"])],
)
def test_egg_dish_is_vegetarian_except_in_south_asia(foods, food_id, expected_diets):
    assert foods[food_id].diets == expected_diets


def test_every_swap_saves_a_fifth_of_the_carbs(swaps):
    assert [
        (food.id, swap.id)
        for food, swap in swaps
        if swap.get_serving_nutrients().carbs_g
        > food.get_serving_nutrients().carbs_g * MAX_SWAP_CARB_RATIO
    ] == []


def test_no_vegetarian_swap_shown_in_south_asia_has_egg(swaps):
    formulas = {f"dish:{dish.key}": dish.formula for dish in load_dishes()}

    assert [
        (food.id, swap.id)
        for food, swap in swaps
        if (food.region == Region.SOUTH_ASIA or food.everyday_rank == EverydayRank.STAPLE)
        and "vegetarian" in swap.diets
        and swap.id in formulas
        and any(
            "egg" in get_ingredient(key).origins for key in expand_formula(formulas[swap.id], 1)
        )
    ] == []


def test_every_swap_is_sent_to_every_region(swaps):
    assert [swap.id for _, swap in swaps if swap.everyday_rank > EverydayRank.COMMON] == []


@pytest.mark.parametrize("region", Region.values)
def test_region_has_swaps_for_25_foods(foods, region):
    assert sum(food.region == region and bool(food.swap_ids) for food in foods.values()) >= 25
