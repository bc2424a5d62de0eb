"""Rules that follow the member through the programme."""

from datetime import date, timedelta

from accounts.rules import PROGRAMME_WEEK_COUNT
from coaching.formats import format_count, format_date, format_weight
from coaching.rules.finding import Finding
from coaching.snapshot import HISTORY_DAY_COUNT, Snapshot
from glucose.choices import GlucoseFeedback
from glucose.rules import classify_glucose
from lessons.rules import calculate_unlock_date
from lessons.selectors import get_lesson_title
from vitals.rules import LossGoal, resolve_weight_goal

PROGRAMME_DAY_COUNT = PROGRAMME_WEEK_COUNT * 7
# A message that is due on one day can be displaced by another, so it stays due for this long.
GRACE_DAY_COUNT = 3
MIN_GAP_DAY_COUNT = 7
MIN_LESSON_WAIT_DAY_COUNT = 3
MIN_REVIEW_DAY_COUNT = 2


def find_new_member(snapshot: Snapshot) -> Finding | None:
    if snapshot.programme_day >= GRACE_DAY_COUNT:
        return None
    member = snapshot.member
    goal = resolve_weight_goal(member)
    values = {"minutes": member.weekly_activity_minutes}
    if isinstance(goal, LossGoal):
        goal_weight = format_weight(goal.goal_weight_kg, member)
        return Finding("welcome", {**values, "goal": goal_weight}, ["loss_goal"], ["welcome"])
    detail = "pregnant" if snapshot.is_pregnant else "keep_steady"
    return Finding("welcome", values, [detail], ["welcome"])


def find_programme_end(snapshot: Snapshot) -> Finding | None:
    if not 0 <= snapshot.programme_day - PROGRAMME_DAY_COUNT < HISTORY_DAY_COUNT:
        return None
    lesson_count = len(snapshot.completed_lessons)
    details = ["lessons"] if lesson_count else []
    values = {"lessons": format_count(lesson_count, "lesson")}
    return Finding("programme_end", values, [*details, "closing"], event_ids=["end"])


def find_return(snapshot: Snapshot) -> Finding | None:
    # Nothing is known of the days before the loaded history.
    previous_date = max(snapshot.start_date, snapshot.today - timedelta(days=HISTORY_DAY_COUNT))
    for entry_date in snapshot.entry_dates:
        is_after_gap = (entry_date - previous_date).days > MIN_GAP_DAY_COUNT
        if is_after_gap and snapshot.count_days_since(entry_date) < GRACE_DAY_COUNT:
            values = {"date": format_date(entry_date)}
            return Finding("return_after_gap", values, event_ids=[entry_date.isoformat()])
        previous_date = max(previous_date, entry_date)
    return None


def find_waiting_lesson(snapshot: Snapshot) -> Finding | None:
    open_weeks = set(range(1, PROGRAMME_WEEK_COUNT + 1)) - snapshot.completed_lessons.keys()
    if not open_weeks or snapshot.programme_day >= PROGRAMME_DAY_COUNT:
        return None
    week = min(open_weeks)
    # A member who is catching up gets the same wait after each lesson that they complete.
    waiting_since = max(
        [
            calculate_unlock_date(snapshot.start_date, week),
            *map(snapshot.member.get_local_date, snapshot.completed_lessons.values()),
        ]
    )
    if snapshot.count_days_since(waiting_since) < MIN_LESSON_WAIT_DAY_COUNT:
        return None
    return Finding("lesson_waiting", {"week": week, "lesson": get_lesson_title(week)})


def find_weekly_review(snapshot: Snapshot) -> Finding | None:
    """Review the programme week that has just ended."""
    week, day_index = divmod(snapshot.programme_day, 7)
    if week == 0 or day_index >= GRACE_DAY_COUNT:
        return None
    first_date = calculate_unlock_date(snapshot.start_date, week)

    def is_in_week(local_date: date) -> bool:
        return 0 <= (local_date - first_date).days < 7

    day_count = sum(map(is_in_week, snapshot.entry_dates))
    if day_count < MIN_REVIEW_DAY_COUNT:
        return None
    member = snapshot.member
    activities = [row for row in snapshot.activity_minutes if is_in_week(row.local_date)]
    feedbacks = [
        classify_glucose(reading.value_mgdl, reading.context)
        for reading in snapshot.readings
        if is_in_week(reading.local_date)
    ]
    step_day_count = sum(
        is_in_week(local_date) and step_count >= member.step_goal
        for local_date, step_count in snapshot.step_counts
    )
    has_next_lesson = week < PROGRAMME_WEEK_COUNT
    is_up_to_date = (
        week in snapshot.completed_lessons and week + 1 not in snapshot.completed_lessons
    )
    conditions = {
        "activity": bool(activities),
        "steps": step_day_count > 0,
        # The app's ranges are not the ones for pregnancy.
        "readings": len(feedbacks) > 1 and member.has_meter and not snapshot.is_pregnant,
        "next_lesson": has_next_lesson and is_up_to_date,
    }
    values = {
        "day_count": day_count,
        "minutes": format_count(sum(row.value for row in activities), "minute"),
        "active_days": format_count(len({row.local_date for row in activities}), "day"),
        "step_days": format_count(step_day_count, "day"),
        "in_range_count": feedbacks.count(GlucoseFeedback.IN_RANGE),
        "reading_count": len(feedbacks),
        "lesson": get_lesson_title(week + 1) if has_next_lesson else "",
        "week": week + 1,
    }
    details = [name for name, applies in conditions.items() if applies]
    message_name = "weekly_review_with_lesson" if conditions["next_lesson"] else "weekly_review"
    return Finding(message_name, values, details, event_ids=[str(week)])
