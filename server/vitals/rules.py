"""The weight goal. contracts/weight_goal_cases.json holds the cases shared with the app."""

import math
from dataclasses import dataclass
from typing import Literal

from accounts.choices import MaternityStatus
from accounts.models import User
from accounts.rules import calculate_goal_weight_kg

MIN_GOAL_BMI = 20
# Absorbs binary rounding, so that a goal at exactly MIN_GOAL_BMI is allowed.
BMI_TOLERANCE = 1e-9

KeepSteadyReason = Literal["pregnant", "breastfeeding", "low_bmi", "coach"]


@dataclass(frozen=True)
class LossGoal:
    start_weight_kg: float
    goal_weight_kg: float

    def calculate_progress_percent(self, current_weight_kg: float) -> int:
        """Return 0 to 100, with a half rounded up as in the app."""
        lost_kg = self.start_weight_kg - current_weight_kg
        exact_percent = lost_kg / (self.start_weight_kg - self.goal_weight_kg) * 100
        return min(100, max(0, math.floor(exact_percent + 0.5)))


@dataclass(frozen=True)
class KeepSteadyGoal:
    """A member with this goal must never be coached to lose weight."""

    reason: KeepSteadyReason


def resolve_weight_goal(member: User) -> LossGoal | KeepSteadyGoal | None:
    """Return None before onboarding."""
    if member.start_weight_kg is None or member.height_cm is None:
        return None
    if member.maternity_status == MaternityStatus.PREGNANT:
        return KeepSteadyGoal("pregnant")
    if member.maternity_status == MaternityStatus.BREASTFEEDING:
        return KeepSteadyGoal("breastfeeding")
    goal_weight_kg = member.coach_goal_weight_kg or calculate_goal_weight_kg(member.start_weight_kg)
    if goal_weight_kg / (member.height_cm / 100) ** 2 < MIN_GOAL_BMI - BMI_TOLERANCE:
        return KeepSteadyGoal("low_bmi")
    if goal_weight_kg >= member.start_weight_kg:
        return KeepSteadyGoal("coach")
    return LossGoal(start_weight_kg=member.start_weight_kg, goal_weight_kg=goal_weight_kg)
