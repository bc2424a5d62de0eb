import pytest
from django.db import IntegrityError

from glucose.models import OffScaleReading
from tests.support import create_record, get_record_example


@pytest.fixture
def post_reading(member_client):
    def post(**fields):
        body = {**get_record_example("offScaleReadings"), **fields}
        return member_client.post("/off-scale-readings", body)

    return post


@pytest.mark.parametrize("display", ["lo", "hi"])
def test_display_is_stored_without_value(post_reading, display):
    reading = post_reading(display=display).json()

    assert (reading["display"], "valueMgdl" in reading) == (display, False)


@pytest.mark.parametrize(
    ("name", "value"),
    [("display", "LOW"), ("display", None), ("display", 19), ("takenAt", "2999-01-01T00:00:00Z")],
)
def test_invalid_field_is_named_and_nothing_is_saved(post_reading, name, value):
    response = post_reading(**{name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [name])
    assert not OffScaleReading.objects.exists()


def test_glucose_list_omits_off_scale_readings(post_reading, member_client):
    post_reading()

    assert member_client.get("/glucose").json()["results"] == []


def test_cursor_from_before_first_off_scale_reading_receives_it(member, member_client):
    create_record(member, "glucose")
    cursor = member_client.get("/sync").json()["cursor"]
    create_record(member, "offScaleReadings")

    records = member_client.get("/sync", {"cursor": cursor}).json()["records"]

    assert list(records) == ["offScaleReadings"]


def test_database_rejects_unknown_display(member):
    create_record(member, "offScaleReadings")

    with pytest.raises(IntegrityError):
        OffScaleReading.objects.update(display="xx")
