from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction

from accounts.choices import Role
from accounts.models import User
from chat import events
from chat.errors import EmptyMessageError, InvalidImageUrlError, MessageTooLongError
from chat.models import MAX_MESSAGE_LENGTH, UPLOAD_URL_PREFIX, Message, SenderKind, Thread, Upload
from chat.selectors import select_thread_connections
from chat.services.alerts import cancel_reply_alerts, schedule_reply_alerts
from chat.services.threads import check_can_write, lock_accessible_thread
from chat.tasks import send_reply_alerts
from common.clock import get_current_time
from common.jobs import enqueue_after_commit
from common.throttling import RateLimit

MESSAGE_LIMIT = RateLimit("message", 60, timedelta(minutes=1))


@transaction.atomic
def send_message(
    *,
    sender: User,
    thread_id: UUID,
    text: str = "",
    image_url: str | None = None,
    client_id: str | None = None,
) -> Message:
    """Store a person's message. A repeated `client_id` returns the stored message unchanged."""
    thread = lock_accessible_thread(user=sender, thread_id=thread_id)
    sender_kind = SenderKind(sender.role)
    key = client_id or str(uuid4())
    stored_messages = Message.objects.filter(
        thread=thread_id, idempotency_key=key, sender_kind=sender_kind
    )
    if stored_messages.exists():
        return stored_messages.get()

    check_can_write(sender)
    text = text.strip()
    if len(text) > MAX_MESSAGE_LENGTH:
        raise MessageTooLongError
    if not text and not image_url:
        raise EmptyMessageError
    upload = _get_own_upload(thread, sender, image_url) if image_url else None
    MESSAGE_LIMIT.consume(sender.id)

    is_reply = sender_kind == SenderKind.COACH
    thread.last_sequence += 1
    message = Message.objects.create(
        thread=thread,
        sequence=thread.last_sequence,
        sender=sender,
        sender_kind=sender_kind,
        sender_name=sender.coach_profile.name if is_reply else "",
        idempotency_key=key,
        text=text,
        upload=upload,
    )
    events.emit_sent_message(message)
    events.emit_members_changed(coach_id=_get_coach_id(sender), member_id=thread_id)
    if is_reply:
        thread.waiting_since = None
        schedule_reply_alerts(thread=thread, reply=message)
        enqueue_after_commit(send_reply_alerts, str(thread_id))
    else:
        thread.waiting_since = thread.waiting_since or message.sent_at
    thread.save()
    return message


@transaction.atomic
def mark_messages_read(
    *, reader: User, thread_id: UUID, sequence: int | None = None
) -> dict[str, str | int]:
    """Mark the messages for reader up to `sequence` (default: all). Return the event's payload."""
    thread = lock_accessible_thread(user=reader, thread_id=thread_id)
    is_coach = reader.role == Role.COACH
    previous_sequence = thread.coach_read_sequence if is_coach else thread.member_read_sequence
    sequence = thread.last_sequence if sequence is None else min(sequence, thread.last_sequence)
    if sequence <= previous_sequence:
        return _describe_read_sequences(thread)

    sender_kinds = [SenderKind.MEMBER] if is_coach else [SenderKind.COACH, SenderKind.AUTO]
    thread.messages.filter(
        sequence__gt=previous_sequence, sequence__lte=sequence, sender_kind__in=sender_kinds
    ).update(read_at=get_current_time())
    if is_coach:
        thread.coach_read_sequence = sequence
        events.emit_members_changed(coach_id=reader.id, member_id=thread_id)
    else:
        thread.member_read_sequence = sequence
        cancel_reply_alerts(thread=thread)
    thread.save()

    payload = _describe_read_sequences(thread)
    events.emit_event("message:read", payload, select_thread_connections([thread_id]))
    return payload


def _get_coach_id(user: User) -> UUID | None:
    return user.id if user.role == Role.COACH else user.coach_id


def _describe_read_sequences(thread: Thread) -> dict[str, str | int]:
    return {
        "threadId": str(thread.pk),
        "memberReadSequence": thread.member_read_sequence,
        "coachReadSequence": thread.coach_read_sequence,
    }


def _get_own_upload(thread: Thread, sender: User, image_url: str) -> Upload:
    try:
        upload_id = UUID(image_url.removeprefix(UPLOAD_URL_PREFIX))
        return thread.uploads.get(id=upload_id, uploader=sender)
    except (ValueError, Upload.DoesNotExist) as error:
        raise InvalidImageUrlError from error
