"""Household portions and their notation in data files: "1 cup=158|1 bowl=200"."""

from typing import TypedDict

from nutrition.catalog.data_files import LIST_SEPARATOR, split_list


class Portion(TypedDict):
    label: str
    grams: float


def parse_portions(cell: str) -> list[Portion]:
    pairs = (item.rpartition("=") for item in split_list(cell))
    return [Portion(label=label.strip(), grams=float(grams)) for label, _, grams in pairs]


def format_portions(portions: list[Portion]) -> str:
    return LIST_SEPARATOR.join(f"{portion['label']}={portion['grams']:g}" for portion in portions)
