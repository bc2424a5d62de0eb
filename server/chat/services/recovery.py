"""Puts back the messages that a database restore lost, from the copy on a member's phone."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F

from accounts.models import User
from billing.selectors import is_premium
from chat import events
from chat.models import UPLOAD_URL_PREFIX, Message, Thread
from chat.services.threads import lock_threads
from chat.services.waiting import get_resolved_sequence, update_waiting_since

LOST_PHOTO_TEXT = "(This photo is no longer available.)"


@transaction.atomic
def recover_messages(*, member: User, copies: Sequence[dict[str, Any]]) -> int:
    """Insert, in time order, the verified `copies` that member's thread lacks. Return their count.

    Copies of another thread are ignored.
    """
    thread = lock_threads([member.id])[member.id]
    lost_messages = [_build_message(thread, copy) for copy in _list_lost_copies(thread, copies)]
    if not lost_messages:
        return 0

    resolved_sequence = get_resolved_sequence(thread)
    unchanged_sequence = _insert_messages(thread, lost_messages)
    thread.member_read_sequence = min(thread.member_read_sequence, unchanged_sequence)
    thread.coach_read_sequence = min(thread.coach_read_sequence, unchanged_sequence)
    if is_premium(member.id):
        resolved_sequence = min(resolved_sequence, unchanged_sequence)
        update_waiting_since(thread=thread, resolved_sequence=resolved_sequence)
    thread.save()

    events.emit_thread_changed(thread_id=member.id)
    events.emit_members_changed(coach_id=member.coach_id, member_id=member.id)
    return len(lost_messages)


def _list_lost_copies(thread: Thread, copies: Sequence[dict[str, Any]]) -> list[dict[str, Any]]:
    # By client id and not by id: a message that was sent again after the restore has a new id.
    copies_by_key = {
        (copy["client_id"], copy["sender_kind"]): copy
        for copy in copies
        if copy["thread_id"] == thread.pk
    }
    stored_messages = thread.messages.filter(idempotency_key__in=[key for key, _ in copies_by_key])
    stored_keys = set(stored_messages.values_list("idempotency_key", "sender_kind"))
    return [copy for key, copy in copies_by_key.items() if key not in stored_keys]


def _build_message(thread: Thread, copy: dict[str, Any]) -> Message:
    # The sender's account and the photo may be newer than the backup too.
    image_url = copy["image_url"]
    upload_id = UUID(image_url.removeprefix(UPLOAD_URL_PREFIX)) if image_url else None
    upload = thread.uploads.filter(id=upload_id).first() if upload_id else None
    return Message(
        id=copy["id"],
        thread=thread,
        sender=User.objects.filter(id=copy["sender_id"]).first(),
        sender_kind=copy["sender_kind"],
        sender_name=copy["sender_name"],
        idempotency_key=copy["client_id"],
        text=copy["text"] or ("" if upload else LOST_PHOTO_TEXT),
        upload=upload,
        sent_at=copy["sent_at"],
    )


def _insert_messages(thread: Thread, new_messages: list[Message]) -> int:
    """Renumber the later messages around `new_messages`. Return the last unchanged sequence."""
    first_sent_at = min(message.sent_at for message in new_messages)
    stored_messages = thread.messages.order_by("sequence")
    previous_message = stored_messages.filter(sent_at__lte=first_sent_at).last()
    unchanged_sequence = previous_message.sequence if previous_message else 0
    later_messages = list(stored_messages.filter(sequence__gt=unchanged_sequence))

    # Sequences are unique after every row's update, so the rows first move past the new range.
    thread.last_sequence += len(new_messages)
    stored_messages.filter(sequence__gt=unchanged_sequence).update(
        sequence=F("sequence") + thread.last_sequence
    )
    merged_messages = sorted([*later_messages, *new_messages], key=lambda row: row.sent_at)
    for sequence, message in enumerate(merged_messages, start=unchanged_sequence + 1):
        message.sequence = sequence
    Message.objects.bulk_update(later_messages, ["sequence"])
    Message.objects.bulk_create(new_messages)
    return unchanged_sequence
