"""Builds a coach's member list in four queries, whatever its length."""

from datetime import date, datetime
from typing import Any

from django.db.models import Exists, F, OuterRef, QuerySet, Subquery
from django.db.models.functions import Greatest, JSONObject, Left

from accounts.models import User
from accounts.rules import calculate_current_week
from billing.selectors import select_coached_members
from chat.models import Message, SenderKind
from coach_console.glucose_weeks import GlucoseWeek, get_glucose_weeks
from coach_console.limits import MAX_PREVIEW_LENGTH
from coach_console.rules import list_risks
from common.clock import get_current_time
from glucose.models import GlucoseReading, OffScaleReading
from medications.models import DoseLog
from nutrition.models import FoodLog
from vitals.models import Activity, VitalReading
from vitals.rules import LossGoal, resolve_weight_goal

_MEMBER_COLUMNS = (
    "display_name",
    "email",
    "condition",
    "created_at",
    "time_zone",
    "height_cm",
    "start_weight_kg",
    "coach_goal_weight_kg",
    "maternity_status",
)


def list_member_rows(coach: User) -> list[dict[str, Any]]:
    """Return MemberRowSerializer's input, with the oldest unanswered message first."""
    members = list(_select_annotated_members(coach))
    now = get_current_time()
    today_by_zone = {member.time_zone: member.get_local_date(now) for member in members}
    weeks = get_glucose_weeks(coach=coach, today_by_zone=today_by_zone)
    return [
        _build_row(member, today_by_zone[member.time_zone], weeks.get(member.id, GlucoseWeek()))
        for member in members
    ]


def _select_annotated_members(coach: User) -> QuerySet[Any]:
    messages = Message.objects.filter(thread=OuterRef("id")).order_by("-sequence")
    member_messages = messages.filter(sender_kind=SenderKind.MEMBER)
    previews = messages.exclude(sender_kind=SenderKind.AUTO).values(
        preview=JSONObject(
            text=Left("text", MAX_PREVIEW_LENGTH), sender_kind="sender_kind", sent_at="sent_at"
        )
    )
    weights = VitalReading.objects.filter(member=OuterRef("id"), type="weight")
    # The phone's step counter writes without the member, so it does not end a silence.
    manual_logs: list[QuerySet[Any]] = [
        GlucoseReading.objects.all(),
        OffScaleReading.objects.all(),
        FoodLog.objects.all(),
        DoseLog.objects.all(),
        Activity.objects.all(),
        VitalReading.objects.exclude(source="device"),
    ]
    return (
        select_coached_members(coach)
        .only(*_MEMBER_COLUMNS)
        .annotate(
            start_date=F("enrolment__start_date"),
            waiting_since=F("thread__waiting_since"),
            is_new=~Exists(messages.filter(sender=coach)),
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


def _build_row(member: Any, today: date, week: GlucoseWeek) -> dict[str, Any]:
    risk_counts = {
        "low_episode_count": week.low_episode_count,
        "very_high_count": week.very_high_count,
        "silent_day_count": _count_silent_days(member, today),
    }
    return {
        "id": member.id,
        "display_name": member.display_name,
        "email": member.email,
        "condition": member.condition,
        "current_week": member.start_date and calculate_current_week(member.start_date, today),
        "waiting_since": member.waiting_since,
        "is_new": member.is_new,
        "last_message": member.last_message and _parse_preview(member.last_message),
        "reading_count": week.reading_count,
        "in_range_count": week.in_range_count,
        "has_severe_low": week.severe_low_count > 0,
        "weight_loss_percent": _calculate_weight_loss_percent(member),
        "risks": list_risks(**risk_counts),
        **risk_counts,
    }


def _parse_preview(preview: dict[str, str]) -> dict[str, Any]:
    return {**preview, "sent_at": datetime.fromisoformat(preview["sent_at"])}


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
