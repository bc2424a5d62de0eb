"""Turns the rows of a food table into validated, unsaved Food rows."""

import re
import unicodedata
from copy import copy
from dataclasses import dataclass

from django.core.exceptions import NON_FIELD_ERRORS, ValidationError

from accounts.choices import Region
from nutrition.catalog.portions import Portion
from nutrition.importing.cells import parse_amount
from nutrition.importing.errors import FoodImportError
from nutrition.importing.table import Table
from nutrition.models import SERVING_G, Food
from nutrition.nutrients import Nutrients

MAX_REPORTED_ERROR_COUNT = 20
REGIONS_BY_NAME = {
    name.lower(): region.value for region in Region for name in (region, region.label)
}


@dataclass(frozen=True, kw_only=True)
class ImportOptions:
    # Defaults for rows without the column.
    region: str = ""
    source: str = ""
    is_per_100_g: bool = False
    carbs_exclude_fiber: bool = False


def build_imported_foods(
    table: Table, *, stored_foods: list[Food], options: ImportOptions
) -> list[Food]:
    """Return one Food per row. A new food has a blank id; a correction keeps the stored one."""
    parser = _RowParser(stored_foods, options, table.decimal_separator)
    foods = []
    errors = []
    row_numbers_by_key: dict[object, int] = {}
    for row in table.rows:
        try:
            food = parser.parse_row(row.cells_by_column)
        except FoodImportError as error:
            errors.append(f"row {row.number}: {error}")
            continue
        key = food.id or _build_name_key(food.region, food.name)
        if (first_number := row_numbers_by_key.setdefault(key, row.number)) != row.number:
            errors.append(f"row {row.number}: {food.name!r} repeats row {first_number}")
        foods.append(food)

    if errors:
        reported_errors = errors[:MAX_REPORTED_ERROR_COUNT]
        if len(errors) > len(reported_errors):
            reported_errors.append(f"and {len(errors) - len(reported_errors)} more")
        raise FoodImportError("\n".join(reported_errors))
    return foods


def _build_name_key(region: str, name: str) -> tuple[str, str]:
    return region, unicodedata.normalize("NFC", name).casefold()


class _RowParser:
    def __init__(
        self, stored_foods: list[Food], options: ImportOptions, decimal_separator: str | None
    ) -> None:
        self.foods_by_id = {food.id: food for food in stored_foods}
        self.foods_by_name = {
            _build_name_key(food.region, food.name): food for food in stored_foods
        }
        self.options = options
        self.decimal_separator = decimal_separator

    def parse_row(self, cells: dict[str, str]) -> Food:
        name = unicodedata.normalize("NFC", cells.get("name", ""))
        if not name:
            raise FoodImportError("name is empty")
        serving_g = self._parse_amount(cells, "serving_g")
        if serving_g is not None and serving_g < SERVING_G.minimum:
            raise FoodImportError(
                f"serving_g must be {SERVING_G.minimum} or more, got {serving_g:g}"
            )
        nutrients = self._parse_nutrients(cells, serving_g)

        food = self._find_food(cells, name)
        food.name = name
        food.is_estimate = False
        food.set_nutrients(nutrients)
        food.source = cells.get("source") or self.options.source
        if not food.source:
            raise FoodImportError("source is empty; add the column or pass --source")
        aliases = [alias.strip() for alias in re.split(r"[|;]", cells.get("aliases", ""))]
        food.aliases = list(dict.fromkeys([*food.aliases, *filter(None, aliases)]))
        if serving_g is not None:
            serving = Portion(
                label=cells.get("serving_label") or f"{serving_g:g} g", grams=serving_g
            )
            portions = [item for item in food.other_portions if item["label"] != serving["label"]]
            food.set_portions([serving, *portions])
        _validate_food(food)
        return food

    def _find_food(self, cells: dict[str, str], name: str) -> Food:
        if food_id := cells.get("id"):
            if food_id not in self.foods_by_id:
                raise FoodImportError(
                    f"id {food_id[:40]!r} is not in the catalog; leave it empty for a new food"
                )
            return copy(self.foods_by_id[food_id])
        region_name = cells.get("region") or self.options.region
        region = REGIONS_BY_NAME.get(region_name.lower())
        if region is None:
            raise FoodImportError(
                f"region must be one of {', '.join(Region.values)}, got {region_name[:40]!r}; "
                "fill the column or pass --region"
            )
        new_food = Food(region=region, serving_label="100 g", serving_g=100)
        return copy(self.foods_by_name.get(_build_name_key(region, name), new_food))

    def _parse_nutrients(self, cells: dict[str, str], serving_g: float | None) -> Nutrients:
        """Return the nutrients in 100 g."""
        kcal = self._parse_required_amount(cells, "kcal")
        carbs_g = self._parse_required_amount(cells, "carbs_g")
        fiber_g = self._parse_amount(cells, "fiber_g")
        nutrients = Nutrients(
            kcal=kcal,
            carbs_g=carbs_g + (fiber_g or 0) if self.options.carbs_exclude_fiber else carbs_g,
            protein_g=self._parse_required_amount(cells, "protein_g"),
            fat_g=self._parse_required_amount(cells, "fat_g"),
            fiber_g=fiber_g,
            alcohol_g=self._parse_amount(cells, "alcohol_g") or 0,
        )
        if self.options.is_per_100_g:
            return nutrients
        if serving_g is None:
            raise FoodImportError("serving_g is empty; pass --per-100-g if nutrients are per 100 g")
        return nutrients.scale(100 / serving_g)

    def _parse_amount(self, cells: dict[str, str], column: str) -> float | None:
        unit = "kcal" if column == "kcal" else "g"
        return parse_amount(
            cells.get(column, ""),
            column=column,
            unit=unit,
            decimal_separator=self.decimal_separator,
        )

    def _parse_required_amount(self, cells: dict[str, str], column: str) -> float:
        amount = self._parse_amount(cells, column)
        if amount is None:
            raise FoodImportError(f"{column} is required, got {cells.get(column, '')!r}")
        return amount


def _validate_food(food: Food) -> None:
    if any("\0" in text for text in [food.name, food.source, food.serving_label, *food.aliases]):
        raise FoodImportError("a cell contains a NUL character")
    try:
        food.clean()
        food.clean_fields(exclude=["id"])
    except ValidationError as error:
        errors_by_column = error.update_error_dict({})
        column, column_errors = next(iter(errors_by_column.items()))
        message = column_errors[0].messages[0]
        raise FoodImportError(
            message if column == NON_FIELD_ERRORS else f"{column}: {message}"
        ) from error
