from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from billing.services.subscriptions import end_premium
from chat.models import Message, Thread
from chat.services.automatic import post_automatic_messages
from chat.services.messages import mark_messages_read, send_message
from chat.tests.factories import build_automatic_message, post_upload
from tests.support import read_contract


def send_text(sender, member, text="Hello", **fields):
    return send_message(sender=sender, thread_id=member.id, text=text, **fields)


def fill_thread(member, last_sequence):
    post_automatic_messages(
        [
            build_automatic_message(member, idempotency_key=str(sequence))
            for sequence in range(2, last_sequence + 1)
        ]
    )


@pytest.mark.parametrize("case", read_contract("message_cases.json"), ids=lambda case: case["name"])
def test_validates_text(member_client, case):
    image_url = post_upload(member_client).json()["url"] if case["hasImage"] else None

    response = member_client.post(
        "/messages", {"text": case["unit"] * case["count"], "imageUrl": image_url}
    )

    assert response.json().get("code") == case["expectedCode"]


def test_stores_text_as_typed(member_client):
    text = '<b>2 eggs</b> & "toast"\n\'; 🙂 नमस्ते'

    assert member_client.post("/messages", {"text": f" {text}\n"}).json()["text"] == text


def test_repeated_client_id_returns_the_stored_message(member):
    first_message = send_text(member, member, client_id="a")

    assert send_text(member, member, client_id="a") == first_message


def test_repeated_client_id_is_acknowledged_after_a_lapse(member):
    first_message = send_text(member, member, client_id="a")
    end_premium(member=member)

    assert send_text(member, member, client_id="a") == first_message


def test_client_id_cannot_suppress_an_automatic_message(member):
    send_text(member, member, client_id="weekly_review:1")

    assert len(post_automatic_messages([build_automatic_message(member)])) == 1


def test_refuses_the_61st_message_in_a_minute(time_machine, member, member_client):
    time_machine.move_to(member.created_at, tick=False)
    for _ in range(60):
        send_text(member, member)

    assert member_client.post("/messages", {"text": "Hello"}).json()["code"] == "throttled"


def test_reply_carries_the_coach_name(member, coach):
    assert send_text(coach, member).sender_name == "Priya Nair"


def test_thread_waits_since_the_oldest_unanswered_message(member):
    first_message = send_text(member, member)
    send_text(member, member)
    post_automatic_messages([build_automatic_message(member)])

    assert Thread.objects.get().waiting_since == first_message.sent_at


def test_reply_ends_the_wait(member, coach):
    send_text(member, member)
    send_text(coach, member)

    assert Thread.objects.get().waiting_since is None


def test_read_mark_stamps_only_the_other_side_up_to_the_sequence(member, coach):
    for sender in (member, coach, member, member):
        send_text(sender, member)

    mark_messages_read(reader=coach, thread_id=member.id, sequence=4)

    read_messages = Message.objects.exclude(read_at=None).order_by("sequence")
    assert list(read_messages.values_list("sequence", flat=True)) == [2, 4]


@pytest.mark.parametrize(("sequence", "expected_sequence"), [(1, 2), (3, 3), (99, 3), (None, 3)])
def test_read_sequence_only_advances_within_the_thread(member, sequence, expected_sequence):
    fill_thread(member, 3)
    mark_messages_read(reader=member, thread_id=member.id, sequence=2)

    payload = mark_messages_read(reader=member, thread_id=member.id, sequence=sequence)

    assert payload["memberReadSequence"] == expected_sequence


@pytest.mark.parametrize(
    ("query", "expected_range", "expected_next"),
    [
        ({}, range(201, 251), 201),
        ({"before": 201}, range(151, 201), 151),
        ({"before": 51}, range(1, 51), None),
        ({"before": 1}, range(0), None),
        ({"since": 0}, range(1, 201), 200),
        ({"since": 200}, range(201, 251), None),
        ({"since": 250}, range(0), None),
        ({"since": 999}, range(0), None),
    ],
)
def test_pages_by_sequence(member, member_client, query, expected_range, expected_next):
    fill_thread(member, 250)

    page = member_client.get(f"/threads/{member.id}/messages", query).json()

    assert [message["sequence"] for message in page["results"]] == list(expected_range)
    assert page["next"] == expected_next


@pytest.mark.parametrize(
    "query", [{"since": "yesterday"}, {"since": -1}, {"since": 2**31}, {"since": 1, "before": 2}]
)
def test_refuses_bad_page_query(member_client, query):
    assert member_client.get("/messages", query).json()["code"] == "invalid"


def test_new_member_has_an_empty_thread(other_member_client):
    page = other_member_client.get("/messages").json()

    assert (page["results"], page["thread"]["hasLapsed"]) == ([], False)


@pytest.mark.django_db(transaction=True)
def test_concurrent_writers_get_consecutive_sequences(member, coach):
    def send_messages(sender):
        for _ in range(10):
            send_text(sender, member)
        connection.close()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(send_messages, [member, coach, member, coach]))

    assert sorted(Message.objects.values_list("sequence", flat=True)) == list(range(1, 42))
