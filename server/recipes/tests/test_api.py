import pytest

from recipes.content_files import read_recipes
from recipes.loaders import load_content
from recipes.models import Recipe
from tests.support import get_record_example


@pytest.fixture
def recipe_table(db):
    load_content()


def post_entry(client, **fields):
    return client.post("/meal-plan", {**get_record_example("mealPlan"), **fields})


def test_loading_twice_keeps_one_copy(recipe_table):
    load_content()
    assert Recipe.objects.count() == len(read_recipes())


def test_recipe_lists_its_ingredients_with_quantities(recipe_table, member_client):
    recipes = {recipe["id"]: recipe for recipe in member_client.get("/recipes").json()["recipes"]}
    assert recipes["guava-and-peanuts"]["ingredients"] == ["Guava, 100 g", "Roasted peanuts, 18 g"]


def test_unchanged_recipes_are_not_sent_again(recipe_table, member_client):
    etag = member_client.get("/recipes")["ETag"]
    assert member_client.get("/recipes", HTTP_IF_NONE_MATCH=etag).status_code == 304


def test_recipes_require_a_session(anonymous_client):
    assert anonymous_client.get("/recipes").status_code == 401


def test_entry_id_is_its_slot(member_client):
    assert post_entry(member_client).json()["id"] == "2026-01-12:lunch"


def test_entry_may_be_in_the_future(member_client):
    assert post_entry(member_client, date="2099-01-05").json()["localDate"] == "2099-01-05"


@pytest.mark.parametrize(
    ("field", "value"),
    [("servings", 0), ("servings", -1), ("meal", "brunch"), ("recipeId", ""), ("date", "soon")],
)
def test_invalid_entry_names_the_field(member_client, field, value):
    assert list(post_entry(member_client, **{field: value}).json()["fields"]) == [field]
