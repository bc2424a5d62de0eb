"""Rules that the app applies too; contracts/custom_food_cases.json holds their cases."""

# Pure fat has up to 9.02 kcal/g.
MAX_KCAL_PER_G = 9.1
# Absorbs floating-point error in sums such as 0.1 + 0.2.
SUM_TOLERANCE = 1e-6


def find_custom_food_error(
    *,
    serving_g: float,
    carbs_g: float,
    kcal: float | None,
    protein_g: float | None,
    fat_g: float | None,
    fiber_g: float | None,
) -> str | None:
    """Return a message for the member if the nutrients cannot fit in `serving_g`."""
    mass_g = carbs_g + (protein_g or 0) + (fat_g or 0)
    if mass_g > serving_g + SUM_TOLERANCE:
        return (
            f"Carbs, protein and fat add up to {mass_g:g} g, which is more than the "
            f"{serving_g:g} g serving. Check the numbers on the label."
        )
    if (fiber_g or 0) > serving_g:
        return f"That is more fibre than fits in a {serving_g:g} g serving."
    if (kcal or 0) > serving_g * MAX_KCAL_PER_G + SUM_TOLERANCE:
        return f"That is more calories than fit in a {serving_g:g} g serving. Could it be kJ?"
    return None
