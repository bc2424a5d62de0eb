"""Rules that the app shares through contracts/lesson_cases.json."""

from datetime import date, timedelta

from accounts.rules import PROGRAMME_WEEK_COUNT
from common.limits import Range

WEEK = Range(1, PROGRAMME_WEEK_COUNT)
MIN_QUESTION_COUNT = 3
MAX_QUESTION_COUNT = 5
PASS_PERCENT = 60


def calculate_unlock_date(start_date: date, week: int) -> date:
    return start_date + timedelta(weeks=week - 1)


def is_lesson_unlocked(start_date: date, week: int, local_date: date) -> bool:
    # Westward travel on the first day can put local_date before start_date.
    return max(local_date, start_date) >= calculate_unlock_date(start_date, week)


def is_passing_score(quiz_score: int, question_count: int) -> bool:
    return quiz_score * 100 >= PASS_PERCENT * question_count


def build_lesson_id(week: int) -> str:
    """Return the id of the week's lesson, which is also the id of its progress record."""
    return f"lesson:{week}"
