"""Dishes written as ingredients in grams, with the weight of the cooked result."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from typing import Any

from accounts.choices import Region
from nutrition.catalog.data_files import read_data_tables
from nutrition.catalog.portions import Portion
from nutrition.ingredients import compute_nutrients
from nutrition.nutrients import Nutrients


@dataclass(frozen=True)
class Formula:
    """Each key of `grams_by_key` names a preparation or another dish, or else an ingredient."""

    grams_by_key: dict[str, float]
    cooked_g: float


@dataclass(frozen=True)
class Dish:
    key: str
    region: str
    name: str
    aliases: list[str]
    is_everyday: bool
    is_staple: bool
    portions: list[Portion]
    formula: Formula


@cache
def load_dishes() -> list[Dish]:
    return [
        Dish(
            key=key,
            region=region,
            name=table["name"],
            aliases=table.get("aliases", []),
            is_everyday=table.get("is_everyday", False),
            is_staple=table.get("is_staple", False),
            portions=[
                Portion(label=label, grams=grams) for label, grams in table["portions"].items()
            ],
            formula=_parse_formula(table),
        )
        for region in Region.values
        for key, table in read_data_tables(f"dishes/{region}.toml").items()
    ]


@cache
def load_formulas() -> dict[str, Formula]:
    preparations = read_data_tables("preparations.toml")
    formulas = {key: _parse_formula(table) for key, table in preparations.items()}
    for dish in load_dishes():
        if dish.key in formulas:
            raise ValueError(f"dish key {dish.key!r} is defined twice")
        formulas[dish.key] = dish.formula
    return formulas


def expand_formula(formula: Formula, amount_g: float) -> dict[str, float]:
    """Return the grams of each USDA ingredient in `amount_g` of the cooked dish."""
    formulas = load_formulas()
    grams_by_key: dict[str, float] = defaultdict(float)
    for key, batch_g in formula.grams_by_key.items():
        part_g = batch_g * amount_g / formula.cooked_g
        parts = expand_formula(formulas[key], part_g) if key in formulas else {key: part_g}
        for ingredient_key, grams in parts.items():
            grams_by_key[ingredient_key] += grams
    return dict(grams_by_key)


def compute_dish_nutrients(formula: Formula) -> Nutrients:
    """Return the nutrients in 100 g of the cooked dish."""
    return compute_nutrients(expand_formula(formula, 100))


def _parse_formula(table: dict[str, Any]) -> Formula:
    return Formula(grams_by_key=table["ingredients"], cooked_g=table["cooked_g"])
