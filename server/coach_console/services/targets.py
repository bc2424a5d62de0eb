from copy import copy
from typing import Any
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import ValidationError

from accounts.models import User
from accounts.rules import MIN_DAILY_CARB_G
from accounts.services.profiles import update_profile
from chat.services.automatic import post_target_change
from coach_console.models import AuditAction, TargetChange
from coach_console.selectors import get_coached_member
from coach_console.services.audit import record_event
from common.errors import ApiError
from vitals.rules import MIN_GOAL_BMI, KeepSteadyGoal, resolve_weight_goal
from vitals.units import format_weight

GOAL_WEIGHT = "coach_goal_weight_kg"
TARGET_FORMATS = {
    "step_goal": ("Steps a day", "{:,.0f}"),
    "daily_carb_g": ("Carbs a day", "{:.0f} g"),
    "weekly_activity_minutes": ("Active minutes a week", "{:.0f}"),
}
TARGET_NAMES = [*TARGET_FORMATS, GOAL_WEIGHT]


@transaction.atomic
def set_targets(*, coach: User, member_id: UUID, targets: dict[str, Any]) -> User:
    """Store the targets that differ, record each change and show them in the member's thread."""
    # The lock comes first, so that a reassignment cannot commit between the check and the write.
    User.objects.select_for_update(no_key=True).filter(id=member_id).first()
    member = get_coached_member(coach=coach, member_id=member_id)
    values = {name: value for name, value in targets.items() if value != getattr(member, name)}
    if not values:
        return member
    _validate_targets(member, values)

    changes = TargetChange.objects.bulk_create(
        TargetChange(
            member=member,
            coach=coach,
            coach_name=coach.coach_profile.name,
            target=name,
            previous_value=getattr(member, name),
            value=value,
        )
        for name, value in values.items()
    )
    member = update_profile(user=member, changes=values)
    lines = [describe_change(change) for change in changes]
    heading = f"{coach.coach_profile.name} updated your plan."
    post_target_change(member=member, text="\n".join([heading, *lines]))
    record_event(actor=coach, member_id=member.id, action=AuditAction.CHANGED_TARGETS)
    return member


def _validate_targets(member: User, values: dict[str, Any]) -> None:
    if not member.is_onboarded:
        raise ApiError("This member has not finished setting up yet.", code="not_onboarded")
    min_carb_g = MIN_DAILY_CARB_G[member.maternity_status]
    if values.get("daily_carb_g", min_carb_g) < min_carb_g:
        message = f"Enter {min_carb_g} g or more while this member is {member.maternity_status}."
        raise ValidationError({"daily_carb_g": message})
    if values.get(GOAL_WEIGHT) is not None:
        _validate_goal_weight(member, values[GOAL_WEIGHT])


def _validate_goal_weight(member: User, goal_weight_kg: float) -> None:
    proposed_member = copy(member)
    proposed_member.coach_goal_weight_kg = goal_weight_kg
    goal = resolve_weight_goal(proposed_member)
    if not isinstance(goal, KeepSteadyGoal) or goal.reason == "coach":
        return
    if goal.reason == "low_bmi":
        message = f"That is a BMI under {MIN_GOAL_BMI}. Enter a higher goal."
    else:
        message = f"There is no weight goal while this member is {goal.reason}."
    raise ValidationError({GOAL_WEIGHT: message})


def describe_change(change: TargetChange) -> str:
    """Return, for example, "Steps a day: 8,000 (was 7,000)"."""
    values = (change.value, change.previous_value)
    if change.target == GOAL_WEIGHT:
        label, texts = (
            "Goal weight",
            [_format_goal_weight(value, change.member) for value in values],
        )
    else:
        label, value_format = TARGET_FORMATS[change.target]
        texts = [value_format.format(value) for value in values]
    return f"{label}: {texts[0]} (was {texts[1]})"


def _format_goal_weight(weight_kg: float | None, member: User) -> str:
    return "the programme's goal" if weight_kg is None else format_weight(weight_kg, member)
