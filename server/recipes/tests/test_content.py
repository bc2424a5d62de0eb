import pytest

from accounts.choices import Region
from nutrition.ingredients import get_ingredient
from recipes.choices import Aisle, MeasureUnit
from recipes.content_files import build_recipe, read_recipes

RECIPES = read_recipes()
INGREDIENTS = [item for recipe in RECIPES for item in recipe.ingredient_amounts]

# The first two digits of an NDB number are its USDA food group.
PORK_GROUPS = {"10"}
FLESH_GROUPS = {"05", "07", "13", "15", "17", "23", *PORK_GROUPS}
ANIMAL_GROUPS = {"01", *FLESH_GROUPS}


def build_example(grams, region="us", **fields):
    source = {
        "title": "Example",
        "meals": ["lunch"],
        "minutes": 20,
        "servings": 2,
        "steps": ["Mix."],
    }
    return build_recipe("example", region, {**source, "grams": grams, **fields}, {})


def list_recipes(region, diet=None, meal=None):
    return [
        recipe
        for recipe in RECIPES
        if recipe.region == region
        and diet in [None, *recipe.diets]
        and meal in [None, *recipe.meals]
    ]


def test_nutrients_are_those_of_one_serving():
    assert build_example({"oats": 200}).carbs_g == get_ingredient("oats").nutrients.carbs_g


def test_unknown_ingredient_is_named():
    with pytest.raises(ValueError, match="'unobtainium'"):
        build_example({"unobtainium": 10})


@pytest.mark.parametrize(
    ("key", "region", "expected_diets"),
    [
        ("tofu_firm", "us", ["vegetarian", "vegan", "halal"]),
        ("honey", "us", ["vegetarian", "halal"]),
        ("egg", "us", ["vegetarian", "halal"]),
        ("egg", "south_asia", ["halal"]),
        ("oyster_sauce", "singapore", ["halal"]),
        ("pork_lean_raw", "singapore", []),
    ],
)
def test_diets_follow_the_ingredients(key, region, expected_diets):
    assert build_example({"oats": 50, key: 50}, region).diets == expected_diets


@pytest.mark.parametrize(
    ("diet", "excluded_groups"),
    [("vegan", ANIMAL_GROUPS), ("vegetarian", FLESH_GROUPS), ("halal", PORK_GROUPS)],
)
def test_no_recipe_has_a_usda_food_group_that_its_diet_excludes(diet, excluded_groups):
    groups = {
        get_ingredient(item["key"]).usda_id[:2]
        for recipe in RECIPES
        if diet in recipe.diets
        for item in recipe.ingredient_amounts
    }
    assert groups & excluded_groups == set()


def test_ids_are_unique():
    assert len({recipe.id for recipe in RECIPES}) == len(RECIPES)


@pytest.mark.parametrize("region", Region.values)
def test_region_has_25_recipes(region):
    assert len(list_recipes(region)) >= 25


@pytest.mark.parametrize("region", Region.values)
@pytest.mark.parametrize(
    ("meal", "minimum_count"), [("breakfast", 6), ("lunch", 9), ("dinner", 9), ("snack", 6)]
)
def test_region_has_a_varied_vegetarian_week(region, meal, minimum_count):
    assert len(list_recipes(region, "vegetarian", meal)) >= minimum_count


def test_servings_have_the_energy_of_a_snack_or_a_meal():
    assert [recipe.id for recipe in RECIPES if not 100 <= recipe.kcal <= 600] == []


def test_aisles_are_known():
    assert {item["aisle"] for item in INGREDIENTS} <= set(Aisle.values)


def test_measure_units_are_known():
    units = {item["measure"]["unit"] for item in INGREDIENTS if item["measure"]}
    assert units <= set(MeasureUnit.values)
