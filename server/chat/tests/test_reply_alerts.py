from datetime import timedelta
from unittest.mock import patch

import pytest

from accounts.services.profiles import update_profile
from chat.services.messages import mark_messages_read, send_message
from chat.tasks import sweep_reply_alerts
from common.clock import get_current_time
from dev.push import list_pushes

REPLY_TEXT = "Your fasting readings look steadier."


@pytest.fixture
def send_reply(member, coach, django_capture_on_commit_callbacks):
    def send_and_commit():
        with django_capture_on_commit_callbacks(execute=True):
            send_message(sender=coach, thread_id=member.id, text=REPLY_TEXT)

    return send_and_commit


@pytest.fixture
def sweep_after(time_machine):
    def advance_and_sweep(**duration):
        time_machine.move_to(get_current_time() + timedelta(**duration))
        sweep_reply_alerts()

    return advance_and_sweep


def test_reply_sends_a_push_without_its_text(member, send_reply):
    send_reply()

    assert [push.body for push in list_pushes(member.id)] == ["You have a new message."]


def test_push_has_the_text_when_the_member_allows_details(member, send_reply):
    update_profile(user=member, changes={"notification_details_enabled": True})

    send_reply()

    assert [(push.title, push.body) for push in list_pushes(member.id)] == [
        ("Priya Nair", REPLY_TEXT)
    ]


def test_sweep_does_not_repeat_a_push(member, send_reply, sweep_after):
    send_reply()

    sweep_after(minutes=10)

    assert len(list_pushes(member.id)) == 1


def test_sweep_sends_a_push_whose_task_was_lost(member, coach):
    send_message(sender=coach, thread_id=member.id, text=REPLY_TEXT)

    sweep_reply_alerts()

    assert len(list_pushes(member.id)) == 1


def test_own_message_sends_no_alert(member, sweep_after, mailoutbox):
    send_message(sender=member, thread_id=member.id, text="Hello")

    sweep_after(hours=1)

    assert (list_pushes(member.id), mailoutbox) == ([], [])


@pytest.mark.parametrize(("minute_count", "expected_count"), [(28, 0), (30, 1)])
def test_mails_a_reply_that_stays_unread(
    send_reply, sweep_after, mailoutbox, minute_count, expected_count
):
    send_reply()

    sweep_after(minutes=minute_count)

    assert len(mailoutbox) == expected_count


def test_mail_never_has_the_text(member, send_reply, sweep_after, mailoutbox):
    update_profile(user=member, changes={"notification_details_enabled": True})
    send_reply()

    sweep_after(minutes=30)

    assert mailoutbox[0].to == [member.email]
    assert REPLY_TEXT not in mailoutbox[0].message().as_string()


def test_reading_cancels_the_mail(member, send_reply, sweep_after, mailoutbox):
    send_reply()
    mark_messages_read(reader=member, thread_id=member.id)

    sweep_after(minutes=30)

    assert mailoutbox == []


@pytest.mark.parametrize(("hour_count", "expected_count"), [(1, 1), (13, 2)])
def test_groups_unread_replies_into_one_mail(
    send_reply, sweep_after, mailoutbox, hour_count, expected_count
):
    send_reply()
    sweep_after(hours=hour_count)

    send_reply()
    sweep_after(hours=1)

    assert len(mailoutbox) == expected_count


def test_retries_mail_after_an_smtp_failure(send_reply, sweep_after, mailoutbox):
    send_reply()
    with patch("chat.services.alerts.send_mail", side_effect=ConnectionRefusedError):
        sweep_after(minutes=30)

    sweep_after(minutes=5)

    assert len(mailoutbox) == 1


def test_member_can_turn_alerts_off(member, send_reply, sweep_after, mailoutbox):
    update_profile(user=member, changes={"reply_alerts_enabled": False})
    send_reply()

    sweep_after(hours=1)

    assert (list_pushes(member.id), mailoutbox) == ([], [])
