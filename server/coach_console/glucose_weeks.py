"""Summarises many members' glucose weeks in the database, in three queries."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db.models import Count, Q, QuerySet, Window
from django.db.models.functions import Lag, Least

from accounts.models import User
from coach_console.rules import WEEK_DAY_COUNT
from glucose.choices import GlucoseFeedback, OffScaleDisplay
from glucose.models import GlucoseReading, OffScaleReading
from glucose.rules import LOW_BELOW_MGDL, OFF_SCALE_COMPARABLE_MGDL, list_low_episode_starts


@dataclass(frozen=True)
class GlucoseWeek:
    reading_count: int = 0
    in_range_count: int = 0
    very_high_count: int = 0
    severe_low_count: int = 0
    low_episode_count: int = 0


ReadingsByMember = dict[UUID, list[tuple[datetime, float]]]


def get_glucose_weeks(*, coach: User, today_by_zone: dict[str, date]) -> dict[UUID, GlucoseWeek]:
    """Return the last 7 local dates' figures for each of coach's members who has a reading."""
    week_filter = _build_week_filter(coach, today_by_zone)
    readings = GlucoseReading.objects.filter(week_filter)
    rows = readings.values("member_id").annotate(
        reading_count=Count("*"),
        in_range_count=_count_feedback(GlucoseFeedback.IN_RANGE),
        very_high_count=_count_feedback(GlucoseFeedback.VERY_HIGH),
        severe_low_count=_count_feedback(GlucoseFeedback.SEVERE_LOW),
    )
    counts_by_member: dict[UUID, Counter[str]] = defaultdict(Counter)
    for row in rows:
        counts_by_member[row.pop("member_id")].update(row)

    off_scale_readings: ReadingsByMember = defaultdict(list)
    off_scale_rows = OffScaleReading.objects.filter(week_filter)
    for member_id, taken_at, display in off_scale_rows.values_list("member", "taken_at", "display"):
        off_scale_readings[member_id].append((taken_at, OFF_SCALE_COMPARABLE_MGDL[display]))
        count_name = "severe_low_count" if display == OffScaleDisplay.LO else "very_high_count"
        counts_by_member[member_id].update(["reading_count", count_name])

    episode_counts = _count_low_episodes(readings, off_scale_readings)
    return {
        member_id: GlucoseWeek(**counts, low_episode_count=episode_counts.get(member_id, 0))
        for member_id, counts in counts_by_member.items()
    }


def _build_week_filter(coach: User, today_by_zone: dict[str, date]) -> Q:
    week = timedelta(days=WEEK_DAY_COUNT)
    week_filter = Q()
    for zone, today in today_by_zone.items():
        week_filter |= Q(member__time_zone=zone, local_date__gt=today - week)
    # The bound that all zones share lets the index skip each member's older readings.
    earliest_today = min(today_by_zone.values(), default=date.max)
    return week_filter & Q(member__coach=coach, local_date__gt=earliest_today - week)


def _count_feedback(feedback: GlucoseFeedback) -> Count:
    return Count("feedback", filter=Q(feedback=feedback))


def _count_low_episodes(
    readings: QuerySet[GlucoseReading], off_scale_readings: ReadingsByMember
) -> dict[UUID, int]:
    # Episodes depend only on the lows and on the reading that follows each of them. The window
    # does not see a LO, so a member with an off-scale reading needs all of their readings.
    previous_value = Window(
        Lag("value_mgdl"), partition_by="member_id", order_by=["taken_at", "value_mgdl"]
    )
    rows = readings.annotate(lower_mgdl=Least("value_mgdl", previous_value)).filter(
        Q(lower_mgdl__lt=LOW_BELOW_MGDL) | Q(member__in=list(off_scale_readings))
    )
    readings_by_member: ReadingsByMember = defaultdict(list)
    for member_id, member_readings in off_scale_readings.items():
        readings_by_member[member_id].extend(member_readings)
    for member_id, taken_at, value_mgdl in rows.values_list("member_id", "taken_at", "value_mgdl"):
        readings_by_member[member_id].append((taken_at, value_mgdl))
    return {
        member_id: len(list_low_episode_starts(member_readings))
        for member_id, member_readings in readings_by_member.items()
    }
