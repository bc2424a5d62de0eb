"""Parses numbers as spreadsheets and food tables write them."""

import re
from collections.abc import Iterable

from nutrition.importing.errors import FoodImportError

UNKNOWN_MARKERS = {"", "-", "–", "—", "n", "na", "n/a", "#n/a", "null"}
TRACE_MARKERS = {"tr", "trace"}
PLAIN_NUMBER = re.compile(r"\+?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?", re.ASCII)
# Digit groups that cannot be decimals: 1,234.5 and 1.234,5.
COMMA_GROUPED_NUMBER = re.compile(r"\d{1,3}(,\d{3})+\.\d+", re.ASCII)
POINT_GROUPED_NUMBER = re.compile(r"\d{1,3}(\.\d{3})+,\d+", re.ASCII)
SPACE_GROUPED_NUMBER = re.compile(r"\d{1,3}(\s\d{3})+([.,]\d+)?")
SINGLE_GROUP_NUMBER = re.compile(r"[1-9]\d{0,2}([.,])\d{3}")
DECIMAL_NUMBER = re.compile(r"\d+([.,])\d+")


def find_decimal_separator(cells: Iterable[str]) -> str | None:
    """Return the separator of the unambiguous decimals in `cells`, if they agree on one."""
    separators = {
        match[1]
        for cell in cells
        if (match := DECIMAL_NUMBER.fullmatch(cell)) and not SINGLE_GROUP_NUMBER.fullmatch(cell)
    }
    return separators.pop() if len(separators) == 1 else None


def parse_amount(
    cell: str, *, column: str, unit: str, decimal_separator: str | None
) -> float | None:
    """Return the non-negative number in `cell`, which may end in `unit`, or None if unknown."""
    text = cell.lower().removeprefix("'")
    if text in UNKNOWN_MARKERS:
        return None
    if text in TRACE_MARKERS:
        return 0
    text = text.removesuffix(unit).strip()

    if match := SINGLE_GROUP_NUMBER.fullmatch(text):
        if decimal_separator is None:
            raise FoodImportError(
                f"{column} {cell!r} is ambiguous: write it without a thousands separator, "
                "or with fewer than three decimals"
            )
        if match[1] != decimal_separator:
            text = text.replace(match[1], "")
    elif COMMA_GROUPED_NUMBER.fullmatch(text):
        text = text.replace(",", "")
    elif POINT_GROUPED_NUMBER.fullmatch(text):
        text = text.replace(".", "")
    elif SPACE_GROUPED_NUMBER.fullmatch(text):
        text = "".join(text.split())
    if not PLAIN_NUMBER.fullmatch(text):
        raise FoodImportError(f"{column} must be a number of {unit}, 0 or more, got {cell[:40]!r}")
    return float(text.replace(",", "."))
