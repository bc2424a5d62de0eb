import re
from datetime import UTC, datetime, time
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.formats import format_instant, format_time_of_day

# Wide enough for any phone clock, and far enough from datetime's limits for date arithmetic.
MIN_YEAR = 1900
MAX_YEAR = 2999


class InstantField(serializers.DateTimeField):
    """An ISO 8601 instant, stored in UTC with millisecond precision. No offset means UTC."""

    default_error_messages = {
        "invalid": "Enter a date and time such as 2027-01-31T08:00:00Z.",
        "year": f"Enter a year from {MIN_YEAR} to {MAX_YEAR}.",
    }

    def to_internal_value(self, value: Any) -> datetime:
        try:
            instant = value if isinstance(value, datetime) else datetime.fromisoformat(value)
        except (TypeError, ValueError):
            self.fail("invalid")
        if not MIN_YEAR <= instant.year <= MAX_YEAR:
            self.fail("year")
        instant = instant.astimezone(UTC) if instant.tzinfo else instant.replace(tzinfo=UTC)
        if microseconds := instant.microsecond % 1000:
            return instant.replace(microsecond=instant.microsecond - microseconds)
        return instant

    def to_representation(self, value: datetime) -> str:
        return format_instant(value)


class PatternField(serializers.Field):
    """A string that matches `pattern` in full.

    One match replaces CharField's chain of validators, which dominates a 500-operation batch.
    """

    pattern: re.Pattern[str]

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str) or not self.pattern.fullmatch(data):
            self.fail("invalid")
        return data

    def to_representation(self, value: str) -> str:
        return value


@extend_schema_field({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"})
class TimeOfDayField(serializers.TimeField):
    """A time of day as HH:mm."""

    input_formats = ["%H:%M"]

    def to_representation(self, value: time) -> str:
        return format_time_of_day(value)
