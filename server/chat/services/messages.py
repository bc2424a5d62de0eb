from datetime import timedelta
from uuid import UUID, uuid4

from django.db import IntegrityError, transaction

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
from common.errors import ApiError, ThrottledError
from common.jobs import enqueue_after_commit
from common.throttling import RateLimit

MESSAGE_LIMIT = RateLimit("message", 60, timedelta(minutes=1))


def send_message(
    *,
    sender: User,
    thread_id: UUID,
    text: str = "",
    image_url: str | None = None,
    client_id: str | None = None,
) -> Message:
    """Store a person's message. A repeated `client_id` returns the stored message unchanged."""
    key = client_id or str(uuid4())
    try:
        return _create_message(sender, thread_id, key, text, image_url)
    except (IntegrityError, ApiError, ThrottledError):
        # Repeats are rare, so they are looked up only after a failure. NotFound is not caught:
        # a sender without access must not get the stored message.
        stored_message = Message.objects.filter(
            thread=thread_id, idempotency_key=key, sender_kind=sender.role
        ).first()
        if stored_message is None:
            raise
        return stored_message


@transaction.atomic
def _create_message(
    sender: User, thread_id: UUID, key: str, text: str, image_url: str | None
) -> Message:
    thread = lock_accessible_thread(user=sender, thread_id=thread_id)
    check_can_write(sender)
    text = text.strip()
    if len(text) > MAX_MESSAGE_LENGTH:
        raise MessageTooLongError
    if not text and not image_url:
        raise EmptyMessageError
    upload = _get_own_upload(thread, sender, image_url) if image_url else None
    MESSAGE_LIMIT.consume(sender.id)

    sender_kind = SenderKind(sender.role)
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
    coach_id = sender.id if is_reply else sender.coach_id
    events.emit_members_changed(coach_id=coach_id, member_id=thread_id)
    if is_reply:
        thread.waiting_since = None
        schedule_reply_alerts(thread=thread, reply=message)
        enqueue_after_commit(send_reply_alerts, str(thread_id))
        thread.save()
    else:
        thread.waiting_since = thread.waiting_since or message.sent_at
        thread.save(update_fields=["last_sequence", "waiting_since"])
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
    else:
        thread.member_read_sequence = sequence
        cancel_reply_alerts(thread=thread)
    thread.save()

    payload = _describe_read_sequences(thread)
    events.emit_event("message:read", payload, select_thread_connections([thread_id]))
    return payload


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
