"""Reads content/drugs.json, which the app also bundles."""

import json
import re
import unicodedata
from functools import cache
from pathlib import Path
from typing import Any

from medications.choices import INSULIN_KINDS, DrugClass

DRUG_LIST_PATH = Path(__file__).parent / "content" / "drugs.json"


@cache
def load_drug_products() -> list[dict[str, Any]]:
    return json.loads(DRUG_LIST_PATH.read_text())


def list_drug_names() -> list[dict[str, Any]]:
    """Return one wire-format entry for each name that the app suggests."""
    return [
        {
            "name": name,
            "ingredients": product["ingredients"],
            "drugClasses": product["drugClasses"],
            "kind": product["kind"],
            "isWeekly": product.get("isWeekly", False),
        }
        for product in load_drug_products()
        for name in product["names"]
    ]


def _split_into_words(text: str) -> frozenset[str]:
    return frozenset(re.findall(r"[a-z]+|[0-9]+", unicodedata.normalize("NFKC", text).lower()))


@cache
def _index_classes_by_words() -> dict[frozenset[str], list[str]]:
    return {
        _split_into_words(name): product["drugClasses"]
        for product in load_drug_products()
        for name in [*product["names"], *product.get("aliases", [])]
    }


def resolve_drug_classes(*, name: str, kind: str) -> list[str]:
    """Return the classes of the most specific known names in name, as the app does."""
    name_words = _split_into_words(name)
    classes_by_words = _index_classes_by_words()
    matches = [words for words in classes_by_words if words <= name_words]
    drug_classes = {
        drug_class
        for words in matches
        if not any(words < other_words for other_words in matches)
        for drug_class in classes_by_words[words]
    }
    if kind in INSULIN_KINDS:
        drug_classes.add(DrugClass.INSULIN.value)
    return sorted(drug_classes)
