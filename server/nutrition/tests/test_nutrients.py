import pytest

from nutrition.catalog.dishes import Formula, compute_dish_nutrients, expand_formula
from nutrition.ingredients import compute_nutrients, get_ingredient, list_suitable_diets
from nutrition.nutrients import Nutrients, find_nutrient_error


@pytest.mark.parametrize(
    "per_100_g",
    [
        pytest.param(Nutrients(130, 28, 2.7, 0.3, 0.4), id="rice"),
        pytest.param(Nutrients(0, 0, 0, 0, 0), id="water"),
        pytest.param(Nutrients(231, 0, 0, 0, 0, alcohol_g=33.4), id="spirits"),
        pytest.param(Nutrients(216, 64.5, 15.6, 4.3, 42.8), id="bran"),
    ],
)
def test_plausible_nutrients_have_no_error(per_100_g):
    assert find_nutrient_error(per_100_g) is None


@pytest.mark.parametrize(
    ("per_100_g", "expected_error"),
    [
        (Nutrients(544, 28, 2.7, 0.3, 0.4), "energy is 544 kcal"),
        (Nutrients(130, 2.8, 2.7, 0.3, 0.4), "energy is 130 kcal"),
        (Nutrients(13, 28, 2.7, 0.3, 0.4), "energy is 13 kcal"),
        (Nutrients(530, 80, 30, 10, None), "add up to 120.0 g"),
        (Nutrients(380, 8, 17, 31, 34), "fibre (34.0 g) exceeds carbs"),
    ],
)
def test_implausible_nutrients_name_the_cause(per_100_g, expected_error):
    assert expected_error in find_nutrient_error(per_100_g)


def test_nutrients_are_weighted_by_grams():
    expected_carbs_g = (
        2 * get_ingredient("rice_cooked").nutrients.carbs_g
        + 0.1 * get_ingredient("sugar").nutrients.carbs_g
    )

    nutrients = compute_nutrients({"rice_cooked": 200, "sugar": 10})

    assert nutrients.carbs_g == pytest.approx(expected_carbs_g)


def test_unknown_fiber_of_a_plant_makes_the_total_unknown():
    assert compute_nutrients({"tempeh": 100, "spinach": 100}).fiber_g is None


def test_unmeasured_fiber_of_an_animal_food_is_zero():
    assert compute_nutrients({"paneer": 100}).fiber_g == 0


def test_unknown_ingredient_is_named_in_the_error():
    with pytest.raises(ValueError, match="'unobtainium' is not in ingredients"):
        compute_nutrients({"unobtainium": 10})


def test_zero_grams_are_refused():
    with pytest.raises(ValueError, match="must be positive, got 0"):
        compute_nutrients({"sugar": 0})


@pytest.mark.parametrize(
    ("keys", "expected_diets"),
    [
        (["rice_raw", "toor_dal"], ["vegetarian", "vegan", "halal"]),
        (["rice_raw", "ghee"], ["vegetarian", "halal"]),
        (["rice_raw", "fish_sauce"], ["halal"]),
        (["rice_raw", "wine"], ["vegetarian", "vegan"]),
        (["rice_raw", "lard"], []),
    ],
)
def test_every_ingredient_must_suit_a_diet(keys, expected_diets):
    assert list_suitable_diets(keys) == expected_diets


def test_cooked_weight_dilutes_nutrients():
    nutrients = compute_dish_nutrients(Formula({"rice_raw": 100}, cooked_g=400))

    assert nutrients.carbs_g == pytest.approx(get_ingredient("rice_raw").nutrients.carbs_g / 4)


def test_preparation_expands_to_its_ingredients():
    formula = Formula({"congee": 400, "rice_raw": 10}, cooked_g=410)

    assert expand_formula(formula, 410) == pytest.approx({"rice_raw": 60})
