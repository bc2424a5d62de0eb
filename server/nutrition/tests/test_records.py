import pytest

from nutrition.models import Food
from nutrition.tests.factories import create_food
from tests.support import create_record, get_record_example, read_contract


@pytest.mark.parametrize(
    "case", read_contract("custom_food_cases.json"), ids=lambda case: case["name"]
)
def test_custom_food_must_fit_its_weight(member_client, case):
    expected_status = 201 if case["isValid"] else 400

    response = member_client.post("/custom-foods", {**case, "servingLabel": "1 piece"})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("servings", 0),
        ("servings", -1),
        ("servings", 101),
        ("servings", "NaN"),
        ("servingG", 0),
        ("carbsG", -1),
        ("carbsG", None),
        ("kcal", 10_001),
        ("meal", "brunch"),
        ("name", " "),
        ("loggedAt", "2999-01-01T00:00:00Z"),
    ],
)
def test_invalid_food_log_names_the_field(member_client, field_name, value):
    food_log = {**get_record_example("foodLogs"), field_name: value}

    response = member_client.post("/food-logs", food_log)

    assert list(response.json()["fields"]) == [field_name]


def test_quick_carbs_leave_other_nutrients_unknown(member_client):
    quick_carbs = {
        "name": "Quick carbs",
        "servings": 1,
        "carbsG": 30,
        "meal": "snack",
        "loggedAt": "2026-01-12T15:00:00Z",
    }

    food_log = member_client.post("/food-logs", quick_carbs).json()

    assert (food_log["foodId"], food_log["kcal"], food_log["fiberG"]) == ("", None, None)


def test_catalog_correction_leaves_a_log_unchanged(member, member_client):
    food = create_food()
    food_log = create_record(member, "foodLogs", foodId=food.id, carbsG=56)

    Food.objects.update(carbs_g=20)

    assert member_client.get(f"/food-logs/{food_log.id}").json()["carbsG"] == 56


def test_same_favourite_from_two_phones_is_one_record(member_client):
    member_client.post("/favourite-foods", {"foodId": "dish:laksa"})
    member_client.post("/favourite-foods", {"foodId": "dish:laksa"})

    favourites = member_client.get("/favourite-foods").json()["results"]

    assert [favourite["id"] for favourite in favourites] == ["dish:laksa"]
