from statistics import fmean

from coaching.rules.finding import Finding
from coaching.rules.safety import VERY_HIGH_WEIGHT_DAY_COUNT
from coaching.snapshot import DailyValue, Snapshot
from vitals.rules import LossGoal, resolve_weight_goal
from vitals.units import format_weight

# The milestones of the app's weight screen.
MILESTONE_LOSS_PERCENTS = (1, 3, 5)
MIN_LOSS_KG = 0.3
MIN_GAIN_KG = 0.5
RAPID_LOSS_KG = 1.5
MIN_UNPLANNED_LOSS_KG = 1.0


def find_weight_milestone(snapshot: Snapshot) -> Finding | None:
    goal = resolve_weight_goal(snapshot.member)
    recent_weights_kg = snapshot.list_week_values(snapshot.weights_kg)
    if not isinstance(goal, LossGoal) or not recent_weights_kg or _has_very_high(snapshot):
        return None
    if _is_loss_rapid(snapshot):
        return None

    weight_kg = recent_weights_kg[-1]
    goal_percent = round((1 - goal.goal_weight_kg / goal.start_weight_kg) * 100)
    reached_percents = [
        percent
        for percent in MILESTONE_LOSS_PERCENTS
        if percent < goal_percent
        and round(weight_kg, 1) <= round(goal.start_weight_kg * (1 - percent / 100), 1)
    ]
    event_ids = [str(percent) for percent in reached_percents]
    values = {
        "weight": format_weight(weight_kg, snapshot.member),
        "loss": format_weight(goal.start_weight_kg - weight_kg, snapshot.member),
        "goal": format_weight(goal.goal_weight_kg, snapshot.member),
    }
    if _is_at_goal(goal, weight_kg):
        goal_id = f"goal:{goal.goal_weight_kg}"
        return Finding("weight_goal", values, event_ids=[*event_ids, goal_id])
    if not reached_percents:
        return None
    return Finding(f"weight_milestone_{reached_percents[-1]}", values, event_ids=event_ids)


def find_weight_change(snapshot: Snapshot) -> Finding | None:
    weight_kg = snapshot.calculate_mean_weight_kg()
    exact_change_kg = _calculate_weekly_change_kg(snapshot)
    # Weight in pregnancy is for the maternity team to interpret.
    if weight_kg is None or exact_change_kg is None or snapshot.is_pregnant:
        return None
    change_kg = round(exact_change_kg, 1)
    if change_kg < 0 and _has_very_high(snapshot):
        return None

    goal = resolve_weight_goal(snapshot.member)
    values = {
        "weight": format_weight(weight_kg, snapshot.member),
        "change": format_weight(abs(exact_change_kg), snapshot.member),
    }
    if not isinstance(goal, LossGoal):
        is_falling = change_kg <= -MIN_UNPLANNED_LOSS_KG
        return Finding("weight_unplanned_loss", values) if is_falling else None
    if _is_loss_rapid(snapshot):
        return Finding("weight_rapid_loss", values)
    if -MIN_LOSS_KG < change_kg < MIN_GAIN_KG:
        return None
    if _is_at_goal(goal, min(snapshot.list_week_values(snapshot.weights_kg))):
        values["goal"] = format_weight(goal.goal_weight_kg, snapshot.member)
        return Finding("weight_at_goal", values, details=["down" if change_kg < 0 else "up"])
    return Finding("weight_down" if change_kg < 0 else "weight_up", values)


def find_planned_loss_kg(snapshot: Snapshot, weight_kg: float) -> float | None:
    """Return the loss since the start, or None if there is none or it must not be praised."""
    goal = resolve_weight_goal(snapshot.member)
    if not isinstance(goal, LossGoal) or _has_very_high(snapshot) or _is_loss_rapid(snapshot):
        return None
    loss_kg = goal.start_weight_kg - weight_kg
    return loss_kg if round(loss_kg, 1) >= MIN_LOSS_KG else None


def _calculate_weekly_change_kg(snapshot: Snapshot) -> float | None:
    current_kg, previous_kg = map(snapshot.calculate_mean_weight_kg, (0, 1))
    if current_kg is None or previous_kg is None:
        return None
    return current_kg - previous_kg


def _is_loss_rapid(snapshot: Snapshot) -> bool:
    change_kg = _calculate_weekly_change_kg(snapshot)
    if change_kg is None:
        return False
    # The weigh-ins of two adjacent weeks can be up to 13 days apart.
    day_numbers = [DailyValue(day, day.toordinal()) for day, _ in snapshot.weights_kg]
    current_day, previous_day = (
        fmean(snapshot.list_week_values(day_numbers, weeks_ago)) for weeks_ago in (0, 1)
    )
    week_count = max((current_day - previous_day) / 7, 1)
    return round(change_kg / week_count, 1) <= -RAPID_LOSS_KG


def _is_at_goal(goal: LossGoal, weight_kg: float) -> bool:
    return round(weight_kg, 1) <= round(goal.goal_weight_kg, 1)


def _has_very_high(snapshot: Snapshot) -> bool:
    return bool(snapshot.list_very_high_readings(VERY_HIGH_WEIGHT_DAY_COUNT))
