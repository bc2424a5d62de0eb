from datetime import timedelta

import pytest

from coaching.snapshot import DoseMark
from coaching.tests.factories import (
    NOW,
    build_meals,
    build_medication,
    build_reading,
    build_series,
    get_date,
    get_message_name,
    get_text,
)

ADVICE_RECORDS = {"food_entries": build_meals(80), "activity_minutes": build_series({2: 20})}


@pytest.mark.parametrize(
    ("food_entries", "expected"),
    [
        (build_meals(65), "meal_carbs"),
        (build_meals(64.9), None),
        (build_meals(65, day_count=3), None),
        (build_meals(32) + build_meals(33), "meal_carbs"),
        (build_meals(34, meal="snack"), "snack_carbs"),
        (build_meals(33.9, meal="snack"), None),
    ],
)
def test_meal_carbs_threshold(food_entries, expected):
    assert get_message_name("meal_carbs", food_entries=food_entries) == expected


def test_sugar_that_treats_low_triggers_no_carb_nudge():
    food_entries = build_meals(60, meal="snack", is_low_treatment=True)

    assert get_message_name("meal_carbs", food_entries=food_entries) is None


@pytest.mark.parametrize("rule_name", ["meal_carbs", "activity_behind"])
def test_no_advice_to_eat_less_or_move_more_after_low(rule_name):
    readings = [build_reading(69, days=6)]

    assert get_message_name(rule_name, readings=readings, **ADVICE_RECORDS) is None


@pytest.mark.parametrize("rule_name", ["meal_carbs", "activity_behind"])
def test_no_advice_to_eat_less_or_move_more_in_pregnancy(rule_name):
    profile = {"maternity_status": "pregnant"}

    assert get_message_name(rule_name, profile=profile, **ADVICE_RECORDS) is None


@pytest.mark.parametrize("rule_name", ["meal_carbs", "activity_behind"])
@pytest.mark.parametrize(
    ("drug_class", "expected"),
    [("insulin", True), ("sulfonylurea", True), ("meglitinide", True), ("biguanide", False)],
)
def test_advice_warns_of_lows_by_drug_class(rule_name, drug_class, expected):
    text = get_text(rule_name, medications=[build_medication(drug_class)], **ADVICE_RECORDS)

    assert ("can cause a low" in text) is expected


def test_advice_warns_of_lows_before_insulin_is_listed():
    text = get_text("meal_carbs", profile={"condition": "insulin_start"}, **ADVICE_RECORDS)

    assert "can cause a low" in text


def test_carb_advice_warns_against_very_low_carb_on_sglt2_inhibitor():
    medications = [build_medication("sglt2_inhibitor")]

    text = get_text("meal_carbs", medications=medications, **ADVICE_RECORDS)

    assert "very low-carb eating is unsafe" in text


@pytest.mark.parametrize(("minutes", "expected"), [(50, "activity_goal_met"), (49, None)])
def test_activity_goal_threshold(minutes, expected):
    activity_minutes = build_series({5: 60, 4: 100, 1: minutes})

    assert get_message_name("activity_goal_met", activity_minutes=activity_minutes) == expected


@pytest.mark.parametrize(("minutes", "expected"), [(49, "activity_behind"), (50, None)])
def test_activity_behind_threshold(minutes, expected):
    activity_minutes = build_series({2: minutes})

    assert get_message_name("activity_behind", activity_minutes=activity_minutes) == expected


def test_activity_behind_waits_until_friday():
    assert get_message_name("activity_behind", now=NOW - timedelta(1), **ADVICE_RECORDS) is None


@pytest.mark.parametrize("step_counts", [[], build_series({3: 200, 2: 150, 1: 300})])
def test_missing_or_partial_steps_trigger_no_activity_nudge(step_counts):
    assert get_message_name("activity_behind", step_counts=step_counts) is None


def test_step_goal_on_two_days_prevents_activity_nudge():
    step_counts = build_series({3: 7000, 1: 7000})

    assert get_message_name("activity_behind", step_counts=step_counts, **ADVICE_RECORDS) is None


@pytest.mark.parametrize("rule_name", ["meal_carbs", "activity_behind"])
def test_no_advice_to_eat_less_or_move_more_after_very_high_reading(rule_name):
    readings = [build_reading(251, days=1)]

    assert get_message_name(rule_name, readings=readings, **ADVICE_RECORDS) is None


@pytest.mark.parametrize(
    ("medication", "marked_days_ago", "expected"),
    [
        (build_medication(), 4, "unmarked_doses"),
        (build_medication(), 3, None),
        (build_medication(start_date=get_date(3)), 10, None),
        (build_medication(is_scheduled=False), 10, None),
        (build_medication(weekdays=[4]), 15, "unmarked_doses"),
        (build_medication(weekdays=[4]), 8, None),
    ],
)
def test_unmarked_doses_threshold(medication, marked_days_ago, expected):
    records = {
        "medications": [medication],
        "dose_marks": [DoseMark(get_date(marked_days_ago), medication.id)],
    }

    assert get_message_name("unmarked_doses", **records) == expected


def test_unmarked_doses_name_medication_and_first_date():
    records = {
        "medications": [build_medication(name="My {evening} tablet")],
        "dose_marks": [DoseMark(get_date(4), "tablet"), DoseMark(get_date(1), "other")],
    }

    assert "My {evening} tablet from Tuesday 10 March" in get_text("unmarked_doses", **records)


def test_unmarked_doses_name_each_unmarked_medication():
    medications = [build_medication(), build_medication(id="other", name="Gliclazide")]

    assert "Metformin or Gliclazide" in get_text("unmarked_doses", medications=medications)
