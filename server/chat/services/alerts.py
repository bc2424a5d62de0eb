"""Alerts a member to a coach's reply: a push at once, and an e-mail if the reply stays unread."""

import logging
from collections.abc import Callable
from contextlib import suppress
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.core.mail import send_mail
from django.db.models import Q, QuerySet
from django.template.loader import render_to_string

from accounts.models import User
from chat.models import Message, SenderKind, Thread
from chat.push import PushMessage, create_push_sender
from common.clock import get_current_time

logger = logging.getLogger(__name__)

EMAIL_DELAY = timedelta(minutes=30)
# Unread replies that are closer together than this share one e-mail.
EMAIL_GROUPING_INTERVAL = timedelta(hours=12)
RETRY_DELAY = timedelta(minutes=5)


def schedule_reply_alerts(*, thread: Thread, reply: Message) -> None:
    """Set the due times on a locked thread, which the caller saves."""
    thread.push_due_at = reply.sent_at
    earlier_replies = _select_unread_replies(thread).filter(
        sequence__lt=reply.sequence, sent_at__gt=reply.sent_at - EMAIL_GROUPING_INTERVAL
    )
    if thread.email_due_at is None and not earlier_replies.exists():
        thread.email_due_at = reply.sent_at + EMAIL_DELAY


def cancel_reply_alerts(*, thread: Thread) -> None:
    """Clear the due times on a locked thread, which the caller saves, if every reply is read."""
    has_alert = thread.push_due_at or thread.email_due_at
    if has_alert and not _select_unread_replies(thread).exists():
        thread.push_due_at = thread.email_due_at = None


def list_due_thread_ids() -> list[UUID]:
    now = get_current_time()
    threads = Thread.objects.filter(Q(push_due_at__lte=now) | Q(email_due_at__lte=now))
    return list(threads.values_list("pk", flat=True))


def send_due_alerts(*, thread_id: UUID) -> None:
    _send_due_alert(thread_id, "push_due_at", _send_push)
    _send_due_alert(thread_id, "email_due_at", _send_email)


def _send_due_alert(
    thread_id: UUID, due_field: str, send_alert: Callable[[User, Message], None]
) -> None:
    # Moving the due time is a lease: one worker wins it, no lock is held while sending, and an
    # alert whose worker fails becomes due again.
    now = get_current_time()
    retry_at = now + RETRY_DELAY
    threads = Thread.objects.filter(pk=thread_id)
    if not threads.filter(**{f"{due_field}__lte": now}).update(**{due_field: retry_at}):
        return

    thread = threads.select_related("member").get()
    reply = _select_unread_replies(thread).order_by("sequence").last()
    if reply and thread.member.is_active and thread.member.reply_alerts_enabled:
        try:
            send_alert(thread.member, reply)
        except OSError:  # SMTPException is an OSError.
            logger.exception("Could not send the alert for %s of thread %s", due_field, thread_id)
            return
    threads.filter(**{due_field: retry_at}).update(**{due_field: None})


def _select_unread_replies(thread: Thread) -> QuerySet[Message]:
    return thread.messages.filter(
        sender_kind=SenderKind.COACH, sequence__gt=thread.member_read_sequence
    )


def _send_push(member: User, reply: Message) -> None:
    title, body = "Steadyleaf", "You have a new message."
    if member.notification_details_enabled:
        title, body = reply.sender_name, reply.text or "Sent a photo"
    create_push_sender().send_push(PushMessage(member.id, title, body, route="/coach"))


def _send_email(member: User, reply: Message) -> None:
    # A retry cannot help an address that the mail server refuses.
    with suppress(SMTPRecipientsRefused):
        send_mail(
            subject="You have a new message in Steadyleaf",
            message=render_to_string("chat/unread_reply.txt"),
            from_email=None,
            recipient_list=[member.email],
        )
