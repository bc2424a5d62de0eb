from bisect import insort
from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet

from accounts.choices import Role
from accounts.models import User
from coaching.snapshot import (
    HISTORY_DAY_COUNT,
    WEIGHT_HISTORY_DAY_COUNT,
    ActiveMedication,
    DailyValue,
    DoseMark,
    FoodEntry,
    Reading,
    Snapshot,
)
from glucose.models import GlucoseReading, OffScaleReading
from glucose.rules import OFF_SCALE_COMPARABLE_MGDL
from lessons.models import LessonProgress
from medications.models import DoseLog, Medication
from nutrition.models import FoodLog
from sync.models import TimeSeriesRecord
from vitals.choices import VitalType
from vitals.models import Activity, VitalReading


def select_enrolled_members() -> QuerySet[User]:
    return User.objects.filter(role=Role.MEMBER, is_active=True, enrolment__isnull=False)


def list_due_member_ids(now: datetime) -> list[UUID]:
    """A member who has never had a run is due at once, for the welcome message."""
    is_due = Q(coaching_state__isnull=True) | Q(coaching_state__next_run_at__lte=now)
    return list(select_enrolled_members().filter(is_due).values_list("id", flat=True))


def load_snapshots(members: list[User], now: datetime) -> list[Snapshot]:
    """Load what the rules read as of now, in eight queries. Members need `enrolment` loaded."""
    snapshots = {
        member.id: Snapshot(member, now, member.enrolment.start_date) for member in members
    }

    def read_series(
        model: type[TimeSeriesRecord],
        time_column: str,
        *columns: Any,
        day_count: int = HISTORY_DAY_COUNT,
        **filters: Any,
    ) -> Iterator[tuple[Snapshot, list[Any]]]:
        # A local date is at most one day behind the UTC date.
        first_date = now.date() - timedelta(days=day_count + 1)
        rows = model._default_manager.filter(
            member_id__in=snapshots,
            local_date__gte=first_date,
            **{f"{time_column}__lte": now},
            **filters,
        )
        for member_id, *values in rows.order_by(time_column).values_list("member_id", *columns):
            yield snapshots[member_id], values

    for snapshot, values in read_series(GlucoseReading, "taken_at", *Reading._fields):
        snapshot.readings.append(Reading(*values))

    for snapshot, (taken_at, local_date, display) in read_series(
        OffScaleReading, "taken_at", *("taken_at", "local_date", "display")
    ):
        insort(snapshot.readings, Reading(taken_at, local_date, OFF_SCALE_COMPARABLE_MGDL[display]))

    for snapshot, (vital_type, *values) in read_series(
        VitalReading,
        "recorded_at",
        *("type", "local_date", "value1"),
        day_count=WEIGHT_HISTORY_DAY_COUNT,
        type__in=[VitalType.WEIGHT, VitalType.STEPS],
    ):
        series = snapshot.weights_kg if vital_type == VitalType.WEIGHT else snapshot.step_counts
        series.append(DailyValue(*values))

    for snapshot, values in read_series(Activity, "performed_at", "local_date", "minutes"):
        snapshot.activity_minutes.append(DailyValue(*values))

    total_carbs_g = F("carbs_g") * F("servings")
    food_columns = ("local_date", "meal", total_carbs_g, "is_low_treatment")
    for snapshot, values in read_series(FoodLog, "logged_at", *food_columns):
        snapshot.food_entries.append(FoodEntry(*values))

    for snapshot, values in read_series(DoseLog, "scheduled_at", *DoseMark._fields):
        snapshot.dose_marks.append(DoseMark(*values))

    _add_medications(snapshots)
    _add_lesson_completions(snapshots, now)
    return list(snapshots.values())


def _add_medications(snapshots: dict[UUID, Snapshot]) -> None:
    medications = Medication.objects.filter(member_id__in=snapshots, active=True).order_by("name")
    rows = medications.values_list(
        "member_id", "id", "name", "drug_classes", "times", "weekdays", "start_date"
    )
    for member_id, medication_id, name, drug_classes, times, weekdays, start_date in rows:
        snapshots[member_id].medications.append(
            ActiveMedication(medication_id, name, drug_classes, bool(times), weekdays, start_date)
        )


def _add_lesson_completions(snapshots: dict[UUID, Snapshot], now: datetime) -> None:
    progress = LessonProgress.objects.filter(member_id__in=snapshots, completed_at__lte=now)
    rows: Any = progress.order_by("completed_at").values_list("member_id", "completed_at", "week")
    for member_id, completed_at, week in rows:
        snapshots[member_id].completed_lessons[week] = completed_at
