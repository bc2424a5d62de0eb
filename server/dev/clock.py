"""A clock that POST /dev/clock shifts for the API and the worker together."""

from datetime import UTC, datetime, timedelta

from django.core.cache import caches
from redis import RedisError

OFFSET_KEY = "dev:clock-offset-seconds"


def set_clock_offset(offset_seconds: float) -> None:
    caches["shared"].set(OFFSET_KEY, offset_seconds, timeout=None)


def get_clock_offset() -> float:
    try:
        return caches["shared"].get(OFFSET_KEY, 0)
    except RedisError:
        # Records must save while Redis is down, as they do in production.
        return 0


def get_shifted_time() -> datetime:
    return datetime.now(UTC) + timedelta(seconds=get_clock_offset())
