"""Parses numbers as spreadsheets and food tables write them."""

import re

from nutrition.importing.errors import FoodImportError

UNKNOWN_MARKERS = {"", "-", "–", "—", "n", "na", "n/a", "#n/a", "null"}
TRACE_MARKERS = {"tr", "trace"}
PLAIN_NUMBER = re.compile(r"\+?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?", re.ASCII)
# Digit groups that cannot be decimals: 1,234.5 and 1.234,5.
COMMA_GROUPED_NUMBER = re.compile(r"\d{1,3}(,\d{3})+\.\d+", re.ASCII)
POINT_GROUPED_NUMBER = re.compile(r"\d{1,3}(\.\d{3})+,\d+", re.ASCII)
SPACE_GROUPED_NUMBER = re.compile(r"\d{1,3}(\s\d{3})+([.,]\d+)?")
SINGLE_GROUP_NUMBER = re.compile(r"[1-9]\d{0,2}([.,])\d{3}")


def parse_amount(cell: str, *, column: str, unit: str, delimiter: str) -> float | None:
    """Return the non-negative number in `cell`, which may end in `unit`, or None if unknown."""
    text = cell.lower().removeprefix("'")
    if text in UNKNOWN_MARKERS:
        return None
    if text in TRACE_MARKERS:
        return 0
    text = text.removesuffix(unit).strip()

    # Locales that separate cells with semicolons group digits with points.
    ambiguous_separators = ",." if delimiter == ";" else ","
    if (match := SINGLE_GROUP_NUMBER.fullmatch(text)) and match[1] in ambiguous_separators:
        raise FoodImportError(
            f"{column} {cell!r} is ambiguous: write it without a thousands separator, "
            "or with fewer than three decimals"
        )
    if COMMA_GROUPED_NUMBER.fullmatch(text):
        text = text.replace(",", "")
    elif POINT_GROUPED_NUMBER.fullmatch(text):
        text = text.replace(".", "")
    elif SPACE_GROUPED_NUMBER.fullmatch(text):
        text = "".join(text.split())
    if not PLAIN_NUMBER.fullmatch(text):
        raise FoodImportError(f"{column} must be a number of {unit}, 0 or more, got {cell[:40]!r}")
    return float(text.replace(",", "."))
