from functools import cache
from zoneinfo import available_timezones

from django.core.exceptions import ValidationError

from accounts.limits import MIN_AGE_YEARS
from common.clock import get_current_time

_list_time_zones = cache(available_timezones)


def validate_time_zone(time_zone: str) -> None:
    if time_zone not in _list_time_zones():
        raise ValidationError("Enter a time zone such as Asia/Singapore.")


def validate_birth_year(birth_year: int) -> None:
    if birth_year > get_current_time().year - MIN_AGE_YEARS:
        raise ValidationError(f"Steadyleaf is for adults aged {MIN_AGE_YEARS} and over.")
