import pytest

from coaching.tests.factories import (
    build_reading,
    build_series,
    get_message_name,
    get_text,
)

KEEP_STEADY_PROFILES = [
    {"maternity_status": "pregnant"},
    {"maternity_status": "breastfeeding"},
    {"height_cm": 220.0},
    {"coach_goal_weight_kg": 100.0},
]


def build_fasting_weeks(previous_mgdl, current_mgdl):
    return [
        *(build_reading(previous_mgdl, "fasting", days=days) for days in (13, 10, 7)),
        *(build_reading(current_mgdl, "fasting", days=days) for days in (6, 3, 0)),
    ]


@pytest.mark.parametrize(
    ("minute_count", "expected"), [(72 * 60, "glucose_gap"), (72 * 60 - 1, None)]
)
def test_glucose_gap_threshold(minute_count, expected):
    readings = [build_reading(110, minutes=minute_count)]

    assert get_message_name("glucose_gap", readings=readings) == expected


@pytest.mark.parametrize(("programme_day", "expected"), [(3, "first_reading"), (2, None)])
def test_glucose_gap_counts_from_enrolment_without_readings(programme_day, expected):
    assert get_message_name("glucose_gap", programme_day=programme_day) == expected


def test_member_without_meter_is_not_asked_for_reading():
    assert get_message_name("glucose_gap", programme_day=3, profile={"has_meter": False}) is None


@pytest.mark.parametrize(
    ("current_mgdl", "expected"),
    [(129, "fasting_up"), (128, None), (112, None), (111, "fasting_down")],
)
def test_fasting_trend_threshold(current_mgdl, expected):
    readings = build_fasting_weeks(120, current_mgdl)

    assert get_message_name("fasting_trend", readings=readings) == expected


def test_fasting_trend_needs_three_days_in_each_week():
    assert get_message_name("fasting_trend", readings=build_fasting_weeks(150, 110)[1:]) is None


def test_fasting_trend_skips_member_without_meter():
    fields = {"readings": build_fasting_weeks(150, 110), "profile": {"has_meter": False}}

    assert get_message_name("fasting_trend", **fields) is None


def test_fasting_fall_with_low_is_not_praised():
    assert get_message_name("fasting_trend", readings=build_fasting_weeks(120, 69)) is None


@pytest.mark.parametrize(
    ("condition", "current_mgdl", "expected"),
    [
        ("insulin_start", 89, "fasting_near_low"),
        ("insulin_start", 90, "fasting_down"),
        ("prediabetes", 89, "fasting_down"),
    ],
)
def test_fasting_fall_near_low_is_referred_on_insulin(condition, current_mgdl, expected):
    fields = {
        "readings": build_fasting_weeks(120, current_mgdl),
        "profile": {"condition": condition},
    }

    assert get_message_name("fasting_trend", **fields) == expected


@pytest.mark.parametrize(
    ("weight_kg", "expected"),
    [
        (96.5, "weight_rapid_loss"),
        (96.6, "weight_down"),
        (97.7, "weight_down"),
        (97.8, None),
        (98.4, None),
        (98.5, "weight_up"),
    ],
)
def test_weight_change_threshold(weight_kg, expected):
    weights_kg = build_series({7: 98, 0: weight_kg})

    assert get_message_name("weight_change", weights_kg=weights_kg) == expected


def test_weight_change_compares_weekly_means_in_member_unit():
    weights_kg = build_series({12: 99, 8: 97, 5: 96.5, 1: 97.5})

    text = get_text("weight_change", weights_kg=weights_kg, profile={"weight_unit": "lb"})

    assert "averaged 213.8 lb this week, down 2.2 lb" in text


def test_further_loss_is_not_encouraged_at_goal():
    text = get_text("weight_change", weights_kg=build_series({7: 92.5, 0: 92}))

    assert "Keeping steady is enough" in text


@pytest.mark.parametrize("profile", KEEP_STEADY_PROFILES)
@pytest.mark.parametrize("rule_name", ["weight_change", "weight_milestone"])
def test_keep_steady_member_is_not_praised_for_loss(rule_name, profile):
    weights_kg = build_series({7: 95.5, 0: 94.9})

    assert get_message_name(rule_name, weights_kg=weights_kg, profile=profile) is None


@pytest.mark.parametrize(("weight_kg", "expected"), [(97, "weight_unplanned_loss"), (97.1, None)])
def test_keep_steady_loss_threshold(weight_kg, expected):
    fields = {"weights_kg": build_series({7: 98, 0: weight_kg}), "profile": {"height_cm": 220.0}}

    assert get_message_name("weight_change", **fields) == expected


@pytest.mark.parametrize(
    ("weight_kg", "expected"),
    [
        (99.1, None),
        (99.0, "weight_milestone_1"),
        (97.1, "weight_milestone_1"),
        (97.0, "weight_milestone_3"),
        (95.1, "weight_milestone_3"),
        (95.0, "weight_milestone_5"),
        (93.1, "weight_milestone_5"),
        (93.0, "weight_goal"),
    ],
)
def test_weight_milestone_threshold(weight_kg, expected):
    weights_kg = build_series({0: weight_kg})

    assert get_message_name("weight_milestone", weights_kg=weights_kg) == expected


def test_coach_goal_drives_goal_milestone():
    fields = {"weights_kg": build_series({0: 96}), "profile": {"coach_goal_weight_kg": 96.0}}

    assert get_message_name("weight_milestone", **fields) == "weight_goal"


@pytest.mark.parametrize(
    ("high_day_count", "in_range_count", "expected"),
    [(8, 0, "persistent_highs"), (7, 0, None), (9, 3, "persistent_highs"), (8, 3, None)],
)
def test_persistent_highs_threshold(high_day_count, in_range_count, expected):
    readings = [build_reading(131, "fasting", days=days) for days in range(high_day_count, 0, -1)]
    readings += [build_reading(180)] * in_range_count

    assert get_message_name("persistent_highs", readings=readings) == expected


def test_persistent_highs_mention_a_low():
    readings = [build_reading(61, days=12)]
    readings += [build_reading(200, days=days) for days in range(9, 0, -1)]

    assert "You also had 1 low" in get_text("persistent_highs", readings=readings)


@pytest.mark.parametrize(
    ("weight_kg", "expected"), [(96.5, "weight_down"), (95, "weight_rapid_loss")]
)
def test_rapid_loss_is_a_rate_over_the_days_between_weigh_ins(weight_kg, expected):
    weights_kg = build_series({13: 98, 0: weight_kg})

    assert get_message_name("weight_change", weights_kg=weights_kg) == expected


def test_weight_change_in_pounds_is_not_rounded_in_kilograms_first():
    weights_kg = build_series({7: 98, 0: 97.55})

    assert "down 1.0 lb" in get_text(
        "weight_change", weights_kg=weights_kg, profile={"weight_unit": "lb"}
    )
