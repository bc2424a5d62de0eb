from datetime import date, timedelta

import pytest
from django.db import IntegrityError

from medications.models import ALL_WEEKDAYS, Medication
from tests.support import (
    build_operation,
    create_record,
    get_record_example,
    push_operations,
    read_contract,
)

PREVIOUS_SCHEDULE = {
    "doseAmount": 8.0,
    "doseUnit": "units",
    "times": ["21:00"],
    "weekdays": [1, 2, 3, 4, 5, 6, 7],
    "timeZone": "America/New_York",
    "startDate": "2026-01-01",
    "firstDayTimes": [],
    "stoppedAt": "2026-01-05T10:00:00.000Z",
}


def build_medication(**fields):
    return {**get_record_example("medications"), **fields}


@pytest.mark.parametrize("case", read_contract("medication_cases.json"), ids=str)
def test_amount_limits(member_client, case):
    fields = {name: case[name] for name in ["kind", "doseUnit", "doseAmount"]}

    response = member_client.post("/medications", build_medication(name="Example", **fields))

    assert response.status_code == (201 if case["isValid"] else 400)


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"name": "  "}, {"name": "Enter the name on the box or label."}),
        ({"times": ["08:00", "08:00"]}, {"times": "A time is there twice. Change or remove one."}),
        ({"weekdays": []}, {"weekdays": "Choose at least one day."}),
        ({"doseAmount": 101}, {"doseAmount": "Enter a number from 0.5 to 100 units."}),
        ({"doseUnit": "mg"}, {"doseAmount": "Enter insulin in units."}),
        ({"kind": "oral"}, {"kind": "This is an insulin. Choose which type of insulin it is."}),
        ({"timeZone": "Mars/Base"}, {"timeZone": "Enter a time zone such as Asia/Singapore."}),
    ],
)
def test_invalid_input_names_the_field_and_saves_nothing(member_client, fields, expected_error):
    response = member_client.post("/medications", build_medication(**fields))

    assert response.json()["fields"] == expected_error
    assert not Medication.objects.exists()


@pytest.mark.parametrize(
    "fields",
    [
        {"times": ["25:00"]},
        {"times": "08:00"},
        {"weekdays": [0]},
        {"doseAmount": "NaN"},
        {"previousSchedules": [{"doseAmount": 8}]},
        {"previousSchedules": [None]},
    ],
    ids=str,
)
def test_malformed_input_is_refused(member_client, fields):
    assert member_client.post("/medications", build_medication(**fields)).status_code == 400


def test_database_rejects_insulin_above_100_units(member):
    create_record(member, "medications")

    with pytest.raises(IntegrityError):
        Medication.objects.update(dose_amount=101)


def test_schedule_history_round_trips(member_client):
    data = build_medication(startDate="2026-01-10", previousSchedules=[PREVIOUS_SCHEDULE])
    push_operations(member_client, build_operation("medications", "glargine", data))

    (medication,) = member_client.get("/sync").json()["records"]["medications"]

    assert medication["previousSchedules"] == [PREVIOUS_SCHEDULE]


def test_edit_without_history_keeps_the_earlier_schedule(member, member_client):
    create_record(member, "medications", id="glargine", startDate="2026-01-01")

    medication = member_client.put("/medications/glargine", build_medication(doseAmount=12)).json()

    (previous,) = medication["previousSchedules"]
    assert (previous["startDate"], previous["doseAmount"]) == ("2026-01-01", 10)
    assert date.fromisoformat(medication["startDate"]) == member.get_local_date()


def test_edit_without_history_starts_tomorrow_after_a_marked_dose(member, member_client):
    today = member.get_local_date()
    create_record(member, "medications", id="glargine", startDate="2026-01-01")
    create_record(member, "doseLogs", scheduledAt=member.get_local_time(), scheduleTime="21:00")

    medication = member_client.put("/medications/glargine", build_medication(doseAmount=12)).json()

    assert date.fromisoformat(medication["startDate"]) == today + timedelta(days=1)


@pytest.mark.parametrize(
    "case", read_contract("schedule_edit_cases.json"), ids=lambda case: case["case"]
)
def test_edit_without_history_selects_first_day_times(member, member_client, time_machine, case):
    time_machine.move_to(f"2027-01-12T{case['editedAt']}:00-05:00", tick=False)
    daily_fields = {"timeZone": "America/New_York", "weekdays": ALL_WEEKDAYS}
    create_record(
        member,
        "medications",
        id="glargine",
        startDate="2027-01-01",
        timeZone="America/New_York",
        times=case["storedTimes"],
        weekdays=case.get("storedWeekdays", ALL_WEEKDAYS),
    )

    response = member_client.put(
        "/medications/glargine", build_medication(times=case["times"], **daily_fields)
    )

    assert response.json()["firstDayTimes"] == case["expectedFirstDayTimes"]


def test_rename_without_history_adds_no_schedule(member, member_client):
    create_record(member, "medications", id="glargine", startDate="2026-01-01")

    medication = member_client.put("/medications/glargine", build_medication(name="Lantus")).json()

    assert (medication["startDate"], medication["previousSchedules"]) == ("2026-01-01", [])


def test_deactivation_records_the_stop_time(member):
    assert create_record(member, "medications", active=False).stopped_at is not None


def test_stale_phone_cannot_revert_the_amount(member, member_client):
    original = create_record(member, "medications", id="glargine")
    member_client.put("/medications/glargine", build_medication(doseAmount=12))
    stale_edit = build_operation(
        "medications", "glargine", build_medication(name="Lantus"), baseVersions=[original.version]
    )

    (result,) = push_operations(member_client, stale_edit)["results"]

    assert result["error"]["code"] == "conflict"
    assert Medication.objects.get().dose_amount == 12
