from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from django.db import transaction

from accounts.models import User
from chat import events
from chat.models import Message, SenderKind, Thread
from chat.services.threads import lock_threads
from common.clock import get_current_time

TARGET_CHANGED_RULE = "target_changed"
COACH_ASSIGNED_RULE = "coach_assigned"


@dataclass(frozen=True, kw_only=True)
class AutomaticMessage:
    member_id: UUID
    rule: str
    # Unique within the member's thread, such as "weekly_review:2027-01-10".
    idempotency_key: str
    title: str
    text: str
    is_safety: bool = False
    action_label: str = ""
    # A route of the app, such as "/vitals".
    action_route: str = ""


@transaction.atomic
def post_automatic_messages(
    drafts: Sequence[AutomaticMessage], *, sent_at: datetime | None = None
) -> list[Message]:
    """Post drafts in order and return the new messages, in a constant number of queries.

    A draft is skipped if its key is already in the thread or its member's account is deleted.
    """
    active_members = User.objects.filter(
        id__in={draft.member_id for draft in drafts}, is_active=True
    )
    threads = lock_threads(list(active_members.values_list("id", flat=True)))
    posted_keys = set(
        Message.objects.filter(
            thread__in=threads,
            idempotency_key__in={draft.idempotency_key for draft in drafts},
            sender_kind=SenderKind.AUTO,
        ).values_list("thread_id", "idempotency_key")
    )
    sent_at = sent_at or get_current_time()

    messages = []
    for draft in drafts:
        thread = threads.get(draft.member_id)
        if thread is None or (thread.pk, draft.idempotency_key) in posted_keys:
            continue
        posted_keys.add((thread.pk, draft.idempotency_key))
        thread.last_sequence += 1
        messages.append(_build_message(draft, thread, sent_at))

    Message.objects.bulk_create(messages)
    # An upsert: `bulk_update` builds one CASE branch for each row, which takes quadratic time.
    Thread.objects.bulk_create(
        {message.thread for message in messages},
        update_conflicts=True,
        unique_fields=["member"],
        update_fields=["last_sequence"],
    )
    events.emit_automatic_messages(messages)
    return messages


def post_notice(
    *,
    member: User,
    rule: str,
    title: str,
    text: str,
    action_label: str = "",
    action_route: str = "",
) -> None:
    notice = AutomaticMessage(
        member_id=member.id,
        rule=rule,
        idempotency_key=str(uuid4()),
        title=title,
        text=text,
        action_label=action_label,
        action_route=action_route,
    )
    post_automatic_messages([notice])


def post_target_change(*, member: User, text: str) -> None:
    """Show a coach's change of a target in the thread, and refresh the member's profile."""
    post_notice(member=member, rule=TARGET_CHANGED_RULE, title="New target", text=text)
    events.emit_profile_changed(member_id=member.id)


def _build_message(draft: AutomaticMessage, thread: Thread, sent_at: datetime) -> Message:
    return Message(
        thread=thread,
        sequence=thread.last_sequence,
        sender_kind=SenderKind.AUTO,
        idempotency_key=draft.idempotency_key,
        rule=draft.rule,
        title=draft.title,
        text=draft.text,
        is_safety=draft.is_safety,
        action_label=draft.action_label,
        action_route=draft.action_route,
        sent_at=sent_at,
    )
