import pytest

from coaching.tests.factories import (
    build_medication,
    build_reading,
    build_series,
    get_message_name,
    get_text,
)

VERY_HIGHS = [build_reading(260, days=3), build_reading(270, days=1)]


@pytest.mark.parametrize(
    ("reading", "expected"),
    [
        (build_reading(53, days=7), "severe_low"),
        (build_reading(54, days=1), None),
        (build_reading(53, days=7, minutes=1), None),
    ],
)
def test_severe_low_threshold(reading, expected):
    assert get_message_name("severe_low", readings=[reading]) == expected


def test_severe_low_names_lowest_reading_of_episode_in_member_unit():
    readings = [build_reading(52, hours=20), build_reading(45, hours=19.75)]

    text = get_text("severe_low", readings=readings, profile={"glucose_unit": "mmol"})

    assert "On Thursday 12 March you logged 2.5 mmol/L." in text


@pytest.mark.parametrize(
    ("readings", "expected"),
    [
        ([build_reading(69, days=7), build_reading(69, days=1)], "repeated_lows"),
        ([build_reading(69, days=7), build_reading(70, days=1)], None),
        ([build_reading(69, days=7, minutes=1), build_reading(69, days=1)], None),
    ],
)
def test_repeated_lows_threshold(readings, expected):
    assert get_message_name("repeated_lows", readings=readings) == expected


def test_low_and_its_low_recheck_are_one_episode():
    readings = [build_reading(60, minutes=75), build_reading(65, minutes=60)]

    assert get_message_name("repeated_lows", readings=readings) is None


def test_low_after_recovery_is_second_episode():
    readings = [
        build_reading(60, minutes=75),
        build_reading(85, minutes=60),
        build_reading(65, minutes=30),
    ]

    assert get_message_name("repeated_lows", readings=readings) == "repeated_lows"


@pytest.mark.parametrize(
    ("drug_class", "expected_text"),
    [
        ("sulfonylurea", "a low can come back"),
        ("alpha_glucosidase_inhibitor", "glucose, not table sugar"),
        ("insulin", "glucagon"),
    ],
)
def test_severe_low_adds_caution_for_drug_class(drug_class, expected_text):
    medications = [build_medication(drug_class)]

    text = get_text("severe_low", readings=[build_reading(50, days=1)], medications=medications)

    assert expected_text in text


@pytest.mark.parametrize(
    ("readings", "expected"),
    [
        ([build_reading(251, days=7), build_reading(251, days=1)], "repeated_very_highs"),
        ([build_reading(251, days=7), build_reading(250, days=1)], None),
        ([build_reading(251, days=7, minutes=1), build_reading(251, days=1)], None),
        ([build_reading(280, minutes=61), build_reading(280)], "repeated_very_highs"),
        ([build_reading(280, minutes=60), build_reading(280)], None),
    ],
)
def test_repeated_very_highs_threshold(readings, expected):
    assert get_message_name("repeated_very_highs", readings=readings) == expected


@pytest.mark.parametrize(("value_mgdl", "expected"), [(300, True), (299, False)])
def test_very_highs_use_urgent_words_from_300(value_mgdl, expected):
    text = get_text("repeated_very_highs", readings=[*VERY_HIGHS, build_reading(value_mgdl)])

    assert ("straight away" in text) is expected


def test_very_highs_warn_of_danger_signs_at_any_reading_on_sglt2_inhibitor():
    medications = [build_medication("sglt2_inhibitor")]

    text = get_text("repeated_very_highs", readings=VERY_HIGHS, medications=medications)

    assert "an emergency at any reading" in text


@pytest.mark.parametrize(
    ("weight_kg", "readings", "expected"),
    [
        (99.0, VERY_HIGHS, "weight_loss_with_highs"),
        (99.1, VERY_HIGHS, None),
        (99.0, VERY_HIGHS[:1], None),
    ],
)
def test_weight_loss_with_highs_threshold(weight_kg, readings, expected):
    records = {"weights_kg": build_series({21: 100, 1: weight_kg}), "readings": readings}

    assert get_message_name("weight_loss_with_highs", **records) == expected


@pytest.mark.parametrize("rule_name", ["weight_change", "weight_milestone"])
def test_weight_loss_is_not_praised_beside_very_high_reading(rule_name):
    weights_kg = build_series({8: 97.5, 1: 96.8})
    readings = [build_reading(251, days=14)]

    assert get_message_name(rule_name, weights_kg=weights_kg) is not None
    assert get_message_name(rule_name, weights_kg=weights_kg, readings=readings) is None
