"""Formats figures in the member's units. A no-break space keeps each beside its unit."""

from datetime import date

from accounts.choices import GlucoseUnit, WeightUnit
from accounts.models import User

MGDL_PER_MMOL = 18
KG_PER_LB = 0.45359237


def format_glucose(value_mgdl: float, member: User) -> str:
    if member.glucose_unit == GlucoseUnit.MMOL:
        return f"{value_mgdl / MGDL_PER_MMOL:.1f}\u00a0mmol/L"
    return f"{value_mgdl:.0f}\u00a0mg/dL"


def format_weight(weight_kg: float, member: User) -> str:
    if member.weight_unit == WeightUnit.LB:
        return f"{weight_kg / KG_PER_LB:.1f}\u00a0lb"
    return f"{weight_kg:.1f}\u00a0kg"


def format_count(count: float, singular_noun: str) -> str:
    return f"{count:,.0f} {singular_noun}{'' if count == 1 else 's'}"


def format_date(local_date: date) -> str:
    """Return "Monday 4 January". A message is read days later, so it never says "yesterday"."""
    return f"{local_date:%A} {local_date.day} {local_date:%B}"
