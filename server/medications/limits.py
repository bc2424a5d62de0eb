"""The app applies the same limits; both sides run contracts/medication_cases.json."""

from django.db.models import CheckConstraint, Q

from common.limits import Range
from medications.choices import INSULIN_KINDS, DoseUnit

MAX_NAME_LENGTH = 100
MAX_TIME_COUNT = 8
MAX_PREVIOUS_SCHEDULE_COUNT = 2000
INSULIN_UNITS = Range(0.5, 100)
AMOUNT_RANGES: dict[str, Range] = {
    DoseUnit.MG.value: Range(0.001, 10_000),
    DoseUnit.TABLET.value: Range(0.25, 20),
    DoseUnit.UNITS.value: Range(0.5, 100_000),
}


def find_amount_error(*, amount: float, dose_unit: str, is_insulin: bool) -> str | None:
    """Return a message for the member if amount is outside the limits of dose_unit."""
    if is_insulin and dose_unit != DoseUnit.UNITS:
        return "Enter insulin in units."
    limits = INSULIN_UNITS if is_insulin else AMOUNT_RANGES[dose_unit]
    if limits.minimum <= amount <= limits.maximum:
        return None
    unit_label = "tablets" if dose_unit == DoseUnit.TABLET else dose_unit
    return f"Enter a number from {limits.minimum} to {limits.maximum} {unit_label}."


def build_amount_constraint(field_name: str) -> CheckConstraint:
    """Apply find_amount_error's limits in the database. NULL passes."""

    def require_range(dose_unit: str, limits: Range) -> Q:
        bounds = {f"{field_name}__range": (limits.minimum, limits.maximum)}
        return Q(dose_unit=dose_unit) & Q(**bounds)

    is_in_unit_range = Q()
    for dose_unit, limits in AMOUNT_RANGES.items():
        is_in_unit_range |= require_range(dose_unit, limits)
    is_in_insulin_range = require_range(DoseUnit.UNITS.value, INSULIN_UNITS)
    return CheckConstraint(
        condition=Q(**{f"{field_name}__isnull": True})
        | (is_in_unit_range & (~Q(kind__in=INSULIN_KINDS) | is_in_insulin_range)),
        name=f"%(class)s_{field_name}_range",
    )
