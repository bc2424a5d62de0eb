from datetime import datetime
from uuid import UUID

from django.db import transaction

from accounts.choices import Role, Tier
from accounts.models import User
from billing.errors import AssignmentError, ExpiredReceiptError, ReceiptInUseError
from billing.models import StorePurchase, Subscription, SubscriptionSource, SubscriptionStatus
from billing.selectors import is_premium
from billing.services.entitlements import find_available_coach_id, lock_member, save_entitlement
from billing.verifiers import create_receipt_verifier
from common.clock import get_current_time


def redeem_receipt(*, member: User, receipt: str) -> None:
    """Verify receipt and extend premium to the end of its period. A replay changes nothing."""
    verified = create_receipt_verifier().verify_receipt(receipt)
    period_end = verified.current_period_end
    if period_end <= get_current_time():
        raise ExpiredReceiptError

    with transaction.atomic():
        member = lock_member(member.id)
        purchase, _ = StorePurchase.objects.get_or_create(
            provider_id=verified.provider_id, defaults={"member": member}
        )
        if purchase.member_id != member.id:
            raise ReceiptInUseError
        if purchase.redeemed_period_end and period_end <= purchase.redeemed_period_end:
            return
        purchase.redeemed_period_end = period_end
        purchase.save()
        if not Subscription.objects.filter(member=member, current_period_end__gt=period_end):
            _start_period(member, period_end, SubscriptionSource.STORE, verified.provider_id)


@transaction.atomic
def grant_premium(*, member: User, until: datetime, coach: User | None = None) -> None:
    """Make member premium until `until`, replacing any earlier end date, and assign a coach.

    A member without a coach gets `coach` if that one has room, or else the least-loaded one.
    If no coach has room, `assign_waiting_members` assigns one later.
    """
    if until <= get_current_time():
        raise AssignmentError(f"until must be in the future, got {until.isoformat()}")
    member = lock_member(member.id)
    if member.role != Role.MEMBER or not member.is_active:
        raise AssignmentError(f"user {member.id} is not an active member")
    _start_period(member, until, SubscriptionSource.OPERATOR, provider_id="", coach=coach)


@transaction.atomic
def end_premium(*, member: User) -> None:
    """Cancel member's subscription now and release their coach."""
    member = lock_member(member.id)
    now = get_current_time()
    subscriptions = Subscription.objects.filter(member=member)
    subscriptions.filter(current_period_end__gt=now).update(current_period_end=now)
    subscriptions.update(status=SubscriptionStatus.CANCELED)
    save_entitlement(member=member, tier=Tier.FREE, coach_id=None)


@transaction.atomic
def expire_subscription(*, member_id: UUID) -> None:
    """End premium unless a renewal arrived after the member was listed as expired."""
    member = lock_member(member_id)
    if not is_premium(member_id):
        end_premium(member=member)


def _start_period(
    member: User,
    period_end: datetime,
    source: SubscriptionSource,
    provider_id: str,
    coach: User | None = None,
) -> None:
    Subscription.objects.update_or_create(
        member=member,
        defaults={
            "status": SubscriptionStatus.ACTIVE,
            "source": source,
            "current_period_end": period_end,
            "provider_id": provider_id,
        },
    )
    coach_id = member.coach_id or find_available_coach_id(preferred_coach=coach)
    save_entitlement(member=member, tier=Tier.PREMIUM, coach_id=coach_id)
