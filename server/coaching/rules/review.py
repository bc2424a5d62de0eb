from datetime import date
from math import inf
from statistics import fmean

from accounts.rules import PROGRAMME_WEEK_COUNT
from coaching.formats import format_count, format_glucose
from coaching.rules.finding import Finding
from coaching.rules.programme import GRACE_DAY_COUNT
from coaching.rules.weight import find_planned_loss_kg
from coaching.snapshot import Snapshot
from glucose.choices import GlucoseFeedback
from glucose.rules import LOW_BELOW_MGDL, classify_glucose
from lessons.rules import calculate_unlock_date
from lessons.selectors import get_lesson_title
from vitals.units import format_weight

MIN_ENTRY_DAY_COUNT = 2
MIN_FULL_WEEK_DAY_COUNT = 5


def find_weekly_review(snapshot: Snapshot) -> Finding | None:
    """Review the programme week that has just ended."""
    week, day_index = divmod(snapshot.programme_day, 7)
    if week == 0 or day_index >= GRACE_DAY_COUNT:
        return None
    first_date = calculate_unlock_date(snapshot.start_date, week)

    def is_in_week(local_date: date) -> bool:
        return 0 <= (local_date - first_date).days < 7

    day_count = sum(map(is_in_week, snapshot.entry_dates))
    if day_count < MIN_ENTRY_DAY_COUNT:
        return None
    member = snapshot.member
    values = {"days": "all 7 days" if day_count == 7 else f"{day_count} of 7 days"}
    details = []

    weights_kg = [value for day, value in snapshot.weights_kg if is_in_week(day)]
    if weights_kg and not snapshot.is_pregnant:
        values["weight"] = format_weight(weights_kg[-1], member)
        if loss_kg := find_planned_loss_kg(snapshot, weights_kg[-1]):
            values["loss"] = format_weight(loss_kg, member)
        details.append("weight_loss" if loss_kg else "weight")

    if minutes := sum(value for day, value in snapshot.activity_minutes if is_in_week(day)):
        values["minutes"] = format_count(minutes, "minute")
        details.append("activity_goal" if minutes >= member.weekly_activity_minutes else "activity")

    step_counts = [value for day, value in snapshot.step_counts if is_in_week(day)]
    if step_day_count := sum(step_count >= member.step_goal for step_count in step_counts):
        values["step_days"] = format_count(step_day_count, "day")
        details.append("steps")

    readings = [reading for reading in snapshot.readings if is_in_week(reading.local_date)]
    # The app's ranges are not the ones for pregnancy.
    if len(readings) > 1 and member.has_meter and not snapshot.is_pregnant:
        feedbacks = [classify_glucose(reading.value_mgdl, reading.context) for reading in readings]
        in_range_count = feedbacks.count(GlucoseFeedback.IN_RANGE)
        values["in_range"] = f"{in_range_count} of {len(readings)}"
        # "0 of 7 in range" hides progress that the mean shows, but a low or a HI biases the mean.
        is_mean_biased = any(not LOW_BELOW_MGDL <= row.value_mgdl < inf for row in readings)
        if is_mean_biased or 2 * in_range_count >= len(readings):
            details.append("in_range")
        else:
            values["mean"] = format_glucose(fmean(row.value_mgdl for row in readings), member)
            details.append("mean")

    low_dates = map(member.get_local_date, snapshot.low_episode_starts)
    if low_count := sum(map(is_in_week, low_dates)):
        values["lows"] = format_count(low_count, "low")
        details.append("lows")

    if not snapshot.has_safety_event:
        details.append("full_week" if day_count >= MIN_FULL_WEEK_DAY_COUNT else "quiet_week")

    if week < PROGRAMME_WEEK_COUNT and snapshot.completed_lessons.keys() == set(range(1, week + 1)):
        values |= {"lesson": get_lesson_title(week + 1), "week": str(week + 1)}
        return Finding("weekly_review_with_lesson", values, [*details, "next_lesson"], [str(week)])
    return Finding("weekly_review", values, details, [str(week)])
