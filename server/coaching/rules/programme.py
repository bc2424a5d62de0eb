"""Rules that follow the member through the programme."""

from datetime import timedelta

from accounts.rules import PROGRAMME_WEEK_COUNT
from coaching.formats import format_count, format_date
from coaching.rules.finding import Finding
from coaching.snapshot import HISTORY_DAY_COUNT, Snapshot
from lessons.rules import calculate_unlock_date
from lessons.selectors import get_lesson_title
from vitals.rules import LossGoal, resolve_weight_goal
from vitals.units import format_weight

PROGRAMME_DAY_COUNT = PROGRAMME_WEEK_COUNT * 7
# A message that is due on one day can be displaced by another, so it stays due for this long.
GRACE_DAY_COUNT = 3
MIN_GAP_DAY_COUNT = 7
MIN_LESSON_WAIT_DAY_COUNT = 3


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
