from collections.abc import Iterable
from typing import Any
from uuid import uuid4

from django.db import transaction

from nutrition.catalog.bundle import build_bundled_foods
from nutrition.models import Food

DATA_COLUMNS = [field.name for field in Food._meta.fields if not field.primary_key]
BATCH_SIZE = 500


def create_operator_food_id() -> str:
    return f"import:{uuid4().hex}"


@transaction.atomic
def load_bundled_foods() -> None:
    """Make the catalog match the bundled files, except for the rows that operators manage."""
    stored_foods = Food.objects.select_for_update().in_bulk()
    changed_foods = []
    for food in build_bundled_foods():
        stored_food = stored_foods.pop(food.id, None)
        if stored_food is None or (
            not stored_food.is_operator_managed and _list_values(stored_food) != _list_values(food)
        ):
            changed_foods.append(food)
    _upsert_foods(changed_foods)
    Food.objects.filter(id__in=list(stored_foods), is_operator_managed=False).delete()


@transaction.atomic
def save_operator_foods(*, foods: list[Food]) -> None:
    """Save validated `foods`, and exempt them from later runs of load_bundled_foods."""
    for food in foods:
        food.id = food.id or create_operator_food_id()
        food.is_operator_managed = True
    _upsert_foods(foods)


def restore_bundled_foods(*, food_ids: Iterable[str]) -> int:
    """Undo the operators' changes to those of `food_ids` that are bundled. Return their count."""
    selected_ids = set(food_ids)
    foods = [food for food in build_bundled_foods() if food.id in selected_ids]
    _upsert_foods(foods)
    return len(foods)


def _list_values(food: Food) -> list[Any]:
    return [getattr(food, column) for column in DATA_COLUMNS]


def _upsert_foods(foods: list[Food]) -> None:
    Food.objects.bulk_create(
        foods,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=DATA_COLUMNS,
    )
