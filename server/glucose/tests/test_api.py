import pytest
from django.db import IntegrityError

from glucose.models import GlucoseReading
from tests.support import create_record, get_record_example, read_contract

LIMITS = read_contract("input_limits.json")["glucose"]


@pytest.fixture
def post_reading(member_client):
    def post(**fields):
        return member_client.post("/glucose", {**get_record_example("glucose"), **fields})

    return post


def test_server_computes_feedback(post_reading):
    assert post_reading(valueMgdl=65, feedback="in_range").json()["feedback"] == "low"


def test_edit_recomputes_feedback(post_reading, member_client):
    reading = post_reading(valueMgdl=150, context="fasting").json()

    response = member_client.put(f"/glucose/{reading['id']}", {**reading, "context": "after_meal"})

    assert response.json()["feedback"] == "in_range"


@pytest.mark.parametrize(
    ("bound", "offset", "expected_status"),
    [("min", -1, 400), ("min", 0, 201), ("max", 0, 201), ("max", 1, 400)],
)
def test_value_limits_match_contract(post_reading, bound, offset, expected_status):
    response = post_reading(valueMgdl=LIMITS["valueMgdl"][bound] + offset)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("valueMgdl", 700),
        ("valueMgdl", "12abc"),
        ("valueMgdl", "NaN"),
        ("valueMgdl", 110.5),
        ("valueMgdl", None),
        ("valueMgdl", True),
        ("context", "lunch"),
        ("takenAt", "yesterday"),
        ("takenAt", "0001-01-01T00:00:00+14:00"),
        ("takenAt", "2999-01-01T00:00:00Z"),
        ("takenAt", 1768203000),
        ("note", "x" * (LIMITS["noteLength"]["max"] + 1)),
        ("note", "a\x00b"),
        ("lowCause", "other"),
        ("localDate", "2026-03-01"),
        ("utcOffsetMinutes", 900),
        ("id", "a/b"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_saved(post_reading, name, value):
    response = post_reading(**{name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [name])
    assert not GlucoseReading.objects.exists()


@pytest.mark.parametrize(
    ("taken_at", "expected_status"), [("2026-01-13T08:00:00Z", 201), ("2026-01-13T08:00:01Z", 400)]
)
def test_time_can_be_a_day_ahead_of_server(post_reading, time_machine, taken_at, expected_status):
    time_machine.move_to("2026-01-12T08:00:00Z", tick=False)

    assert post_reading(takenAt=taken_at).status_code == expected_status


def test_note_is_returned_as_typed(post_reading):
    note = 'Rice, "half" a plate\n<b>dizzy</b> 🙂'

    assert post_reading(note=note).json()["note"] == note


def test_database_rejects_value_out_of_range(member):
    create_record(member, "glucose")

    with pytest.raises(IntegrityError):
        GlucoseReading.objects.update(value_mgdl=601)
