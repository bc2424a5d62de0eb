from django.db import models


def build_range_constraint(
    field_name: str, minimum: float, maximum: float
) -> models.CheckConstraint:
    """Require minimum <= field_name <= maximum. NULL passes."""
    return models.CheckConstraint(
        condition=models.Q(**{f"{field_name}__range": (minimum, maximum)}),
        name=f"%(class)s_{field_name}_range",
    )


def build_choice_constraint(field_name: str, values: list[str]) -> models.CheckConstraint:
    """Require field_name to be one of values. NULL passes."""
    return models.CheckConstraint(
        condition=models.Q(**{f"{field_name}__in": values}),
        name=f"%(class)s_{field_name}_choice",
    )
