import pytest
from django.contrib.admin import AdminSite
from django.urls import path

from nutrition.admin import FoodAdmin
from nutrition.models import Food
from nutrition.tests.factories import create_food
from tests.support import create_user

# A plain site keeps these tests independent of the operator's two-factor sign-in.
site = AdminSite()
site.register(Food, FoodAdmin)
urlpatterns = [path("admin/", site.urls)]

pytestmark = [pytest.mark.django_db, pytest.mark.urls(__name__)]

LIST_PATH = "/admin/nutrition/food/"
FORM_VALUES = {
    "name": "Chapati",
    "region": "south_asia",
    "everyday_rank": 1,
    "is_listed": "on",
    "serving_label": "1 medium",
    "serving_g": 40,
    "kcal": 240,
    "carbs_g": 50,
    "protein_g": 9,
    "fat_g": 2,
    "alcohol_g": 0,
    "source": "Test table",
}


@pytest.fixture
def operator_client(client):
    client.force_login(create_user(is_staff=True, is_superuser=True))
    return client


@pytest.fixture
def change_path():
    create_food("chapati", aliases=["phulka"], other_portions=[{"label": "1 small", "grams": 30}])
    return f"{LIST_PATH}chapati/change/"


def test_search_matches_an_alias(operator_client, change_path):
    assert change_path in operator_client.get(LIST_PATH, {"q": "phulka"}).text


def test_form_shows_portions_as_text(operator_client, change_path):
    assert 'value="1 small=30"' in operator_client.get(change_path).text


def test_correction_is_exempt_from_loading(operator_client, change_path):
    operator_client.post(change_path, FORM_VALUES)

    assert Food.objects.values_list("carbs_g", "is_operator_managed").get() == (50, True)


def test_unchecking_every_diet_clears_them(operator_client, change_path):
    Food.objects.update(diets=["vegan"])

    operator_client.post(change_path, FORM_VALUES)

    assert Food.objects.get().diets == []


def test_new_food_gets_an_id(operator_client):
    operator_client.post(f"{LIST_PATH}add/", FORM_VALUES)

    assert Food.objects.get().id.startswith("import:")


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"carbs_g": 5}, "energy is 240 kcal per 100 g"),
        ({"other_portions": "1 small"}, "Write each portion as label=grams"),
        ({"other_portions": "1 small=0"}, "Write each portion as label=grams"),
        ({"swap_ids": "dish:absent"}, "No food has the id dish:absent"),
    ],
)
def test_invalid_correction_shows_the_cause(operator_client, change_path, changes, expected_error):
    assert expected_error in operator_client.post(change_path, {**FORM_VALUES, **changes}).text


def test_food_cannot_be_deleted(operator_client, change_path):
    assert operator_client.get(f"{LIST_PATH}chapati/delete/").status_code == 403


def test_action_restores_bundled_values(operator_client):
    create_food("dish:chapati", is_operator_managed=True)

    operator_client.post(LIST_PATH, {"action": "restore_foods", "_selected_action": "dish:chapati"})

    assert Food.objects.get().name == "Chapati, plain"
