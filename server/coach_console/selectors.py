from uuid import UUID

from django.db.models import QuerySet
from rest_framework.exceptions import NotFound

from accounts.models import User
from billing.selectors import select_coached_members
from coach_console.models import CoachNote, SavedReply, TargetChange

LISTED_TARGET_CHANGE_COUNT = 20


def get_coached_member(*, coach: User, member_id: UUID) -> User:
    """Raise the same NotFound for another coach's member as for an unknown member_id."""
    member = select_coached_members(coach).filter(id=member_id).first()
    if member is None:
        raise NotFound("This member is no longer on your list.")
    return member


def select_notes(*, coach: User, member: User) -> QuerySet[CoachNote]:
    return CoachNote.objects.filter(coach=coach, member=member)


def select_saved_replies(coach: User) -> QuerySet[SavedReply]:
    return SavedReply.objects.filter(coach=coach)


def list_target_changes(member: User) -> list[TargetChange]:
    """Return the newest changes first, whichever coach made them."""
    return list(member.target_changes.order_by("-id")[:LISTED_TARGET_CHANGE_COUNT])
