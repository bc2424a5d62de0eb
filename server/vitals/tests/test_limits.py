import pytest
from django.db import IntegrityError

from tests.support import create_record, get_record_example, read_contract
from vitals.models import Activity, VitalReading

CASES = read_contract("vital_limit_cases.json")


@pytest.mark.parametrize("case", CASES["vitals"], ids=str)
def test_saves_only_valid_vitals(member_client, case):
    response = member_client.post("/vitals", {**get_record_example("vitals"), **case})

    assert response.status_code == (201 if case["isValid"] else 400)
    assert VitalReading.objects.exists() == case["isValid"]


@pytest.mark.parametrize("case", CASES["activityMinutes"], ids=str)
def test_saves_only_valid_activity_minutes(member_client, case):
    response = member_client.post("/activities", {**get_record_example("activities"), **case})

    assert response.status_code == (201 if case["isValid"] else 400)
    assert Activity.objects.exists() == case["isValid"]


def test_error_names_the_range(member_client):
    response = member_client.post("/vitals", {**get_record_example("vitals"), "value1": 301})

    assert response.json()["fields"] == {"value1": "Enter a number from 30 to 300 kg."}


@pytest.mark.parametrize(
    "fields",
    [{"value1": "NaN"}, {"value2": 80}, {"type": "pulse"}, {"recordedAt": "2999-01-01T00:00:00Z"}],
    ids=str,
)
def test_rejects_malformed_weight(member_client, fields):
    response = member_client.post("/vitals", {**get_record_example("vitals"), **fields})

    assert response.status_code == 400


@pytest.mark.parametrize(
    "columns",
    [
        {"value1": 301},
        {"value2": 80},
        {"type": "hba1c", "value1": 20.1},
        {"type": "bp", "value1": 90, "value2": 90},
        {"type": "bp", "value1": 120, "value2": None},
        {"type": "steps", "value1": -1},
    ],
    ids=str,
)
def test_database_rejects_invalid_vital(member, columns):
    create_record(member, "vitals")

    with pytest.raises(IntegrityError):
        VitalReading.objects.update(**columns)
