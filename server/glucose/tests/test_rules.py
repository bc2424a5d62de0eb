from datetime import UTC, datetime, timedelta

import pytest

from glucose.rules import OFF_SCALE_COMPARABLE_MGDL, classify_glucose, list_low_episode_starts
from tests.support import read_contract

CASES = read_contract("glucose_cases.json")


def build_instant(minute):
    return datetime(2027, 1, 12, tzinfo=UTC) + timedelta(minutes=minute)


def get_comparable_mgdl(item):
    return OFF_SCALE_COMPARABLE_MGDL[item["display"]] if "display" in item else item["valueMgdl"]


@pytest.mark.parametrize("case", CASES["feedback"], ids="{0[valueMgdl]} {0[context]}".format)
def test_classifies_reading(case):
    assert classify_glucose(case["valueMgdl"], case["context"]) == case["feedback"]


@pytest.mark.parametrize("case", CASES["lowEpisodes"], ids=lambda case: case["name"])
def test_groups_lows_into_episodes(case):
    readings = [
        (build_instant(item["minute"]), get_comparable_mgdl(item)) for item in case["readings"]
    ]

    expected_starts = [build_instant(minute) for minute in case["episodeStartMinutes"]]
    assert list_low_episode_starts(readings) == expected_starts
