"""Nutrient amounts and the plausibility checks that every catalog row passes."""

from collections.abc import Callable
from dataclasses import dataclass

KCAL_PER_G_CARBS = 4
KCAL_PER_G_PROTEIN = 4
KCAL_PER_G_FAT = 9
KCAL_PER_G_ALCOHOL = 7

# USDA derives energy with food-specific factors, so its figures stray from the general ones.
ENERGY_TOLERANCE_RATIO = 0.25
ENERGY_TOLERANCE_KCAL_PER_100_G = 20
# Published figures are rounded, so those of a dry food can add up to slightly over 100 g.
MASS_TOLERANCE_RATIO = 0.01


@dataclass(frozen=True)
class Nutrients:
    """The nutrients in an amount of food. `carbs_g` includes fibre; None means unknown."""

    kcal: float
    carbs_g: float
    protein_g: float
    fat_g: float
    fiber_g: float | None
    alcohol_g: float = 0

    def scale(self, factor: float) -> "Nutrients":
        return self._convert_amounts(lambda amount: amount * factor)

    def round(self, decimal_count: int) -> "Nutrients":
        return self._convert_amounts(lambda amount: round(amount, decimal_count))

    def _convert_amounts(self, convert: Callable[[float], float]) -> "Nutrients":
        return Nutrients(
            kcal=convert(self.kcal),
            carbs_g=convert(self.carbs_g),
            protein_g=convert(self.protein_g),
            fat_g=convert(self.fat_g),
            fiber_g=None if self.fiber_g is None else convert(self.fiber_g),
            alcohol_g=convert(self.alcohol_g),
        )


def sum_nutrients(parts: list[Nutrients]) -> Nutrients:
    """Add up `parts`. The fibre of the total is unknown if that of any part is."""
    known_fiber_g = [part.fiber_g for part in parts if part.fiber_g is not None]
    return Nutrients(
        kcal=sum(part.kcal for part in parts),
        carbs_g=sum(part.carbs_g for part in parts),
        protein_g=sum(part.protein_g for part in parts),
        fat_g=sum(part.fat_g for part in parts),
        fiber_g=sum(known_fiber_g) if len(known_fiber_g) == len(parts) else None,
        alcohol_g=sum(part.alcohol_g for part in parts),
    )


def find_nutrient_error(per_100_g: Nutrients) -> str | None:
    """Return why `per_100_g` cannot describe a real food, or None if it can."""
    mass_g = per_100_g.carbs_g + per_100_g.protein_g + per_100_g.fat_g + per_100_g.alcohol_g
    if mass_g > 100 * (1 + MASS_TOLERANCE_RATIO):
        return f"carbs, protein, fat and alcohol add up to {mass_g:.1f} g per 100 g"

    fiber_g = per_100_g.fiber_g or 0
    if fiber_g > per_100_g.carbs_g + 100 * MASS_TOLERANCE_RATIO:
        return (
            f"fibre ({fiber_g:.1f} g) exceeds carbs ({per_100_g.carbs_g:.1f} g) per 100 g; "
            "carbs must be total carbohydrate, including fibre"
        )

    general_kcal = (
        per_100_g.carbs_g * KCAL_PER_G_CARBS
        + per_100_g.protein_g * KCAL_PER_G_PROTEIN
        + per_100_g.fat_g * KCAL_PER_G_FAT
        + per_100_g.alcohol_g * KCAL_PER_G_ALCOHOL
    )
    tolerance_kcal = max(general_kcal * ENERGY_TOLERANCE_RATIO, ENERGY_TOLERANCE_KCAL_PER_100_G)
    # Tables credit fibre with anything from 0 to 4 kcal/g.
    min_kcal = general_kcal - fiber_g * KCAL_PER_G_CARBS - tolerance_kcal
    if not min_kcal <= per_100_g.kcal <= general_kcal + tolerance_kcal:
        return (
            f"energy is {per_100_g.kcal:.0f} kcal per 100 g, "
            f"but carbs, protein, fat and alcohol give about {general_kcal:.0f} kcal"
        )
    return None
