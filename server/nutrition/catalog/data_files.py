"""Access to the committed files in nutrition/data."""

import csv
import tomllib
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).resolve().parent.parent / "data"
LIST_SEPARATOR = "|"


def read_data_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_data_tables(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def split_list(cell: str) -> list[str]:
    """Split a CSV cell such as "roti|phulka" into its items."""
    return [item.strip() for item in cell.split(LIST_SEPARATOR) if item.strip()]
