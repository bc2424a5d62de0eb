from uuid import uuid4

import pytest

from billing.services.coaches import assign_coach, deactivate_coach
from billing.tests.factories import PREMIUM_DURATION
from coach_console import urls
from common.clock import get_current_time
from sync.registry import get_record_type
from sync.selectors import select_records, serialize_records
from tests.support import JSONClient, build_operation, create_client, create_member, create_record

TEXT_ID = uuid4()
# (method, path, body, status for a coach with access)
MEMBER_ENDPOINTS = [
    ("get", "/members/{id}", None, 200),
    ("get", "/members/{id}/records", None, 200),
    ("get", "/members/{id}/changes", None, 200),
    ("patch", "/members/{id}/targets", {"stepGoal": 8000}, 200),
    ("put", "/members/{id}/resolution", {"sequence": 1}, 200),
    ("get", "/members/{id}/notes", None, 200),
    ("put", f"/members/{{id}}/notes/{TEXT_ID}", {"text": "Note"}, 200),
    ("delete", f"/members/{{id}}/notes/{TEXT_ID}", None, 204),
]
COACH_ENDPOINTS = [
    ("get", "/members", None, 200),
    ("get", "/saved-replies", None, 200),
    ("put", f"/saved-replies/{TEXT_ID}", {"text": "Reply"}, 200),
    ("delete", f"/saved-replies/{TEXT_ID}", None, 204),
]
ENDPOINTS = MEMBER_ENDPOINTS + COACH_ENDPOINTS


def request_status(client, endpoint, member):
    method, path, body, _ = endpoint
    return getattr(client, method)(path.format(id=member.id), body).status_code


def test_matrix_lists_every_api_path():
    api_patterns = [pattern for pattern in urls.urlpatterns if str(pattern.pattern) != "admin/"]

    assert len({path for _, path, _, _ in ENDPOINTS}) == len(api_patterns)


@pytest.mark.parametrize("endpoint", ENDPOINTS)
def test_anonymous_is_refused(endpoint, member):
    assert request_status(JSONClient(), endpoint, member) == 401


@pytest.mark.parametrize("endpoint", ENDPOINTS)
def test_owner_is_refused(endpoint, member, member_client):
    assert request_status(member_client, endpoint, member) == 403


@pytest.mark.parametrize("endpoint", ENDPOINTS)
def test_other_member_is_refused(endpoint, member):
    assert request_status(create_client(create_member()), endpoint, member) == 403


@pytest.mark.parametrize("endpoint", ENDPOINTS)
def test_assigned_coach_is_allowed(endpoint, member, coach_client):
    assert request_status(coach_client, endpoint, member) == endpoint[-1]


@pytest.mark.parametrize("endpoint", MEMBER_ENDPOINTS)
def test_other_coach_is_refused(endpoint, member, other_coach):
    assert request_status(create_client(other_coach), endpoint, member) == 404


def test_other_coach_lists_no_members(other_coach):
    assert create_client(other_coach).get("/members").json()["results"] == []


@pytest.mark.parametrize("endpoint", MEMBER_ENDPOINTS)
def test_reassignment_ends_access(endpoint, member, coach_client, other_coach):
    assign_coach(member=member, coach=other_coach)

    assert request_status(coach_client, endpoint, member) == 404


@pytest.mark.parametrize("endpoint", MEMBER_ENDPOINTS)
def test_lapse_ends_access(endpoint, member, coach_client, time_machine):
    time_machine.move_to(get_current_time() + PREMIUM_DURATION * 1.1)

    assert request_status(coach_client, endpoint, member) == 404


def test_deactivated_coach_who_signs_in_again_has_no_access(member, coach):
    deactivate_coach(coach=coach)

    assert create_client(coach).get(f"/members/{member.id}").status_code == 404


@pytest.mark.parametrize("path", ["records", "changes"])
def test_coach_reads_only_that_members_records(path, member, coach_client):
    create_record(member, "glucose", valueMgdl=111)
    create_record(create_member(), "glucose", valueMgdl=222)

    records = coach_client.get(f"/members/{member.id}/{path}").json()["records"]

    assert [reading["valueMgdl"] for reading in records["glucose"]] == [111]


def test_replies_forbid_http_caching(member, coach_client):
    assert "no-store" in coach_client.get(f"/members/{member.id}/records")["Cache-Control"]


@pytest.mark.parametrize("collection", ["medications", "doseLogs"])
def test_coach_cannot_change_a_dose(collection, member, coach_client):
    record_type = get_record_type(collection)
    records = select_records(member=member, record_type=record_type)
    record_id = create_record(member, collection).id
    expected = serialize_records(record_type, records)
    data = record_type.serialize_record(records.get())
    record_path = f"/{record_type.path}/{record_id}"
    operations = [build_operation(collection, record_id)]

    responses = [
        coach_client.put(record_path, data),
        coach_client.delete(record_path),
        coach_client.post("/sync", {"operations": operations}),
        coach_client.post(f"/members/{member.id}/changes", {"operations": operations}),
        coach_client.put(f"/members/{member.id}/records", {"records": {collection: [data]}}),
        coach_client.patch(f"/members/{member.id}/targets", {collection: [data]}),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403, 405, 405, 400]
    assert serialize_records(record_type, records) == expected
