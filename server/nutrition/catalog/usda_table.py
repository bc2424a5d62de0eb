"""Reads and writes data/usda_foods.csv, the committed extract of USDA SR28."""

import csv
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from nutrition.catalog.data_files import DATA_DIRECTORY, read_data_rows
from nutrition.catalog.portions import Portion, format_portions, parse_portions
from nutrition.nutrients import Nutrients

USDA_TABLE_PATH = DATA_DIRECTORY / "usda_foods.csv"
NUTRIENT_COLUMNS = ["kcal", "carbs_g", "protein_g", "fat_g", "fiber_g", "alcohol_g"]


@dataclass(frozen=True)
class UsdaFood:
    """`nutrients` are per 100 g, and the first of `portions` is the default serving."""

    usda_id: str
    name: str
    is_common: bool
    nutrients: Nutrients
    portions: list[Portion]


@cache
def load_usda_foods() -> dict[str, UsdaFood]:
    return {row["usda_id"]: _parse_row(row) for row in read_data_rows(USDA_TABLE_PATH.name)}


def write_usda_table(foods: Iterable[UsdaFood], output_path: Path) -> None:
    with output_path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow(["usda_id", "name", "is_common", *NUTRIENT_COLUMNS, "portions"])
        for food in foods:
            amounts = [getattr(food.nutrients, column) for column in NUTRIENT_COLUMNS]
            cells = ["" if amount is None else f"{amount:g}" for amount in amounts]
            writer.writerow(
                [
                    food.usda_id,
                    food.name,
                    int(food.is_common),
                    *cells,
                    format_portions(food.portions),
                ]
            )


def _parse_row(row: dict[str, str]) -> UsdaFood:
    return UsdaFood(
        usda_id=row["usda_id"],
        name=row["name"],
        is_common=row["is_common"] == "1",
        nutrients=Nutrients(
            kcal=float(row["kcal"]),
            carbs_g=float(row["carbs_g"]),
            protein_g=float(row["protein_g"]),
            fat_g=float(row["fat_g"]),
            fiber_g=float(row["fiber_g"]) if row["fiber_g"] else None,
            alcohol_g=float(row["alcohol_g"]),
        ),
        portions=parse_portions(row["portions"]),
    )
