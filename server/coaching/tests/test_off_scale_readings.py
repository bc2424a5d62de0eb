import pytest

from coaching.selectors import load_snapshots
from coaching.tests.factories import NOW, build_reading, get_message_name, get_text
from glucose.rules import OFF_SCALE_COMPARABLE_MGDL
from tests.support import create_record

LO = OFF_SCALE_COMPARABLE_MGDL["lo"]
HI = OFF_SCALE_COMPARABLE_MGDL["hi"]


def test_snapshot_orders_off_scale_reading_among_readings(member, time_machine):
    time_machine.move_to(NOW, tick=False)
    create_record(member, "glucose", valueMgdl=110, takenAt=NOW.replace(hour=5))
    create_record(member, "glucose", valueMgdl=95, takenAt=NOW.replace(hour=7))
    create_record(member, "offScaleReadings", display="lo", takenAt=NOW.replace(hour=6))

    (snapshot,) = load_snapshots([member], NOW)

    assert [reading.value_mgdl for reading in snapshot.readings] == [110, LO, 95]


def test_lo_is_severe_low_without_number():
    readings = [build_reading(LO, hours=20), build_reading(45, hours=19.75)]

    assert "On Thursday 12 March you logged LO." in get_text("severe_low", readings=readings)


def test_lo_counts_towards_repeated_lows():
    readings = [build_reading(LO, days=3), build_reading(65, days=1)]

    assert "2 lows in 7 days, down to LO." in get_text("repeated_lows", readings=readings)


def test_hi_counts_towards_repeated_very_highs():
    readings = [build_reading(260, days=3), build_reading(HI, days=1)]

    assert "up to HI." in get_text("repeated_very_highs", readings=readings)


def test_hi_adds_urgent_advice():
    readings = [build_reading(260, days=3), build_reading(HI, days=1)]

    assert "get medical advice straight away" in get_text("repeated_very_highs", readings=readings)


def test_persistent_highs_mean_omits_hi():
    readings = [build_reading(200, days=days) for days in range(9, 0, -1)] + [build_reading(HI)]

    assert "averaging 200 mg/dL" in get_text("persistent_highs", readings=readings)


def test_persistent_highs_needs_measured_value():
    readings = [build_reading(HI, days=days) for days in range(14, 6, -1)]

    assert get_message_name("persistent_highs", readings=readings) is None


@pytest.mark.parametrize("value_mgdl", [LO, HI])
def test_weekly_review_counts_off_scale_reading_and_gives_no_mean(value_mgdl):
    readings = [build_reading(value_mgdl, days=3), build_reading(200, days=2)]

    assert "0 of 2 readings" in get_text("weekly_review", programme_day=14, readings=readings)
