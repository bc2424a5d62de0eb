"""Builds a coach's member list in two queries, whatever its length."""

from collections import Counter, defaultdict
from datetime import date, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery
from django.db.models.functions import Greatest, JSONObject, Left

from accounts.models import User
from accounts.rules import calculate_current_week
from billing.selectors import select_coached_members
from chat.models import Message, SenderKind
from coach_console.limits import MAX_PREVIEW_LENGTH
from coach_console.rules import WEEK_DAY_COUNT, list_risks
from common.clock import get_current_time
from glucose.choices import GlucoseFeedback
from glucose.models import GlucoseReading
from glucose.rules import list_low_episode_starts
from medications.models import DoseLog
from nutrition.models import FoodLog
from vitals.models import Activity, VitalReading
from vitals.rules import LossGoal, resolve_weight_goal


class Reading(NamedTuple):
    local_date: date
    taken_at: datetime
    value_mgdl: int
    feedback: str


def list_member_rows(coach: User) -> list[dict[str, Any]]:
    """Return MemberRowSerializer's input, with the oldest unanswered message first."""
    members = list(_select_annotated_members(coach))
    readings_by_member = _get_recent_readings([member.id for member in members])
    return [_build_row(member, readings_by_member[member.id]) for member in members]


def _select_annotated_members(coach: User) -> QuerySet[Any]:
    messages = Message.objects.filter(thread=OuterRef("id")).order_by("-sequence")
    member_messages = messages.filter(sender_kind=SenderKind.MEMBER)
    previews = messages.exclude(sender_kind=SenderKind.AUTO).values(
        preview=JSONObject(text=Left("text", MAX_PREVIEW_LENGTH), sender_kind="sender_kind")
    )
    weights = VitalReading.objects.filter(member=OuterRef("id"), type="weight")
    # The phone's step counter writes without the member, so it does not end a silence.
    manual_logs: list[QuerySet[Any]] = [
        GlucoseReading.objects.all(),
        FoodLog.objects.all(),
        DoseLog.objects.all(),
        Activity.objects.all(),
        VitalReading.objects.exclude(source="device"),
    ]
    return (
        select_coached_members(coach)
        .annotate(
            start_date=F("enrolment__start_date"),
            waiting_since=F("thread__waiting_since"),
            last_message=Subquery(previews[:1]),
            last_written_at=Subquery(member_messages.values("sent_at")[:1]),
            last_log_date=Greatest(*(_select_last_date(logs) for logs in manual_logs)),
            weight_kg=Subquery(
                weights.order_by("-local_date", "-recorded_at").values("value1")[:1]
            ),
        )
        .order_by(F("waiting_since").asc(nulls_last=True), "display_name", "email")
    )


def _select_last_date(logs: QuerySet[Any]) -> Subquery:
    member_logs = logs.filter(member=OuterRef("id"))
    return Subquery(member_logs.order_by("-local_date").values("local_date")[:1])


def _get_recent_readings(member_ids: list[UUID]) -> dict[UUID, list[Reading]]:
    # One day more than the week, because a member's date can be a day behind UTC's.
    start_date = get_current_time().date() - timedelta(days=WEEK_DAY_COUNT)
    rows = GlucoseReading.objects.filter(member__in=member_ids, local_date__gte=start_date)
    readings_by_member = defaultdict(list)
    for member_id, *values in rows.values_list("member_id", *Reading._fields):
        readings_by_member[member_id].append(Reading(*values))
    return readings_by_member


def _build_row(member: Any, recent_readings: list[Reading]) -> dict[str, Any]:
    today = member.get_local_date()
    readings = [row for row in recent_readings if (today - row.local_date).days < WEEK_DAY_COUNT]
    feedback_counts = Counter(reading.feedback for reading in readings)
    low_starts = list_low_episode_starts((row.taken_at, row.value_mgdl) for row in readings)
    risk_counts = {
        "low_episode_count": len(low_starts),
        "very_high_count": feedback_counts[GlucoseFeedback.VERY_HIGH],
        "silent_day_count": _count_silent_days(member, today),
    }
    return {
        "id": member.id,
        "display_name": member.display_name,
        "email": member.email,
        "condition": member.condition,
        "current_week": member.start_date and calculate_current_week(member.start_date, today),
        "waiting_since": member.waiting_since,
        "last_message": member.last_message,
        "reading_count": len(readings),
        "in_range_count": feedback_counts[GlucoseFeedback.IN_RANGE],
        "has_severe_low": feedback_counts[GlucoseFeedback.SEVERE_LOW] > 0,
        "weight_loss_percent": _calculate_weight_loss_percent(member),
        "risks": list_risks(**risk_counts),
        **risk_counts,
    }


def _count_silent_days(member: Any, today: date) -> int:
    activity_dates = [
        member.start_date or member.get_local_date(member.created_at),
        member.last_log_date,
        member.last_written_at and member.get_local_date(member.last_written_at),
    ]
    return max(0, (today - max(filter(None, activity_dates))).days)


def _calculate_weight_loss_percent(member: Any) -> float | None:
    goal = resolve_weight_goal(member)
    if not isinstance(goal, LossGoal) or member.weight_kg is None:
        return None
    return round((1 - member.weight_kg / goal.start_weight_kg) * 100, 1)
