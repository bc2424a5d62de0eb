import pytest

from nutrition.catalog.bundle import build_bundled_foods
from nutrition.loaders import load_content
from nutrition.models import Food
from nutrition.services import restore_bundled_foods, save_operator_foods
from nutrition.tests.factories import create_food

pytestmark = pytest.mark.django_db

BANANA_ID = "usda:09040"


def test_loads_every_bundled_food():
    load_content()

    assert Food.objects.count() == len(build_bundled_foods())


def test_updates_a_food_that_changed_in_the_bundle():
    create_food(BANANA_ID, name="Outdated name")

    load_content()

    assert Food.objects.get(id=BANANA_ID).name == "Banana, raw"


def test_keeps_an_operator_correction():
    save_operator_foods(foods=[create_food(BANANA_ID, name="Corrected name")])

    load_content()

    assert Food.objects.get(id=BANANA_ID).name == "Corrected name"


def test_deletes_only_bundled_foods_that_left_the_bundle():
    create_food("dish:withdrawn")
    save_operator_foods(foods=[create_food("import:official")])

    load_content()

    assert list(Food.objects.in_bulk(["dish:withdrawn", "import:official"])) == ["import:official"]


def test_restoring_undoes_an_operator_correction():
    save_operator_foods(foods=[create_food(BANANA_ID, name="Corrected name")])

    restore_bundled_foods(food_ids=[BANANA_ID])

    assert Food.objects.values_list("name", "is_operator_managed").get() == ("Banana, raw", False)
