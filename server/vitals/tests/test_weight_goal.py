import pytest

from accounts.models import User
from tests.support import read_contract
from vitals.rules import KeepSteadyGoal, LossGoal, resolve_weight_goal

CASES = read_contract("weight_goal_cases.json")
LOSS_CASES = [case for case in CASES["goals"] if case["expectedKind"] == "lose"]
KEEP_STEADY_CASES = [case for case in CASES["goals"] if case["expectedKind"] == "keep_steady"]


def get_case_name(case):
    return case["name"]


def build_member(case):
    return User(
        start_weight_kg=case["startWeightKg"],
        height_cm=case["heightCm"],
        coach_goal_weight_kg=case["coachGoalWeightKg"],
        maternity_status=case["maternityStatus"],
    )


@pytest.mark.parametrize("case", LOSS_CASES, ids=get_case_name)
def test_resolves_loss_goal(case):
    goal = resolve_weight_goal(build_member(case))

    assert goal == LossGoal(case["startWeightKg"], case["expectedGoalWeightKg"])


@pytest.mark.parametrize("case", KEEP_STEADY_CASES, ids=get_case_name)
def test_resolves_keep_steady_goal(case):
    assert resolve_weight_goal(build_member(case)) == KeepSteadyGoal(case["expectedReason"])


def test_resolves_no_goal_before_onboarding():
    assert resolve_weight_goal(User()) is None


@pytest.mark.parametrize("case", CASES["progress"], ids=get_case_name)
def test_calculates_progress(case):
    goal = LossGoal(case["startWeightKg"], case["goalWeightKg"])

    assert goal.calculate_progress_percent(case["currentWeightKg"]) == case["expectedPercent"]
