from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db.models import CheckConstraint

from common.clock import get_current_time
from common.constraints import build_range_constraint

# A phone set to the wrong time zone is ahead by less than a day, and must still be able to sync.
CLOCK_SKEW_TOLERANCE = timedelta(hours=24)


@dataclass(frozen=True)
class Range:
    """Inclusive limits, declared once for a field's validators and its database constraint."""

    minimum: float
    maximum: float

    def build_validators(self) -> list[Callable[[Any], None]]:
        return [MinValueValidator(self.minimum), MaxValueValidator(self.maximum)]

    def build_constraint(self, field_name: str) -> CheckConstraint:
        return build_range_constraint(field_name, self.minimum, self.maximum)


def validate_not_future(instant: datetime) -> None:
    if instant > get_current_time() + CLOCK_SKEW_TOLERANCE:
        raise ValidationError("That time is in the future. Check the date and time.")
