"""Reads content/drugs.json, which the app also bundles."""

import json
import re
import unicodedata
from collections import defaultdict
from functools import cache
from itertools import pairwise
from pathlib import Path
from typing import Any

from medications.choices import INSULIN_KINDS, DrugClass

DRUG_LIST_PATH = Path(__file__).parent / "content" / "drugs.json"
# A word this short is a suffix, and counts only directly after the word that it belongs to.
MAX_SUFFIX_LENGTH = 2
# The unit of "1 g" or "8 pm" would otherwise read as a suffix.
TIME_OR_GRAMS_PATTERN = re.compile(r"\d ?[ap]m\b|(?:^|[^\d.])(?:[12]|[01]\.5) ?gm?\b")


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


def _split_into_words(text: str) -> tuple[str, ...]:
    normalized_text = unicodedata.normalize("NFKC", text.replace("™", " ")).lower()
    return tuple(re.findall(r"[a-z]+|[0-9]+", TIME_OR_GRAMS_PATTERN.sub(" ", normalized_text)))


@cache
def _index_classes_by_pattern() -> dict[tuple[str, ...], set[str]]:
    products = load_drug_products()
    classes_by_generic_name = {
        product["names"][0].lower(): product["drugClasses"]
        for product in products
        if product["names"]
    }
    classes_by_pattern: dict[tuple[str, ...], set[str]] = defaultdict(set)
    for product in products:
        for name in [*product["names"], *product.get("aliases", [])]:
            for suffix, ingredients in {"": [], **product.get("suffixes", {})}.items():
                classes_by_pattern[_split_into_words(f"{name} {suffix}")].update(
                    product["drugClasses"],
                    *(classes_by_generic_name[ingredient] for ingredient in ingredients),
                )
    return classes_by_pattern


def _contains_pattern(words: tuple[str, ...], pattern: tuple[str, ...]) -> bool:
    if not set(pattern) <= set(words):
        return False
    adjacent_words = set(pairwise(word for word in words if word.isalpha()))
    return all(
        (previous_word, word) in adjacent_words
        for previous_word, word in pairwise(pattern)
        if word.isalpha() and len(word) <= MAX_SUFFIX_LENGTH
    )


def resolve_drug_classes(*, name: str, kind: str) -> list[str]:
    """Return the classes of the most specific known names in name, as the app does."""
    words = _split_into_words(name)
    classes_by_pattern = _index_classes_by_pattern()
    matches = [pattern for pattern in classes_by_pattern if _contains_pattern(words, pattern)]
    drug_classes = {
        drug_class
        for pattern in matches
        if not any(set(pattern) < set(other_pattern) for other_pattern in matches)
        for drug_class in classes_by_pattern[pattern]
    }
    if kind in INSULIN_KINDS:
        drug_classes.add(DrugClass.INSULIN.value)
    return sorted(drug_classes)
