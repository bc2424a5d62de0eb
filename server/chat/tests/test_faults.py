import pytest

from chat.models import Message
from chat.tests.sockets import RecordingSocket
from tests.processes import AsgiProcess, RedisProcess, build_production_environment

pytestmark = pytest.mark.django_db(transaction=True)

MESSAGE_COUNT = 40


def list_texts_since(process, socket, member, since):
    path = f"/threads/{member.id}/messages?since={since}"
    page = process.send_request("GET", path, socket.auth["token"]).json()
    return [message["text"] for message in page["results"]]


def test_restart_in_mid_conversation_loses_and_repeats_nothing(member, coach):
    payloads = [{"clientId": str(index), "text": str(index)} for index in range(MESSAGE_COUNT)]
    acknowledged_ids = set()

    def record_acknowledgement(reply):
        acknowledged_ids.add(reply["message"]["clientId"])

    with AsgiProcess(build_production_environment()) as process:
        sender = RecordingSocket.create_for_user(process.url, member).open_connection()
        reader = (
            RecordingSocket.create_for_user(process.url, coach)
            .open_connection()
            .join_thread(member)
        )
        for payload in payloads:
            sender.client.emit("message:send", payload, callback=record_acknowledgement)
        reader.wait_for_event("message:new", 5)

        process.restart()

        received = sorted(reader.events["message:new"], key=lambda message: message["sequence"])
        sender = RecordingSocket(process.url, sender.auth).open_connection()
        for payload in payloads:
            if payload["clientId"] not in acknowledged_ids:
                sender.send_event("message:send", payload)
        missed_texts = list_texts_since(process, reader, member, received[-1]["sequence"])

    texts = [message["text"] for message in received] + missed_texts
    assert texts == [payload["text"] for payload in payloads]
    assert Message.objects.filter(sender_kind="member").count() == MESSAGE_COUNT


def test_reply_is_stored_and_fetched_while_redis_is_down(member, coach):
    with (
        RedisProcess() as redis,
        AsgiProcess(build_production_environment(REDIS_URL=redis.url)) as process,
    ):
        member_socket = RecordingSocket.create_for_user(process.url, member).open_connection()
        coach_socket = RecordingSocket.create_for_user(process.url, coach).open_connection()
        coach_socket.join_thread(member)
        redis.kill()

        reply = coach_socket.send_event("message:send", {"text": "Hello"})

        assert reply["message"]["text"] == "Hello"
        assert list_texts_since(process, member_socket, member, since=1) == ["Hello"]
