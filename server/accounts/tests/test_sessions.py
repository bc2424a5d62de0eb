from datetime import timedelta

import pytest

from accounts import tasks
from accounts.models import DeviceSession
from accounts.services.sessions import authenticate_token, hash_token, load_sessions
from tests.support import create_client


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-01-12T08:00:00Z", tick=False)


def test_token_is_stored_as_digest(member_client):
    assert member_client.token not in DeviceSession.objects.values_list().get()


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Bearer a b", "Token a"])
def test_invalid_authorization_is_not_authenticated(anonymous_client, header):
    response = anonymous_client.get("/me", HTTP_AUTHORIZATION=header)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_sign_out_ends_session(member_client):
    member_client.post("/auth/sign-out")

    assert member_client.get("/me").status_code == 401


def test_sign_out_keeps_other_device_signed_in(member, member_client):
    other_device = create_client(member)

    member_client.post("/auth/sign-out")

    assert other_device.get("/me").status_code == 200


@pytest.mark.parametrize(("idle_day_count", "expected_status"), [(179, 200), (180, 401)])
def test_idle_session_expires(member_client, time_machine, idle_day_count, expected_status):
    time_machine.shift(timedelta(days=idle_day_count))

    assert member_client.get("/me").status_code == expected_status


def test_use_extends_session(member_client, time_machine):
    time_machine.shift(timedelta(days=100))
    member_client.get("/me")
    time_machine.shift(timedelta(days=100))

    assert member_client.get("/me").status_code == 200


def test_task_deletes_expired_sessions_only(member_client, other_member, time_machine):
    time_machine.shift(timedelta(days=180))
    create_client(other_member)

    tasks.delete_expired_sessions()

    assert DeviceSession.objects.get().user == other_member


def test_device_list_marks_current_device(member, member_client, other_member_client, time_machine):
    time_machine.shift(60)
    create_client(member)

    devices = member_client.get("/me/devices").json()["results"]

    assert [device["isCurrent"] for device in devices] == [False, True]


def test_deleting_device_ends_its_session(member, member_client):
    other_device = create_client(member)

    member_client.delete(f"/me/devices/{authenticate_token(other_device.token).id}")

    assert other_device.get("/me").status_code == 401


def test_other_member_cannot_delete_device(member_client, other_member_client):
    session = authenticate_token(member_client.token)

    assert other_member_client.delete(f"/me/devices/{session.id}").status_code == 404


def test_batch_gives_each_token_its_own_user(
    member_client, other_member_client, member, other_member
):
    tokens = [other_member_client.token, "unknown", member_client.token]

    sessions = load_sessions([hash_token(token) for token in tokens])

    assert [session and session.user for session in sessions] == [other_member, None, member]


def test_requests_with_one_token_do_not_share_a_user_instance(member_client):
    first_session, second_session = load_sessions([hash_token(member_client.token)] * 2)

    assert first_session.user is not second_session.user
