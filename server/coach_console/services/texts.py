from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from coach_console.limits import MAX_NOTE_COUNT, MAX_SAVED_REPLY_COUNT
from coach_console.models import CoachNote, CoachText, SavedReply
from coach_console.selectors import select_notes, select_saved_replies
from common.errors import ApiError


def save_note(*, coach: User, member: User, note_id: UUID, text: str) -> CoachNote:
    notes = select_notes(coach=coach, member=member)
    _check_count(notes.exclude(id=note_id), MAX_NOTE_COUNT, "notes on a member")
    return notes.update_or_create(coach=coach, member=member, id=note_id, defaults={"text": text})[
        0
    ]


def delete_note(*, coach: User, member: User, note_id: UUID) -> None:
    select_notes(coach=coach, member=member).filter(id=note_id).delete()


def save_reply(*, coach: User, reply_id: UUID, text: str) -> SavedReply:
    replies = select_saved_replies(coach)
    _check_count(replies.exclude(id=reply_id), MAX_SAVED_REPLY_COUNT, "saved replies")
    return replies.update_or_create(coach=coach, id=reply_id, defaults={"text": text})[0]


def delete_reply(*, coach: User, reply_id: UUID) -> None:
    select_saved_replies(coach).filter(id=reply_id).delete()


def _check_count(other_rows: QuerySet[CoachText], max_count: int, noun: str) -> None:
    if other_rows.count() >= max_count:
        message = f"You can keep {max_count} {noun}. Delete one to add another."
        raise ApiError(message, code="limit_reached")
