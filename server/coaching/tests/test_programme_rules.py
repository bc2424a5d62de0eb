from datetime import timedelta

import pytest

from coaching.tests.factories import NOW, build_reading, build_series, get_message_name, get_text

WEEK_READINGS = [
    build_reading(100, days=8),
    build_reading(130, "fasting", days=7),
    build_reading(131, "fasting", days=1),
    build_reading(100),
]


@pytest.mark.parametrize(("programme_day", "expected"), [(0, "welcome"), (2, "welcome"), (3, None)])
def test_welcome_threshold(programme_day, expected):
    assert get_message_name("welcome", programme_day=programme_day) == expected


def test_welcome_names_goal_weight():
    assert "work towards 93.0 kg" in get_text("welcome", programme_day=0)


@pytest.mark.parametrize("maternity_status", ["pregnant", "breastfeeding"])
def test_welcome_names_no_goal_weight_for_keep_steady_member(maternity_status):
    profile = {"maternity_status": maternity_status}

    assert "kg" not in get_text("welcome", programme_day=0, profile=profile)


@pytest.mark.parametrize(("programme_day", "expected"), [(112, "programme_end"), (111, None)])
def test_programme_end_threshold(programme_day, expected):
    assert get_message_name("programme_end", programme_day=programme_day) == expected


@pytest.mark.parametrize(("days_ago", "expected"), [(9, "return_after_gap"), (8, None)])
def test_return_needs_seven_days_without_entry(days_ago, expected):
    readings = [build_reading(100, days=days_ago), build_reading(100, days=1)]

    assert get_message_name("return_after_gap", readings=readings) == expected


def test_steps_are_not_a_return():
    assert get_message_name("return_after_gap", step_counts=build_series({1: 5000})) is None


@pytest.mark.parametrize(("programme_day", "expected"), [(10, "lesson_waiting"), (9, None)])
def test_lesson_waiting_threshold(programme_day, expected):
    fields = {"programme_day": programme_day, "completed_lessons": {1: NOW - timedelta(days=8)}}

    assert get_message_name("lesson_waiting", **fields) == expected


def test_member_who_is_catching_up_gets_no_lesson_reminder():
    completed_lessons = {1: NOW - timedelta(days=2)}

    assert get_message_name("lesson_waiting", completed_lessons=completed_lessons) is None


@pytest.mark.parametrize(
    ("programme_day", "values_by_days_ago", "expected"),
    [(7, {5: 30, 2: 30}, "weekly_review"), (6, {5: 30, 2: 30}, None), (7, {2: 30}, None)],
)
def test_weekly_review_threshold(programme_day, values_by_days_ago, expected):
    fields = {"programme_day": programme_day, "activity_minutes": build_series(values_by_days_ago)}

    assert get_message_name("weekly_review", **fields) == expected


def test_weekly_review_counts_only_its_own_week():
    activity_minutes = build_series({8: 60, 4: 30, 1: 15})

    text = get_text(
        "weekly_review", programme_day=14, readings=WEEK_READINGS, activity_minutes=activity_minutes
    )

    assert text == (
        "You logged on 3 of 7 days last week. You were active for 45 minutes. "
        "You had 1 of 2 readings in range. "
        "Some weeks are busier than others, and every entry counts."
    )


@pytest.mark.parametrize("profile", [{"has_meter": False}, {"maternity_status": "pregnant"}])
def test_weekly_review_omits_readings_when_ranges_do_not_apply(profile):
    text = get_text("weekly_review", programme_day=14, readings=WEEK_READINGS, profile=profile)

    assert "reading" not in text


def test_weekly_review_gives_mean_when_most_readings_are_out_of_range():
    readings = [build_reading(190, days=3), build_reading(200, days=2)]

    assert "averaged 195 mg/dL" in get_text("weekly_review", programme_day=14, readings=readings)


def test_weekly_review_gives_no_mean_for_week_with_low():
    readings = [build_reading(60, days=3), build_reading(200, days=2)]

    assert "0 of 2 readings" in get_text("weekly_review", programme_day=14, readings=readings)


def test_weekly_review_counts_low_and_its_recheck_as_one_low():
    readings = [build_reading(61, days=3, minutes=15), build_reading(66, days=3)]
    readings.append(build_reading(150, days=2))

    assert "You had 1 low." in get_text("weekly_review", programme_day=14, readings=readings)


def test_weekly_review_gives_loss_since_start():
    weights_kg = build_series({5: 99.5, 1: 99})

    text = get_text("weekly_review", programme_day=14, weights_kg=weights_kg)

    assert "You weighed 99.0 kg, which is 1.0 kg less than at the start." in text


@pytest.mark.parametrize(
    "fields",
    [
        {"profile": {"maternity_status": "breastfeeding"}},
        {"readings": [build_reading(260, days=2)]},
    ],
)
def test_weekly_review_gives_weight_without_praise(fields):
    weights_kg = build_series({5: 99.5, 1: 99})

    text = get_text("weekly_review", programme_day=14, weights_kg=weights_kg, **fields)

    assert "You weighed 99.0 kg." in text


def test_weekly_review_omits_weight_in_pregnancy():
    fields = {
        "weights_kg": build_series({5: 99, 1: 99}),
        "profile": {"maternity_status": "pregnant"},
    }

    assert "kg" not in get_text("weekly_review", programme_day=14, **fields)
