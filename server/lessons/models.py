import uuid

from django.core.exceptions import ValidationError
from django.core.files import File
from django.db import models

from common.constraints import build_choice_constraint
from common.limits import Range
from lessons.choices import LessonStatus
from lessons.rules import MAX_QUESTION_COUNT, MIN_QUESTION_COUNT, WEEK
from sync.models import Record

QUESTION_COUNT = Range(MIN_QUESTION_COUNT, MAX_QUESTION_COUNT)
QUIZ_SCORE = Range(0, MAX_QUESTION_COUNT)


class LessonProgress(Record):
    """A member's best quiz attempt for one week."""

    week = models.SmallIntegerField(validators=WEEK.build_validators())
    # The number of correct answers.
    quiz_score = models.SmallIntegerField(validators=QUIZ_SCORE.build_validators())
    question_count = models.SmallIntegerField(validators=QUESTION_COUNT.build_validators())
    status = models.CharField(max_length=16, choices=LessonStatus)
    # The time of the first passing attempt.
    completed_at = models.DateTimeField(null=True)

    class Meta(Record.Meta):
        constraints = [
            WEEK.build_constraint("week"),
            QUESTION_COUNT.build_constraint("question_count"),
            build_choice_constraint("status", LessonStatus.values),
            models.CheckConstraint(
                condition=models.Q(quiz_score__gte=0, quiz_score__lte=models.F("question_count")),
                name="lessonprogress_quiz_score_range",
            ),
        ]


def validate_mp4_file(file: File) -> None:
    """Require an ISO base media file, whose first box has the type "ftyp"."""
    file.seek(4)
    box_type = file.read(4)
    file.seek(0)
    if box_type != b"ftyp":
        raise ValidationError("file must be an MP4 video (H.264 with AAC audio).")


def build_video_path(video: "LessonVideo", file_name: str) -> str:
    return f"lesson-videos/{uuid.uuid4()}.mp4"


class LessonVideo(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    week = models.SmallIntegerField(unique=True, validators=WEEK.build_validators())
    file = models.FileField(
        upload_to=build_video_path,
        validators=[validate_mp4_file],
        help_text="MP4 (H.264 with AAC audio) with captions in the picture.",
    )

    class Meta:
        ordering = ["week"]
        constraints = [WEEK.build_constraint("week")]

    def __str__(self) -> str:
        return f"Video for week {self.week}"
