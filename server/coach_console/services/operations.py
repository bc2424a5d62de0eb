"""What an operator does in the admin."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from django.db import transaction
from django_otp.plugins.otp_totp.models import TOTPDevice

from accounts.choices import Role
from accounts.limits import MAX_DISPLAY_NAME_LENGTH
from accounts.models import User
from accounts.services.deletion import request_account_deletion
from accounts.tasks import purge_account
from billing.models import CoachProfile
from billing.services.coaches import assign_coach, assign_waiting_members, deactivate_coach
from billing.services.entitlements import lock_coaches
from billing.services.subscriptions import end_premium, grant_premium
from coach_console.models import AuditAction
from coach_console.services.audit import record_event
from common.jobs import enqueue_after_commit


@transaction.atomic
def create_coach(*, email: str, profile: CoachProfile) -> None:
    """Create the account of an unsaved profile. The coach then signs in with an e-mailed code."""
    profile.user = User.objects.create_user(email, role=Role.COACH)
    profile.save()
    update_coach(profile=profile)


@transaction.atomic
def update_coach(*, profile: CoachProfile) -> None:
    """Store the name, credentials and capacity, and fill any new room with waiting members."""
    profile.save(update_fields=["name", "credentials", "capacity"])
    User.objects.filter(id=profile.pk).update(display_name=profile.name[:MAX_DISPLAY_NAME_LENGTH])
    assign_waiting_members()


@transaction.atomic
def reactivate_coach(*, coach: User) -> None:
    CoachProfile.objects.filter(user=coach).update(is_active=True)
    assign_waiting_members()


@transaction.atomic
def deactivate_coaches(*, coaches: Sequence[User]) -> None:
    # All at once, so that no member moves to a coach who is about to be deactivated.
    lock_coaches()
    CoachProfile.objects.filter(user__in=coaches).update(is_active=False)
    for coach in coaches:
        deactivate_coach(coach=coach)


@transaction.atomic
def update_memberships(
    *,
    operator: User,
    members: Iterable[User],
    last_premium_date: date | None = None,
    coach: User | None = None,
) -> None:
    """Apply each argument that is not None to all `members` or, after an error, to none.

    Premium runs to the end of each member's local day.
    """
    for member in members:
        if last_premium_date:
            zone = ZoneInfo(member.time_zone)
            until = datetime.combine(last_premium_date, time(23, 59, 59), zone)
            grant_premium(member=member, until=until, coach=coach)
            record_event(actor=operator, member_id=member.id, action=AuditAction.GRANTED_PREMIUM)
        if coach:
            assign_coach(member=member, coach=coach)
            record_event(actor=operator, member_id=member.id, action=AuditAction.ASSIGNED_COACH)


@transaction.atomic
def delete_account(*, operator: User, user: User) -> None:
    """Do what DELETE /me does, for a request that arrived outside the app."""
    record_event(actor=operator, member_id=user.id, action=AuditAction.DELETED_ACCOUNT)
    request_account_deletion(user=user)
    enqueue_after_commit(purge_account, str(user.id))


@transaction.atomic
def end_membership(*, operator: User, member: User) -> None:
    end_premium(member=member)
    record_event(actor=operator, member_id=member.id, action=AuditAction.ENDED_PREMIUM)


@transaction.atomic
def enrol_operator(*, email: str, password: str) -> TOTPDevice:
    """Create an operator, or replace an operator's password and second factor."""
    operator = User.objects.filter(email=email, is_staff=True).first()
    operator = operator or User.objects.create_superuser(email)
    operator.set_password(password)
    operator.save(update_fields=["password"])
    TOTPDevice.objects.filter(user=operator).delete()
    return TOTPDevice.objects.create(user=operator, name="Authenticator app")
