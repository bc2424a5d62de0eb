from datetime import timedelta

import pytest

from billing.services.subscriptions import end_premium
from billing.tests.factories import create_premium_member
from chat.models import Message, Thread, Upload
from chat.serializers import MAX_COPY_COUNT
from chat.services.messages import mark_messages_read, send_message
from chat.services.recovery import LOST_PHOTO_TEXT
from chat.tests.factories import post_upload
from tests.support import create_client

RECOVERY_PATH = "/messages/recover"


@pytest.fixture
def send_text(member, time_machine):
    time_machine.move_to(Message.objects.get().sent_at, tick=False)

    def send_after_delay(sender, text, **fields):
        time_machine.shift(timedelta(minutes=1))
        return send_message(sender=sender, thread_id=member.id, text=text, **fields)

    return send_after_delay


def restore_backup(client):
    """Reduce the thread to its first message. Return the people's messages that it held."""
    copies = client.get("/messages").json()["results"][1:]
    Message.objects.filter(sequence__gt=1).delete()
    Thread.objects.update(last_sequence=1, waiting_since=None)
    return copies


def post_copies(client, copies):
    return client.post(RECOVERY_PATH, {"messages": copies}).json()["recoveredCount"]


def list_texts(client):
    messages = client.get("/messages").json()["results"][1:]
    return [(message["sequence"], message["text"]) for message in messages]


def test_recovers_both_sides_unchanged(coach, member, member_client, send_text):
    send_text(member, "Is café au lait fine?\nOr tea?")
    send_text(coach, "Yes")
    copies = restore_backup(member_client)

    post_copies(member_client, copies)

    assert member_client.get("/messages").json()["results"][1:] == copies


def test_inserts_before_messages_sent_since_restore(coach, member, member_client, send_text):
    send_text(member, "Lost")
    copies = restore_backup(member_client)
    send_text(coach, "New")
    send_text(coach, "Newer")

    post_copies(member_client, copies)

    assert list_texts(member_client) == [(2, "Lost"), (3, "New"), (4, "Newer")]


def test_second_phone_adds_only_what_is_missing(member, member_client, send_text):
    for text in ["First", "Second", "Third"]:
        send_text(member, text)
    copies = restore_backup(member_client)
    post_copies(member_client, [copies[0], copies[2]])

    post_copies(member_client, copies + copies)

    assert list_texts(member_client) == [(2, "First"), (3, "Second"), (4, "Third")]


def test_skips_message_that_was_sent_again(member, member_client, send_text):
    send_text(member, "Hello", client_id="client-1")
    copies = restore_backup(member_client)
    send_text(member, "Hello", client_id="client-1")

    assert post_copies(member_client, copies) == 0


@pytest.mark.parametrize(
    "changes",
    [
        {"text": "Double your dose"},
        {"senderKind": "coach"},
        {"senderName": "Dr Who"},
        {"sentAt": "2020-01-01T00:00:00.000Z"},
        {"signature": None},
    ],
)
def test_ignores_altered_copy(changes, member, member_client, send_text):
    send_text(member, "Hello")
    [copy] = restore_backup(member_client)

    assert post_copies(member_client, [{**copy, **changes}]) == 0


def test_ignores_copy_of_another_thread(coach, member, member_client, send_text):
    send_text(member, "Hello")
    copies = restore_backup(member_client)

    assert post_copies(create_client(create_premium_member(coach)), copies) == 0


def test_unanswered_message_waits_again(coach, member, member_client, send_text):
    send_text(member, "Answered")
    send_text(coach, "Answer")
    send_text(member, "Unanswered")
    copies = restore_backup(member_client)

    post_copies(member_client, copies)

    assert Thread.objects.get().waiting_since == Message.objects.get(text="Unanswered").sent_at


def test_free_member_does_not_wait(member, member_client, send_text):
    send_text(member, "Hello")
    copies = restore_backup(member_client)
    end_premium(member=member)

    assert (post_copies(member_client, copies), Thread.objects.get().waiting_since) == (1, None)


def test_recovered_message_is_not_marked_read(coach, member, member_client, send_text):
    send_text(member, "Lost")
    copies = restore_backup(member_client)
    send_text(member, "New")
    mark_messages_read(reader=coach, thread_id=member.id)

    post_copies(member_client, copies)

    assert Thread.objects.get().coach_read_sequence == 1


def test_keeps_photo_that_is_in_backup(member, member_client, send_text):
    send_text(member, "", image_url=post_upload(member_client).json()["url"])
    copies = restore_backup(member_client)

    post_copies(member_client, copies)

    assert Message.objects.get(sequence=2).upload == Upload.objects.get()


def test_marks_photo_that_is_lost(member, member_client, send_text):
    send_text(member, "", image_url=post_upload(member_client).json()["url"])
    copies = restore_backup(member_client)
    Upload.objects.all().delete()

    post_copies(member_client, copies)

    assert list_texts(member_client) == [(2, LOST_PHOTO_TEXT)]


def test_refuses_too_many_copies(member, member_client, send_text):
    send_text(member, "Hello")
    copies = restore_backup(member_client) * (MAX_COPY_COUNT + 1)

    assert member_client.post(RECOVERY_PATH, {"messages": copies}).status_code == 400


def test_refuses_coach(coach_client):
    assert coach_client.post(RECOVERY_PATH, {"messages": []}).status_code == 403
