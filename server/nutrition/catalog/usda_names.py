"""Turns USDA descriptions and measures into text that members can read."""

import re
from collections.abc import Callable

# Leading food-group headings. None of them says how a food is prepared.
GROUP_HEADING = re.compile(
    r"^(Beverages|Snacks|Spices|Nuts|Crustaceans|Mollusks|Game meat"
    r"|Leavening agents|Sweeteners|Melons), "
)
NAME_REPLACEMENTS: list[tuple[str, str | Callable[[re.Match[str]], str]]] = [
    (r"^Cereals ready-to-eat,", "Cereal,"),
    (r"^Cereals,", "Cereal,"),
    (r"^Alcoholic [Bb]everages?, (.*)", r"\1, alcoholic"),
    (r"^Candies,", "Candy,"),
    (r"^Fast [Ff]oods?, (.*)", r"\1 (fast food)"),
    (
        r"^Restaurant, (Chinese|Italian|Latino|Mexican|family style), (.*)",
        r"\2 (restaurant, \1)",
    ),
    (r",? broilers? or fryers,", ","),
    (
        r",? (mature seeds|mixed species|all grades|all classes|year round average)(?=,|$)",
        "",
    ),
    (r", all (commercial )?varieties", ""),
    (r"separable lean and fat", "lean and fat"),
    (r"separable lean only", "lean only"),
    (r", variety meats and by-products,", ","),
    (r"\b(?:OF|AND|WITH|IN)\b", lambda match: match.group().lower()),
    (r"\bwo/ ?", "without "),
    (r"\bw/ ?", "with "),
    (r",(?=[^\s\d])", ", "),
    (r"\s+", " "),
]
UPPERCASE_WORD = re.compile(r"\b(?:Mc)?[A-Z][A-Z']{2,}\b")
ACRONYMS = {"USDA", "BBQ", "KFC", "DHA", "ARA", "USA"}
LABEL_REPLACEMENTS = [
    (r"\s*\((?:[^()]*(?:yield|Yield|NLEA|refuse)[^()]*)\)", ""),
    (r"NLEA [Ss]erving", "serving"),
    (r"\s+", " "),
    (r"^serving,? (\d[^()]*)$", r"serving (\1)"),
    (r"\( ", "("),
    (r" \)", ")"),
]
FRACTION_LABELS = {0.25: "1/4", 0.33: "1/3", 0.5: "1/2", 0.67: "2/3", 0.75: "3/4"}


def has_brand_name(description: str) -> bool:
    """USDA writes brand names in capitals."""
    return any(word not in ACRONYMS for word in UPPERCASE_WORD.findall(description))


def format_food_name(description: str) -> str:
    """Remove classification terms from `description`, keeping every word about preparation."""
    name = GROUP_HEADING.sub("", description)
    for pattern, replacement in NAME_REPLACEMENTS:
        name = re.sub(pattern, replacement, name)
    name = UPPERCASE_WORD.sub(_capitalize_brand_word, name).strip(" ,.")
    return name[0].upper() + name[1:]


def format_portion_label(amount: float, measure: str) -> str:
    for pattern, replacement in LABEL_REPLACEMENTS:
        measure = re.sub(pattern, replacement, measure)
    return f"{FRACTION_LABELS.get(round(amount, 2), f'{amount:g}')} {measure.strip(' ,')}"


def _capitalize_brand_word(match: re.Match[str]) -> str:
    word = match.group()
    if word in ACRONYMS:
        return word
    if word.startswith("Mc"):
        return "Mc" + word.removeprefix("Mc").capitalize()
    return word.capitalize()
