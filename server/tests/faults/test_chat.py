from functools import partial
from uuid import uuid4

import pytest

from billing.tests.factories import create_active_coach, create_premium_member
from chat.models import Message
from tests.faults.clients import open_socket, send_message, write_during_fault
from tests.faults.stack import FAULTS
from tests.processes import wait_until
from tests.support import create_client


@pytest.fixture
def member(db):
    return create_premium_member(create_active_coach())


@pytest.mark.parametrize("fault", FAULTS)
def test_each_acknowledged_message_is_stored_once(stack, member, member_client, fault):
    acknowledged_ids = write_during_fault(
        partial(send_message, stack.sockets, member_client.token), partial(FAULTS[fault], stack)
    )

    texts = Message.objects.filter(sender=member).values_list("text", flat=True)
    assert sorted(texts) == sorted(acknowledged_ids)


def test_reply_sent_while_redis_is_down_is_fetched_by_sequence(stack, member, member_client):
    coach_token = create_client(member.coach).token
    path = f"/threads/{member.id}/messages?since={member.thread.last_sequence}"
    stack.redis.kill()

    body = {"threadId": str(member.id), "text": "Well done."}
    response = stack.api.send_request("POST", "/messages", coach_token, json=body)

    assert response.status_code == 201
    page = stack.api.send_request("GET", path, member_client.token).json()
    assert [message["text"] for message in page["results"]] == ["Well done."]


def test_open_socket_receives_messages_after_redis_restart(stack, member, member_client):
    received_messages = []
    with open_socket(stack.sockets, create_client(member.coach).token) as coach_socket:
        coach_socket.on("message:new", received_messages.append)
        coach_socket.call("join", {"threadId": str(member.id)})
        stack.redis.restart()

        def send_and_check_delivery():
            send_message(stack.sockets, member_client.token, str(uuid4()))
            return received_messages

        wait_until(send_and_check_delivery, "delivery of message:new")

    assert received_messages[0]["senderKind"] == "member"


def test_account_deletion_closes_open_socket(stack, member, member_client):
    with open_socket(stack.sockets, create_client(member).token) as other_phone_socket:
        wait_until(stack.is_socket_server_subscribed, "subscription to socket events")
        stack.api.send_request("DELETE", "/me", member_client.token)

        assert wait_until(lambda: not other_phone_socket.connected, "disconnection")
