import pytest

from medications.models import DoseLog
from tests.support import build_operation, create_record, get_record_example, push_operations

DOSE_ID = "glargine:2026-01-12:21:00"
BASIC_FIELDS = {
    "medicationId": "glargine",
    "scheduledAt": "2026-01-12T21:00:00Z",
    "status": "taken",
}


def build_marking(record_id=DOSE_ID, **fields):
    data = {**get_record_example("doseLogs"), "scheduleTime": "21:00", "localDate": "2026-01-12"}
    return build_operation("doseLogs", record_id, {**data, **fields}, baseVersions=[])


def test_dose_marked_on_two_offline_phones_is_one_record(member_client):
    push_operations(member_client, build_marking())

    reply = push_operations(member_client, build_marking(takenAt="2026-01-12T21:09:00Z"))

    assert reply["results"] == [{"status": "applied"}]
    assert DoseLog.objects.count() == 1


@pytest.mark.parametrize("fields", [{"status": "skipped", "amount": None}, {"amount": 12}], ids=str)
def test_different_outcome_from_a_second_phone_is_a_conflict(member_client, fields):
    push_operations(member_client, build_marking())

    (result,) = push_operations(member_client, build_marking(**fields))["results"]

    assert result["error"]["code"] == "conflict"
    assert DoseLog.objects.values_list("status", "amount").get() == ("taken", 10)


def test_retry_after_a_lost_reply_totals_five_units(member_client):
    operation = build_marking("unscheduled-dose", scheduleTime=None, amount=5)
    push_operations(member_client, operation)
    push_operations(member_client, operation)

    dose_logs = member_client.get("/sync").json()["records"]["doseLogs"]

    assert [dose_log["amount"] for dose_log in dose_logs] == [5]


def test_scheduled_dose_requires_its_natural_id(member_client):
    (result,) = push_operations(member_client, build_marking("another-id"))["results"]

    assert DOSE_ID in result["error"]["message"]


@pytest.mark.parametrize("amount", [0.4, 100.5])
def test_insulin_limit_comes_from_the_stored_medication(member, member_client, amount):
    create_record(member, "medications", id="glargine")

    response = member_client.post("/dose-logs", {**BASIC_FIELDS, "amount": amount})

    assert response.json()["fields"] == {"amount": "Enter a number from 0.5 to 100 units."}
    assert not DoseLog.objects.exists()


def test_basic_fields_are_matched_to_the_schedule(member, member_client):
    create_record(member, "medications", id="glargine", timeZone="UTC")

    dose_log = member_client.post("/dose-logs", BASIC_FIELDS).json()

    assert (dose_log["medicationName"], dose_log["scheduleTime"]) == ("Insulin glargine", "21:00")


def test_basic_fields_cannot_name_another_members_medication(other_member, member_client):
    create_record(other_member, "medications", id="glargine")

    assert member_client.post("/dose-logs", BASIC_FIELDS).status_code == 400


def test_deleting_the_medication_keeps_its_logs(member, member_client):
    create_record(member, "medications", id="glargine")
    create_record(member, "doseLogs")

    member_client.delete("/medications/glargine")

    assert DoseLog.objects.get().amount == 10
