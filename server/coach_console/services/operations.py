"""What an operator does in the admin."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from django.db import transaction
from django_otp.plugins.otp_totp.models import TOTPDevice

from accounts.choices import Role
from accounts.limits import MAX_DISPLAY_NAME_LENGTH
from accounts.models import User
from billing.models import CoachProfile
from billing.services.coaches import assign_coach, assign_waiting_members
from billing.services.subscriptions import end_premium, grant_premium
from coach_console.models import AuditAction
from coach_console.services.audit import record_event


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
def update_membership(
    *, operator: User, member: User, last_premium_date: date | None, coach: User | None
) -> None:
    """Apply each argument that is not None. Premium runs to the end of the member's local day."""
    if last_premium_date:
        until = datetime.combine(last_premium_date, time(23, 59, 59), ZoneInfo(member.time_zone))
        grant_premium(member=member, until=until)
        record_event(actor=operator, member_id=member.id, action=AuditAction.GRANTED_PREMIUM)
    if coach:
        assign_coach(member=member, coach=coach)
        record_event(actor=operator, member_id=member.id, action=AuditAction.ASSIGNED_COACH)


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
