from uuid import UUID

from accounts.models import Enrolment, User
from lessons.catalog import Document, load_lessons
from lessons.models import LessonVideo
from lessons.rules import calculate_unlock_date, is_lesson_unlocked


def get_lesson_title(week: int) -> str:
    return load_lessons()[week - 1]["title"]


def get_video_ids_by_week() -> dict[int, UUID]:
    return dict(LessonVideo.objects.values_list("week", "id"))


def list_lessons(video_ids_by_week: dict[int, UUID]) -> list[Document]:
    return [
        {**lesson, "videoId": video_ids_by_week.get(lesson["week"])} for lesson in load_lessons()
    ]


def get_lock_message(member: User, week: int) -> str | None:
    """Return why member cannot open the week's lesson on their local date, or None if they can."""
    try:
        start_date = member.enrolment.start_date
    except Enrolment.DoesNotExist:
        return "Finish setting up your profile to start the lessons."
    if is_lesson_unlocked(start_date, week, member.get_local_date()):
        return None
    unlock_date = calculate_unlock_date(start_date, week)
    return f"Week {week} opens on {unlock_date.day} {unlock_date:%B}."
