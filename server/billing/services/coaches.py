from uuid import UUID

from django.db import transaction

from accounts.choices import Tier
from accounts.models import User
from accounts.services.sessions import revoke_sessions
from billing.errors import AssignmentError
from billing.models import CoachProfile
from billing.selectors import is_premium, list_unassigned_member_ids, select_coaches_with_room
from billing.services.entitlements import (
    find_available_coach_id,
    lock_coaches,
    lock_member,
    save_entitlement,
)


@transaction.atomic
def assign_coach(*, member: User, coach: User) -> None:
    """Move a premium member to coach. The previous coach loses access at once."""
    member = lock_member(member.id)
    if not is_premium(member.id):
        raise AssignmentError(f"member {member.id} is not premium")
    if member.coach_id != coach.id and not select_coaches_with_room().filter(user=coach):
        raise AssignmentError(f"coach {coach.id} is inactive or at capacity")
    save_entitlement(member=member, tier=Tier.PREMIUM, coach_id=coach.id)


@transaction.atomic
def deactivate_coach(*, coach: User) -> None:
    """Sign coach out everywhere and move each of their members to the least-loaded coach."""
    lock_coaches()
    CoachProfile.objects.filter(user=coach).update(is_active=False)
    revoke_sessions(coach.device_sessions.all())
    for member_id in coach.members.values_list("id", flat=True):
        member = lock_member(member_id)
        coach_id = find_available_coach_id() if is_premium(member_id) else None
        save_entitlement(member=member, tier=Tier(member.tier), coach_id=coach_id)


def assign_waiting_members() -> None:
    """Assign a coach to each premium member without one, for as long as a coach has room."""
    for member_id in list_unassigned_member_ids():
        if not _assign_available_coach(member_id):
            return


@transaction.atomic
def _assign_available_coach(member_id: UUID) -> bool:
    """Return False if no coach has room."""
    member = lock_member(member_id)
    coach_id = find_available_coach_id()
    if coach_id and member.coach_id is None and is_premium(member_id):
        save_entitlement(member=member, tier=Tier.PREMIUM, coach_id=coach_id)
    return coach_id is not None
