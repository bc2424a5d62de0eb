from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, Q, QuerySet
from rest_framework.exceptions import NotFound

from accounts.choices import Role
from accounts.models import User
from billing.models import CoachProfile, Subscription
from billing.selectors import (
    build_premium_filter,
    can_access_member,
    find_member_coach,
    is_premium,
)
from chat.models import Message, SocketConnection, Thread, Upload

PAGE_SIZE = 50
CATCH_UP_PAGE_SIZE = 200


@dataclass(frozen=True)
class ThreadSummary:
    thread: Thread
    coach: CoachProfile | None
    can_send: bool
    has_lapsed: bool


@dataclass(frozen=True)
class MessagePage:
    results: list[Message]
    next: int | None
    thread: ThreadSummary


def check_thread_access(*, user: User, thread_id: UUID) -> None:
    """Raise NotFound unless user is the thread's member or that member's current coach."""
    if user.role == Role.COACH:
        has_access = can_access_member(coach=user, member_id=thread_id)
    else:
        has_access = user.id == thread_id
    if not has_access:
        raise NotFound("This chat is not available.")


def get_thread_summary(thread_id: UUID) -> ThreadSummary:
    can_send = is_premium(thread_id)
    return ThreadSummary(
        thread=Thread.objects.filter(pk=thread_id).first() or Thread(pk=thread_id),
        coach=find_member_coach(thread_id) if can_send else None,
        can_send=can_send,
        has_lapsed=not can_send and Subscription.objects.filter(member=thread_id).exists(),
    )


def get_message_page(
    *, user: User, thread_id: UUID, since: int | None = None, before: int | None = None
) -> MessagePage:
    """Return the messages after `since`, or else the newest ones before `before`, ascending.

    `next` is the value of the same parameter for the following page.
    """
    check_thread_access(user=user, thread_id=thread_id)
    summary = get_thread_summary(thread_id)
    # Sequences have no gaps, so a page is a range of them.
    thread_end = summary.thread.last_sequence
    if since is not None:
        start, end = since, min(thread_end, since + CATCH_UP_PAGE_SIZE)
        next_sequence = end if end < thread_end else None
    else:
        end = thread_end if before is None else min(thread_end, before - 1)
        start = max(0, end - PAGE_SIZE)
        next_sequence = start + 1 if start > 0 else None
    messages = Message.objects.filter(thread=thread_id, sequence__gt=start, sequence__lte=end)
    results = list(messages.select_related("upload").order_by("sequence"))
    return MessagePage(results=results, next=next_sequence, thread=summary)


def get_accessible_upload(*, user: User, upload_id: UUID) -> Upload:
    upload = Upload.objects.filter(id=upload_id).first()
    if upload is None:
        raise NotFound
    check_thread_access(user=user, thread_id=upload.thread_id)
    # The other side sees a photo only once it has been sent.
    if upload.uploader_id != user.id and not upload.messages.exists():
        raise NotFound
    return upload


def select_thread_connections(thread_ids: list[UUID]) -> QuerySet[SocketConnection]:
    """Return the sockets that have joined these threads and whose user still has access."""
    is_member = Q(session__user=F("thread"))
    is_coach = Q(session__user=F("thread__member__coach")) & build_premium_filter(
        "thread__member__"
    )
    return SocketConnection.objects.filter(is_member | is_coach, thread__in=thread_ids)


def select_user_connections(user_ids: list[UUID]) -> QuerySet[SocketConnection]:
    return SocketConnection.objects.filter(session__user__in=user_ids)
