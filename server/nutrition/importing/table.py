"""Reads the rows of a food table from a CSV file as spreadsheets save it."""

import csv
import io
import re
from collections import Counter
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from nutrition.importing.cells import find_decimal_separator
from nutrition.importing.errors import FoodImportError

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_HEADER_ROW_NUMBER = 20
DELIMITERS = ",;\t|"
REQUIRED_COLUMNS = ["name", "kcal", "carbs_g", "protein_g", "fat_g"]
NUMBER_COLUMNS = ["serving_g", "kcal", "carbs_g", "protein_g", "fat_g", "fiber_g", "alcohol_g"]
# Official tables often have a row of units below the header.
UNIT_CELLS = {"", "-", "g", "mg", "µg", "kcal", "kj"}
# Headings are compared in lower case, without spaces and punctuation.
HEADINGS_BY_COLUMN = {
    "id": ["id"],
    "name": ["name", "food", "foodname"],
    "aliases": ["aliases"],
    "region": ["region"],
    "source": ["source"],
    "serving_label": ["servinglabel", "serving"],
    "serving_g": ["servingg", "servingsizeg", "weightg"],
    "kcal": ["kcal", "energykcal", "calories"],
    "carbs_g": ["carbsg", "carbs", "carbohydrateg", "carbohydrate", "carbohydratesg"],
    "protein_g": ["proteing", "protein"],
    "fat_g": ["fatg", "fat", "totalfatg"],
    "fiber_g": ["fiberg", "fiber", "fibreg", "fibre", "dietaryfiberg", "dietaryfibreg"],
    "alcohol_g": ["alcoholg", "alcohol"],
}
COLUMNS_BY_HEADING = {
    heading: column for column, headings in HEADINGS_BY_COLUMN.items() for heading in headings
}


@dataclass(frozen=True)
class Row:
    # As a spreadsheet numbers it: from 1, counting title and blank rows.
    number: int
    cells_by_column: dict[str, str]


@dataclass(frozen=True)
class Table:
    decimal_separator: str | None
    ignored_headings: list[str]
    rows: list[Row]


def read_table(path: Path, *, encoding: str) -> Table:
    text = _read_text(path, encoding)
    delimiter, header_index = _find_header(text)
    all_rows = _split_rows(text, delimiter)
    headings = all_rows[header_index]
    columns = [_get_column(heading) for heading in headings]
    _check_columns(columns, row_number=header_index + 1)

    rows = []
    for number, cells in islice(enumerate(all_rows, start=1), header_index + 1, None):
        if cells == headings or all(cell.lower().strip("()") in UNIT_CELLS for cell in cells):
            continue
        if any(cells[len(headings) :]):
            raise FoodImportError(
                f"row {number}: has {len(cells)} cells but the header has {len(headings)}; "
                f"quote any value that contains {delimiter!r}"
            )
        cells_by_column = {
            column: cell for column, cell in zip(columns, cells, strict=False) if column
        }
        rows.append(Row(number, cells_by_column))
    if not rows:
        raise FoodImportError(f"no rows follow the header in row {header_index + 1}")
    ignored_headings = [heading for heading in headings if heading and not _get_column(heading)]
    decimal_separator = find_decimal_separator(
        row.cells_by_column.get(column, "") for row in rows for column in NUMBER_COLUMNS
    )
    return Table(decimal_separator, ignored_headings, rows)


def _read_text(path: Path, encoding: str) -> str:
    try:
        if path.stat().st_size > MAX_FILE_BYTES:
            raise FoodImportError(f"{path} is larger than {MAX_FILE_BYTES} bytes; split it")
        return path.read_text(encoding=encoding).removeprefix("\ufeff")
    except UnicodeError as error:
        raise FoodImportError(
            f"{path} is not {encoding} text; save it as CSV UTF-8, "
            "or pass --encoding (cp1252 for Excel's CSV, utf-16 for its Unicode text)"
        ) from error
    except (OSError, LookupError) as error:
        raise FoodImportError(f"cannot read {path}: {error}") from error


def _find_header(text: str) -> tuple[str, int]:
    """Return the delimiter and index of the leading row that names the most known columns."""
    candidates = [
        (sum(1 for cell in cells if _get_column(cell)), delimiter, index)
        for delimiter in DELIMITERS
        for index, cells in enumerate(_split_rows(text, delimiter, MAX_HEADER_ROW_NUMBER))
    ]
    column_count, delimiter, index = max(candidates, key=lambda item: item[0], default=(0, "", 0))
    if column_count < 2:
        raise FoodImportError(
            f"the first {MAX_HEADER_ROW_NUMBER} rows have no header with the columns "
            f"{', '.join(REQUIRED_COLUMNS)}"
        )
    return delimiter, index


def _split_rows(text: str, delimiter: str, max_row_count: int | None = None) -> list[list[str]]:
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True)
    try:
        return [[" ".join(cell.split()) for cell in row] for row in islice(reader, max_row_count)]
    except csv.Error as error:
        raise FoodImportError(f"line {reader.line_num}: {error}") from error


def _get_column(heading: str) -> str | None:
    return COLUMNS_BY_HEADING.get(re.sub(r"[\W_]", "", heading.lower()))


def _check_columns(columns: list[str | None], *, row_number: int) -> None:
    if missing_columns := [column for column in REQUIRED_COLUMNS if column not in columns]:
        raise FoodImportError(f"row {row_number}: the header lacks {', '.join(missing_columns)}")
    for column, count in Counter(columns).items():
        if column and count > 1:
            raise FoodImportError(f"row {row_number}: {count} columns are headed {column}")
