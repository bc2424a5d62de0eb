"""Socket events against two real server processes."""

from datetime import timedelta

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from accounts.services.deletion import request_account_deletion
from billing.models import Subscription
from billing.services.coaches import assign_coach, deactivate_coach
from billing.services.subscriptions import end_premium
from billing.tests.factories import create_active_coach
from chat.events import emit_profile_changed
from chat.models import Message
from chat.services.automatic import post_automatic_messages, post_target_change
from chat.tests.factories import build_automatic_message
from chat.tests.sockets import RecordingSocket
from common.clock import get_current_time
from dev.billing import build_fake_receipt
from tests.support import create_client

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def member_socket(connect_socket, member):
    return connect_socket(member).join_thread(member)


@pytest.fixture
def coach_socket(connect_socket, member, coach):
    return connect_socket(coach).join_thread(member)


def get_error_code(acknowledgement):
    return acknowledgement.get("error", {}).get("code")


def wait_for_published_events(socket, user):
    """Return once socket has everything published before now, since Redis keeps the order."""
    expected_count = len(socket.events["profile:changed"]) + 1
    emit_profile_changed(member_id=user.id)
    socket.wait_for_event("profile:changed", expected_count)


@pytest.mark.parametrize("auth", [None, {"token": "unknown"}, {"token": ["a"]}, "token"])
def test_refuses_anonymous_socket(api_processes, auth):
    socket = RecordingSocket(api_processes[0].url, auth)

    with pytest.raises(SocketConnectionError):
        socket.open_connection()

    assert socket.events["connect_error"][0]["data"]["code"] == "not_authenticated"


@pytest.mark.parametrize(
    ("role", "expected_code"),
    [
        ("owner", None),
        ("other_member", "not_found"),
        ("assigned_coach", None),
        ("other_coach", "not_found"),
    ],
)
def test_event_access(connect_socket, users_by_role, member, role, expected_code):
    socket = connect_socket(users_by_role[role])
    payload = {"threadId": str(member.id), "text": "Hello"}
    events = ["join", "message:send", "message:read"]

    codes = {event: get_error_code(socket.send_event(event, payload)) for event in events}

    assert codes == dict.fromkeys(events, expected_code)


@pytest.mark.parametrize("role", ["other_member", "other_coach"])
def test_outsider_receives_no_event(connect_socket, users_by_role, member, member_socket, role):
    socket = connect_socket(users_by_role[role])
    socket.send_event("join", {"threadId": str(member.id)})

    member_socket.send_event("message:send", {"text": "Private"})
    member_socket.send_event("message:read")
    wait_for_published_events(socket, users_by_role[role])

    assert {event for event, payloads in socket.events.items() if payloads} <= {
        "error",
        "profile:changed",
    }


def test_message_reaches_both_sides(member_socket, coach_socket):
    message = member_socket.send_event("message:send", {"text": "Hello"})["message"]

    assert coach_socket.wait_for_event("message:new") == [message]
    assert member_socket.wait_for_event("message:new") == [message]


def test_coach_sends_to_the_joined_thread(member_socket, coach_socket):
    coach_socket.send_event("message:send", {"text": "Hello"})

    assert member_socket.wait_for_event("message:new")[0]["senderKind"] == "coach"


def test_burst_is_stored_in_order(member_socket):
    texts = [str(index) for index in range(20)]

    for text in texts:
        member_socket.client.emit("message:send", {"text": text})
    member_socket.wait_for_event("message:new", len(texts))

    messages = Message.objects.filter(sender_kind="member").order_by("sequence")
    assert [message.text for message in messages] == texts


def test_read_mark_reaches_the_sender(member_socket, coach_socket):
    sequence = member_socket.send_event("message:send", {"text": "Hello"})["message"]["sequence"]

    coach_socket.send_event("message:read", {"sequence": sequence})

    assert member_socket.wait_for_event("message:read")[0]["coachReadSequence"] == sequence


def test_message_refreshes_the_coach_list(connect_socket, member, coach, member_socket):
    list_socket = connect_socket(coach)

    member_socket.send_event("message:send", {"text": "Hello"})

    assert list_socket.wait_for_event("members:changed") == [{"memberId": str(member.id)}]


def test_automatic_message_reaches_a_free_member(connect_socket, other_member):
    socket = connect_socket(other_member).join_thread(other_member)

    post_automatic_messages([build_automatic_message(other_member)])

    assert socket.wait_for_event("message:new")[0]["title"] == "Your week"


def test_target_change_refreshes_the_profile(member, member_socket):
    post_target_change(member=member, text="Your step goal is now 8,000.")

    assert member_socket.wait_for_event("profile:changed") == [{}]


def test_free_member_gets_the_not_premium_event(connect_socket, other_member):
    socket = connect_socket(other_member)

    socket.client.emit("message:send", {"text": "Hello"})

    assert socket.wait_for_event("error")[0]["code"] == "not_premium"


INVALID_EVENTS = [
    ("message:send", None, "empty_message"),
    ("message:send", {"text": "  "}, "empty_message"),
    ("message:send", {"text": "a" * 2001}, "message_too_long"),
    ("message:send", {"imageUrl": "https://example.com/a.jpg"}, "invalid_image_url"),
    ("message:send", {"text": ["Hello"]}, "invalid"),
    ("message:send", {"text": "a\x00"}, "invalid"),
    ("message:send", {"text": "\ud83d"}, "invalid"),
    ("message:send", {"text": b"Hello"}, "invalid"),
    ("message:send", {"text": "Hello", "clientId": "a" * 65}, "invalid"),
    ("message:send", "Hello", "invalid"),
    ("message:send", ("Hello", "again"), "invalid"),
    ("message:read", {"sequence": -1}, "invalid"),
    ("join", {"threadId": "mine"}, "invalid"),
    ("join", [], "invalid"),
    ("message:edit", {}, "unknown_event"),
]


def test_bad_events_get_coded_errors_and_the_socket_stays_up(member_socket):
    codes = [
        get_error_code(member_socket.send_event(event, payload))
        for event, payload, _ in INVALID_EVENTS
    ]

    assert codes == [expected_code for _, _, expected_code in INVALID_EVENTS]
    assert get_error_code(member_socket.send_event("message:send", {"text": "Hello"})) is None


def test_period_end_makes_open_sockets_read_only(member_socket, coach_socket):
    Subscription.objects.update(current_period_end=get_current_time())

    assert get_error_code(member_socket.send_event("message:send", {"text": "Hi"})) == "not_premium"
    assert get_error_code(coach_socket.send_event("message:send", {"text": "Hi"})) == "not_found"


def test_period_end_stops_delivery_to_the_coach(member, coach, coach_socket):
    Subscription.objects.update(current_period_end=get_current_time())

    post_automatic_messages([build_automatic_message(member)])
    wait_for_published_events(coach_socket, coach)

    assert coach_socket.events["message:new"] == []


def test_lapse_notifies_both_sides(member, member_socket, coach_socket):
    end_premium(member=member)

    expected_payloads = [{"threadId": str(member.id)}]
    assert member_socket.wait_for_event("thread:changed") == expected_payloads
    assert coach_socket.wait_for_event("thread:changed") == expected_payloads


def test_reassignment_cuts_off_the_previous_coach(member, coach, member_socket, coach_socket):
    assign_coach(member=member, coach=create_active_coach("Sam Okafor"))

    member_socket.send_event("message:send", {"text": "Private"})
    wait_for_published_events(coach_socket, coach)

    assert coach_socket.events["message:new"] == []
    reply = {"threadId": str(member.id), "text": "Hello"}
    assert get_error_code(coach_socket.send_event("message:send", reply)) == "not_found"


def test_sign_out_closes_only_that_socket(api_processes, connect_socket, member, member_socket):
    other_phone_socket = connect_socket(member)

    api_processes[1].send_request("POST", "/auth/sign-out", member_socket.auth["token"])

    assert member_socket.wait_for_event("disconnect")
    assert get_error_code(other_phone_socket.send_event("message:send", {"text": "Hello"})) is None


def test_account_deletion_closes_the_socket(member, member_socket):
    request_account_deletion(user=member)

    assert member_socket.wait_for_event("disconnect")


def test_deactivation_closes_the_coach_socket(coach, coach_socket):
    deactivate_coach(coach=coach)

    assert coach_socket.wait_for_event("disconnect")


def test_production_refuses_a_fake_receipt(api_processes, other_member):
    receipt = build_fake_receipt("purchase-1", get_current_time() + timedelta(days=30))

    response = api_processes[0].send_request(
        "POST", "/subscription", create_client(other_member).token, json={"receipt": receipt}
    )

    assert response.json()["code"] == "invalid_receipt"
