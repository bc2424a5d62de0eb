from datetime import timedelta
from pathlib import Path

from django.core.files.base import ContentFile

from dev.accounts import DemoAccount
from lessons.catalog import load_lessons
from lessons.models import LessonVideo
from lessons.records import PROGRESS
from sync.services import save_records

CLIP_PATH = Path(__file__).parent / "media" / "balanced-plate.mp4"
CLIP_WEEK = 3


def load_demo_data(account: DemoAccount) -> None:
    if not LessonVideo.objects.filter(week=CLIP_WEEK).exists():
        clip = ContentFile(CLIP_PATH.read_bytes(), CLIP_PATH.name)
        LessonVideo.objects.create(week=CLIP_WEEK, file=clip)

    # Every week before the current one is complete.
    start_date = account.list_history_dates()[0]
    items = [
        {
            "week": lesson["week"],
            "quizScore": len(lesson["quiz"]) - (1 if lesson["week"] % 3 == 2 else 0),
            "questionCount": len(lesson["quiz"]),
            "completedAt": account.build_instant(
                start_date + timedelta(weeks=lesson["week"] - 1, days=1), 20
            ),
        }
        for lesson in load_lessons()[: account.history_day_count // 7]
    ]
    if items:
        save_records(member=account.user, record_type=PROGRESS, items=items)
