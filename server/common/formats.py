"""The wire formats of names, instants and times of day."""

from datetime import UTC, datetime, time


def convert_to_camel_case(snake_case_name: str) -> str:
    first_word, *other_words = snake_case_name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def format_instant(instant: datetime) -> str:
    """Format instant as JavaScript's Date.toISOString() does, so that strings sort by time."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds")[:-6] + "Z"


def format_time_of_day(time_of_day: time) -> str:
    return time_of_day.isoformat(timespec="minutes")
