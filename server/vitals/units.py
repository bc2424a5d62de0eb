from accounts.choices import WeightUnit
from accounts.models import User

KG_PER_LB = 0.45359237


def format_weight(weight_kg: float, member: User) -> str:
    """Return weight_kg in the member's unit, such as "176.4 lb" with a no-break space."""
    weight = weight_kg / KG_PER_LB if member.weight_unit == WeightUnit.LB else weight_kg
    return f"{weight:.1f}\u00a0{member.weight_unit}"
