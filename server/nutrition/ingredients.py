"""The ingredient table, from which dishes and recipes compute their nutrients."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, replace
from functools import cache

from nutrition.catalog.data_files import read_data_rows
from nutrition.catalog.usda_table import load_usda_foods
from nutrition.nutrients import Nutrients, sum_nutrients

# "halal" means free of pork and alcohol; an ingredient list says nothing about certification.
EXCLUDED_ORIGINS_BY_DIET = {
    "vegetarian": {"meat", "pork", "fish"},
    "vegan": {"meat", "pork", "fish", "dairy", "egg", "honey"},
    "halal": {"pork", "alcohol"},
}


@dataclass(frozen=True)
class Ingredient:
    """A USDA food under a short key. `nutrients` are per 100 g."""

    usda_id: str
    label: str
    aisle: str
    origins: frozenset[str]
    nutrients: Nutrients


@cache
def load_ingredients() -> dict[str, Ingredient]:
    return {row["key"]: _parse_row(row) for row in read_data_rows("ingredients.csv")}


def get_ingredient(key: str) -> Ingredient:
    ingredients = load_ingredients()
    if key not in ingredients:
        raise ValueError(f"ingredient key {key!r} is not in ingredients.csv")
    return ingredients[key]


def compute_nutrients(grams_by_key: Mapping[str, float]) -> Nutrients:
    """Return the total nutrients of the given grams of each ingredient."""
    for key, grams in grams_by_key.items():
        if grams <= 0:
            raise ValueError(f"grams of ingredient {key!r} must be positive, got {grams}")
    return sum_nutrients(
        [get_ingredient(key).nutrients.scale(grams / 100) for key, grams in grams_by_key.items()]
    )


def list_suitable_diets(keys: Iterable[str]) -> list[str]:
    """Return the restricted diets that allow every ingredient in `keys`."""
    origins = {origin for key in keys for origin in get_ingredient(key).origins}
    return [diet for diet, excluded in EXCLUDED_ORIGINS_BY_DIET.items() if not origins & excluded]


def _parse_row(row: dict[str, str]) -> Ingredient:
    origins = frozenset(row["origins"].split())
    nutrients = load_usda_foods()[row["usda_id"]].nutrients
    # Only plants have fibre, so USDA leaves it unmeasured in some cheeses and shellfish.
    if nutrients.fiber_g is None and "plant" not in origins:
        nutrients = replace(nutrients, fiber_g=0)
    return Ingredient(
        usda_id=row["usda_id"],
        label=row["label"],
        aisle=row["aisle"],
        origins=origins,
        nutrients=nutrients,
    )
