from rest_framework.exceptions import ValidationError

from lessons.models import LessonProgress
from lessons.rules import build_lesson_id
from lessons.selectors import get_lock_message
from lessons.serializers import LessonProgressSerializer
from sync.registry import RecordType, register_record_type


def validate_unlocked(progress: LessonProgress) -> None:
    if message := get_lock_message(progress.member, progress.week):
        raise ValidationError({"week": message})


def merge_progress(older: LessonProgress, newer: LessonProgress) -> LessonProgress:
    """Keep the best score and the earliest completion."""
    best = max(older, newer, key=lambda progress: progress.quiz_score / progress.question_count)
    best.completed_at = min(filter(None, [older.completed_at, newer.completed_at]), default=None)
    return best


PROGRESS = register_record_type(
    RecordType(
        collection="progress",
        path="progress",
        model=LessonProgress,
        serializer_class=LessonProgressSerializer,
        build_id=lambda progress: build_lesson_id(progress.week),
        validate=validate_unlocked,
        merge=merge_progress,
    )
)
