from datetime import date

import pytest

from lessons.rules import calculate_unlock_date, is_lesson_unlocked, is_passing_score
from tests.support import read_contract

CASES = read_contract("lesson_cases.json")


@pytest.mark.parametrize("case", CASES["unlock"])
def test_unlock_date_matches_shared_case(case):
    unlock_date = calculate_unlock_date(date.fromisoformat(case["startDate"]), case["week"])

    assert unlock_date.isoformat() == case["unlockDate"]


@pytest.mark.parametrize("case", CASES["unlock"])
def test_unlock_state_matches_shared_case(case):
    start_date = date.fromisoformat(case["startDate"])
    local_date = date.fromisoformat(case["localDate"])

    assert is_lesson_unlocked(start_date, case["week"], local_date) is case["isUnlocked"]


@pytest.mark.parametrize("case", CASES["score"])
def test_pass_mark_matches_shared_case(case):
    assert is_passing_score(case["quizScore"], case["questionCount"]) is case["isPassing"]
