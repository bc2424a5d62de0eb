from datetime import timedelta
from unittest.mock import patch

import pytest

from billing.services.subscriptions import end_premium
from billing.tests.factories import create_premium_member
from chat.services.messages import send_message
from coach_console.services.reminders import send_reminder
from coach_console.tasks import sweep_coach_reminders
from common.clock import get_current_time


@pytest.fixture(autouse=True)
def send_question(member, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    send_message(sender=member, thread_id=member.id, text="Is rice fine?")


@pytest.fixture
def sweep_after(time_machine):
    def advance_and_sweep(**duration):
        time_machine.shift(timedelta(**duration))
        sweep_coach_reminders()

    return advance_and_sweep


@pytest.mark.parametrize(("minute_count", "expected_count"), [(119, 0), (120, 1)])
def test_reminds_after_two_hours(minute_count, expected_count, coach, sweep_after, mailoutbox):
    sweep_after(minutes=minute_count)

    assert [mail.to for mail in mailoutbox] == [[coach.email]] * expected_count


def test_states_count_and_longest_wait_without_text(coach, sweep_after, mailoutbox):
    other_member = create_premium_member(coach)
    send_message(sender=other_member, thread_id=other_member.id, text="Hello")
    create_premium_member(coach)

    sweep_after(hours=3)

    [mail] = mailoutbox
    assert "2 of your members are waiting for a reply. The longest wait is 3 hours." in mail.body
    assert "rice" not in mail.body


@pytest.mark.parametrize(("minute_count", "expected_count"), [(359, 1), (360, 2)])
def test_repeats_after_six_hours(minute_count, expected_count, sweep_after, mailoutbox):
    sweep_after(hours=2)

    sweep_after(minutes=minute_count)

    assert len(mailoutbox) == expected_count


def test_repeated_task_sends_once(coach, sweep_after, mailoutbox):
    sweep_after(hours=2)

    send_reminder(coach_id=coach.id)

    assert len(mailoutbox) == 1


def test_failed_mail_is_sent_by_next_sweep(coach, sweep_after, time_machine, mailoutbox):
    time_machine.shift(timedelta(hours=2))
    failing_mail = patch("coach_console.services.reminders.send_mail", side_effect=ConnectionError)
    with failing_mail, pytest.raises(ConnectionError):
        send_reminder(coach_id=coach.id)

    sweep_after(minutes=10)

    assert len(mailoutbox) == 1


def test_no_reminder_after_reply(coach, member, sweep_after, mailoutbox):
    send_message(sender=coach, thread_id=member.id, text="Yes")

    sweep_after(hours=2)

    assert mailoutbox == []


def test_no_reminder_after_premium_ends(member, sweep_after, mailoutbox):
    end_premium(member=member)

    sweep_after(hours=2)

    assert mailoutbox == []


def test_coach_turns_reminders_off(coach_client, sweep_after, mailoutbox):
    coach_client.patch("/me", {"replyAlertsEnabled": False})

    sweep_after(hours=2)

    assert mailoutbox == []
