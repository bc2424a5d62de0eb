"""Every chat endpoint, as each kind of user. test_sockets.py does the same for socket events."""

import pytest

from billing.services.coaches import assign_coach
from billing.services.subscriptions import end_premium
from chat.tests.factories import post_upload


def build_matrix(success_status):
    return pytest.mark.parametrize(
        ("role", "expected_status"),
        [
            ("anonymous", 401),
            ("owner", success_status),
            ("other_member", 404),
            ("assigned_coach", success_status),
            ("other_coach", 404),
        ],
    )


@pytest.fixture
def photo_url(member_client):
    url = post_upload(member_client).json()["url"]
    member_client.post("/messages", {"imageUrl": url})
    return url


@build_matrix(200)
def test_list_thread_messages(clients_by_role, member, role, expected_status):
    response = clients_by_role[role].get(f"/threads/{member.id}/messages")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("anonymous", 401), ("owner", 200), ("assigned_coach", 404), ("other_coach", 404)],
)
def test_list_own_messages(clients_by_role, role, expected_status):
    assert clients_by_role[role].get("/messages").status_code == expected_status


def test_list_own_messages_omits_other_threads(clients_by_role, users_by_role):
    results = clients_by_role["other_member"].get("/messages").json()["results"]

    assert {message["threadId"] for message in results} == {str(users_by_role["other_member"].id)}


@build_matrix(201)
def test_send_message(clients_by_role, member, role, expected_status):
    response = clients_by_role[role].post("/messages", {"threadId": member.id, "text": "Hello"})

    assert response.status_code == expected_status


@build_matrix(201)
def test_create_upload(clients_by_role, member, role, expected_status):
    assert post_upload(clients_by_role[role], threadId=member.id).status_code == expected_status


@build_matrix(200)
@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_get_upload(clients_by_role, photo_url, role, expected_status, size):
    assert clients_by_role[role].get(photo_url, {"size": size}).status_code == expected_status


def test_coach_cannot_read_an_unsent_photo(member_client, coach_client):
    url = post_upload(member_client).json()["url"]

    assert coach_client.get(url).status_code == 404


def test_reassignment_moves_photo_access(clients_by_role, users_by_role, member, photo_url):
    assign_coach(member=member, coach=users_by_role["other_coach"])

    assert clients_by_role["assigned_coach"].get(photo_url).status_code == 404
    assert clients_by_role["other_coach"].get(photo_url).status_code == 200


def test_lapse_ends_the_coach_access(member, coach_client, photo_url):
    end_premium(member=member)

    assert coach_client.get(f"/threads/{member.id}/messages").status_code == 404
    assert coach_client.get(photo_url).status_code == 404


def test_lapse_keeps_the_thread_readable(member, member_client, photo_url):
    end_premium(member=member)

    page = member_client.get("/messages").json()
    assert page["results"][-1]["imageUrl"] == photo_url
    assert (page["thread"]["canSend"], page["thread"]["hasLapsed"]) == (False, True)


def test_free_member_cannot_send(other_member_client):
    response = other_member_client.post("/messages", {"text": "Hello"})

    assert (response.status_code, response.json()["code"]) == (403, "not_premium")


def test_free_member_cannot_upload(other_member_client):
    assert post_upload(other_member_client).json()["code"] == "not_premium"
