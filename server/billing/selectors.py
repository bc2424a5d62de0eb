from typing import Any
from uuid import UUID

from django.db.models import Count, F, Q, QuerySet

from accounts.choices import Tier
from accounts.models import User
from billing.models import CoachProfile
from common.clock import get_current_time


def build_premium_filter(member_path: str = "") -> Q:
    """Match premium members. `member_path` is the lookup prefix, such as "thread__member__".

    The period's end is compared here, so access stops on time even if the sweep is late.
    """
    period_end = f"{member_path}subscription__current_period_end"
    return Q(**{f"{member_path}tier": Tier.PREMIUM}) & (
        Q(**{f"{period_end}__gt": get_current_time()}) | Q(**{f"{period_end}__isnull": True})
    )


def is_premium(member_id: UUID) -> bool:
    return User.objects.filter(build_premium_filter(), id=member_id).exists()


def select_coached_members(coach: User) -> QuerySet[User]:
    """Return the members whose thread and records coach may access."""
    return User.objects.filter(
        build_premium_filter(), coach=coach, coach__coach_profile__is_active=True
    )


def can_access_member(*, coach: User, member_id: UUID) -> bool:
    return select_coached_members(coach).filter(id=member_id).exists()


def find_member_coach(member_id: UUID) -> CoachProfile | None:
    return CoachProfile.objects.filter(
        build_premium_filter("user__members__"), user__members=member_id
    ).first()


def select_coaches_with_room() -> QuerySet[CoachProfile]:
    """Return the active coaches below their capacity, those with the fewest members first."""
    return (
        CoachProfile.objects.filter(is_active=True, user__is_active=True)
        .annotate(member_count=Count("user__members"))
        .filter(member_count__lt=F("capacity"))
        .order_by("member_count", "user__created_at")
    )


def count_free_slots(coaches_with_room: QuerySet[Any]) -> int:
    """`coaches_with_room` comes from `select_coaches_with_room`."""
    return sum(coach.capacity - coach.member_count for coach in coaches_with_room)


def list_expired_member_ids() -> list[UUID]:
    members = User.objects.filter(
        tier=Tier.PREMIUM, subscription__current_period_end__lte=get_current_time()
    )
    return list(members.values_list("id", flat=True))


def list_unassigned_member_ids() -> list[UUID]:
    members = User.objects.filter(build_premium_filter(), coach=None).order_by("created_at")
    return list(members.values_list("id", flat=True))
