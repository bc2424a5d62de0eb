from django.db import models

from accounts.models import User
from billing.models import CoachProfile
from chat.models import MAX_MESSAGE_LENGTH
from coach_console.limits import MAX_NOTE_LENGTH
from common.clock import get_current_time


class CoachText(models.Model):
    """Text that only its author can read. The phone chooses `id`, so a retry adds no row."""

    row_id = models.BigAutoField(primary_key=True)
    id = models.UUIDField()
    coach = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    created_at = models.DateTimeField(default=get_current_time)

    class Meta:
        abstract = True


class CoachNote(CoachText):
    member = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    text = models.CharField(max_length=MAX_NOTE_LENGTH)

    class Meta:
        unique_together = [("coach", "member", "id")]


class SavedReply(CoachText):
    text = models.CharField(max_length=MAX_MESSAGE_LENGTH)

    class Meta:
        unique_together = [("coach", "id")]


class TargetChange(models.Model):
    member = models.ForeignKey(User, on_delete=models.CASCADE, related_name="target_changes")
    coach = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    # A copy, so that a change keeps its author after the coach's account is deleted.
    coach_name = models.CharField(max_length=80)
    # The name of the `User` field.
    target = models.CharField(max_length=32)
    # Null for a goal weight that the programme sets.
    previous_value = models.FloatField(null=True)
    value = models.FloatField(null=True)
    changed_at = models.DateTimeField(default=get_current_time)


class CoachReminder(models.Model):
    """When a coach was last e-mailed about waiting members.

    Not a column of CoachProfile, whose lock every assignment takes: this row's is held during SMTP.
    """

    coach = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="coach_reminder"
    )
    sent_at = models.DateTimeField(null=True)


class AuditAction(models.TextChoices):
    LISTED_MEMBERS = "listed_members", "Coach viewed their member list"
    OPENED_MEMBER = "opened_member", "Coach opened the member"
    CHANGED_TARGETS = "changed_targets", "Coach changed targets"
    RESOLVED_MESSAGES = "resolved_messages", "Coach set or undid No reply needed"
    LISTED_ACCOUNTS = "listed_accounts", "Operator viewed the member list"
    OPENED_ACCOUNT = "opened_account", "Operator opened the account"
    GRANTED_PREMIUM = "granted_premium", "Operator granted premium"
    ENDED_PREMIUM = "ended_premium", "Operator ended premium"
    ASSIGNED_COACH = "assigned_coach", "Operator assigned a coach"
    DELETED_ACCOUNT = "deleted_account", "Operator deleted the account"


# Events of these actions cover many members and link to none.
LIST_ACTIONS = (AuditAction.LISTED_MEMBERS, AuditAction.LISTED_ACCOUNTS)


class AuditEvent(models.Model):
    """Who opened or changed which member. It holds no health values and outlives both accounts."""

    actor = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    # A copy, so that a coach who deletes their account stays identifiable.
    actor_name = models.CharField("who", max_length=80)
    member = models.ForeignKey(
        User, null=True, on_delete=models.SET_NULL, related_name="+", db_index=False
    )
    action = models.CharField(max_length=32, choices=AuditAction)
    created_at = models.DateTimeField("time (UTC)", default=get_current_time, db_index=True)

    class Meta:
        indexes = [models.Index(fields=["member", "created_at"])]


class Member(User):
    """A member's account as the operator's admin lists it."""

    class Meta:
        proxy = True

    def __str__(self) -> str:
        # The admin's own history stores this string and keeps it after the account is deleted.
        return f"Member {str(self.id)[:8]}"


class Coach(CoachProfile):
    class Meta:
        proxy = True
        verbose_name_plural = "coaches"
