"""Rules about meals, activity and marking doses."""

from collections import defaultdict
from datetime import date, timedelta
from statistics import fmean

from accounts.choices import MaternityStatus
from coaching.formats import format_count, format_date
from coaching.rules.finding import Finding
from coaching.snapshot import ActiveMedication, Snapshot
from nutrition.models import Meal

# The shares that the app's meal plan uses.
MEAL_CARB_SHARES: dict[str, float] = {
    Meal.BREAKFAST: 0.26,
    Meal.LUNCH: 0.31,
    Meal.DINNER: 0.31,
    Meal.SNACK: 0.12,
}
# Portions are estimates, so a meal counts only when it is this far over its share.
CARB_MARGIN_G = 15
MIN_OVER_DAY_COUNT = 4
# Friday and Saturday, as days since Monday.
ACTIVITY_REMINDER_WEEKDAYS = (4, 5)
MIN_STEP_GOAL_DAY_COUNT = 2
MIN_UNMARKED_DAY_COUNT = 3
MIN_UNMARKED_WEEK_COUNT = 2
MAX_NAMED_MEDICATION_COUNT = 3


def find_meal_carbs(snapshot: Snapshot) -> Finding | None:
    member = snapshot.member
    if member.maternity_status != MaternityStatus.NONE or snapshot.has_safety_event:
        return None
    totals_g: dict[str, dict[date, float]] = {meal: defaultdict(float) for meal in MEAL_CARB_SHARES}
    for entry in snapshot.food_entries:
        is_in_week = 1 <= snapshot.count_days_since(entry.local_date) <= 7
        if is_in_week and not entry.is_low_treatment:
            totals_g[entry.meal][entry.local_date] += entry.carbs_g

    shares_g = {
        meal: round(member.daily_carb_g * share) for meal, share in MEAL_CARB_SHARES.items()
    }
    over_totals_g = {
        meal: [total for total in totals_g[meal].values() if total >= share_g + CARB_MARGIN_G]
        for meal, share_g in shares_g.items()
    }
    meal = max(over_totals_g, key=lambda name: len(over_totals_g[name]))
    if len(over_totals_g[meal]) < MIN_OVER_DAY_COUNT:
        return None
    return Finding(
        "snack_carbs" if meal == Meal.SNACK else "meal_carbs",
        {
            "meal": str(meal),
            "day_count": len(over_totals_g[meal]),
            "carbs": round(fmean(over_totals_g[meal])),
            "share": shares_g[meal],
            "target": member.daily_carb_g,
        },
    )


def find_activity_goal_met(snapshot: Snapshot) -> Finding | None:
    # Yesterday's week, so that a goal met on Sunday is noticed on Monday.
    monday = _get_monday(snapshot.today - timedelta(days=1))
    minutes = _sum_week_minutes(snapshot, monday)
    goal_minutes = snapshot.member.weekly_activity_minutes
    if minutes < goal_minutes or snapshot.list_very_high_readings():
        return None
    values = {"minutes": format_count(minutes, "minute"), "goal": goal_minutes}
    return Finding("activity_goal_met", values, event_ids=[monday.isoformat()])


def find_activity_shortfall(snapshot: Snapshot) -> Finding | None:
    """Only logged minutes show a shortfall. Steps may be partial, so they can only excuse one."""
    member = snapshot.member
    if snapshot.today.weekday() not in ACTIVITY_REMINDER_WEEKDAYS or snapshot.is_pregnant:
        return None
    if snapshot.has_safety_event:
        return None
    monday = _get_monday(snapshot.today)
    minutes = _sum_week_minutes(snapshot, monday)
    step_goal_day_count = sum(
        local_date >= monday and step_count >= member.step_goal
        for local_date, step_count in snapshot.step_counts
    )
    if monday < snapshot.start_date or step_goal_day_count >= MIN_STEP_GOAL_DAY_COUNT:
        return None
    if not 0 < minutes < member.weekly_activity_minutes / 3:
        return None
    values = {"minutes": format_count(minutes, "minute"), "goal": member.weekly_activity_minutes}
    return Finding("activity_behind", values)


def _get_monday(local_date: date) -> date:
    return local_date - timedelta(days=local_date.weekday())


def _sum_week_minutes(snapshot: Snapshot, monday: date) -> float:
    return sum(value for day, value in snapshot.activity_minutes if _get_monday(day) == monday)


def find_unmarked_doses(snapshot: Snapshot) -> Finding | None:
    first_dates = {}
    for medication in snapshot.medications:
        dates = _list_unmarked_dates(snapshot, medication)
        is_weekly = len(medication.weekdays) == 1
        if len(dates) >= (MIN_UNMARKED_WEEK_COUNT if is_weekly else MIN_UNMARKED_DAY_COUNT):
            first_dates[medication.name] = dates[-1]
    if not first_dates:
        return None
    names = list(first_dates)[:MAX_NAMED_MEDICATION_COUNT]
    values = {"medication": " or ".join(names), "date": format_date(max(first_dates.values()))}
    return Finding("unmarked_doses", values)


def _list_unmarked_dates(snapshot: Snapshot, medication: ActiveMedication) -> list[date]:
    """Return the scheduled dates of the past 14 days since the last mark, newest first."""
    if not medication.is_scheduled:
        return []
    # The first day of a schedule can have no dose, so it never counts.
    last_date = max(
        [medication.start_date]
        + [mark.local_date for mark in snapshot.dose_marks if mark.medication_id == medication.id]
    )
    dates = (snapshot.today - timedelta(days=day_count) for day_count in range(1, 15))
    return [day for day in dates if day > last_date and day.isoweekday() in medication.weekdays]
