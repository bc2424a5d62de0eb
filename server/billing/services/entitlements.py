"""The only writer of `User.tier` and `User.coach`."""

from uuid import UUID

from accounts.choices import Tier
from accounts.models import User
from billing.models import CoachProfile
from billing.selectors import select_coaches_with_room
from billing.signals import entitlement_changed


def lock_coaches() -> None:
    """Serialize assignments, so that two of them cannot take a coach's last free slot."""
    list(CoachProfile.objects.select_for_update(no_key=True).order_by("pk").values_list("pk"))


def lock_member(member_id: UUID) -> User:
    """Lock the coaches and then the member. The fixed order prevents deadlocks."""
    lock_coaches()
    return User.objects.select_for_update(no_key=True).get(id=member_id)


def find_available_coach_id(preferred_coach: User | None = None) -> UUID | None:
    coach_ids = select_coaches_with_room().values_list("pk", flat=True)
    if preferred_coach and preferred_coach.id in coach_ids:
        return preferred_coach.id
    return coach_ids.first()


def save_entitlement(*, member: User, tier: Tier, coach_id: UUID | None) -> None:
    """Store the tier and coach of a member that `lock_member` returned."""
    if (member.tier, member.coach_id) == (tier, coach_id):
        return
    previous_coach_id = member.coach_id
    member.tier, member.coach_id = tier, coach_id
    member.save(update_fields=["tier", "coach"])
    entitlement_changed.send(User, member=member, previous_coach_id=previous_coach_id)
