"""Formats figures in the member's units. A no-break space keeps each beside its unit."""

from datetime import date
from math import isinf

from accounts.choices import GlucoseUnit
from accounts.models import User

MGDL_PER_MMOL = 18


def format_glucose(value_mgdl: float, member: User) -> str:
    if isinf(value_mgdl):
        return "LO" if value_mgdl < 0 else "HI"
    if member.glucose_unit == GlucoseUnit.MMOL:
        return f"{value_mgdl / MGDL_PER_MMOL:.1f}\u00a0mmol/L"
    return f"{value_mgdl:.0f}\u00a0mg/dL"


def format_count(count: float, singular_noun: str) -> str:
    return f"{count:,.0f} {singular_noun}{'' if count == 1 else 's'}"


def format_date(local_date: date) -> str:
    """Return "Monday 4 January". A message is read days later, so it never says "yesterday"."""
    return f"{local_date:%A} {local_date.day} {local_date:%B}"
