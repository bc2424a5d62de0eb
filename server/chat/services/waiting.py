"""A member's message waits until a coach's message follows it or the coach resolves it."""

from uuid import UUID

from django.db import transaction

from accounts.models import User
from chat import events
from chat.models import SenderKind, Thread
from chat.services.threads import lock_accessible_thread


def get_resolved_sequence(thread: Thread) -> int:
    """Return the greatest sequence up to which no message waits."""
    if thread.waiting_since is None:
        return thread.last_sequence
    messages = thread.messages.filter(
        sender_kind=SenderKind.MEMBER, sent_at__gte=thread.waiting_since
    )
    return messages.earliest("sequence").sequence - 1


def update_waiting_since(*, thread: Thread, resolved_sequence: int) -> None:
    """Set `waiting_since` on a locked thread, which the caller saves."""
    messages = thread.messages.filter(sequence__gt=resolved_sequence).order_by("sequence")
    if last_reply := messages.filter(sender_kind=SenderKind.COACH).last():
        messages = messages.filter(sequence__gt=last_reply.sequence)
    first_waiting_message = messages.filter(sender_kind=SenderKind.MEMBER).first()
    thread.waiting_since = first_waiting_message.sent_at if first_waiting_message else None


@transaction.atomic
def resolve_messages(*, coach: User, thread_id: UUID, sequence: int) -> int:
    """Mark the messages up to `sequence` as needing no reply. Later ones keep waiting.

    Return the previous resolved sequence, with which another call undoes this one.
    """
    thread = lock_accessible_thread(user=coach, thread_id=thread_id)
    previous_sequence = get_resolved_sequence(thread)
    update_waiting_since(thread=thread, resolved_sequence=sequence)
    thread.save(update_fields=["waiting_since"])
    events.emit_thread_changed(thread_id=thread_id)
    events.emit_members_changed(coach_id=coach.id, member_id=thread_id)
    return previous_sequence
