"""E-mails a coach whose members are waiting, since a closed app raises no alert."""

from contextlib import suppress
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.core.mail import send_mail
from django.db import transaction
from django.db.models import Count, Min, QuerySet
from django.template.loader import render_to_string

from billing.models import CoachProfile
from billing.selectors import build_premium_filter, select_coached_members
from coach_console.models import CoachReminder
from common.clock import get_current_time

REMINDER_DELAY = timedelta(hours=2)
MIN_REMINDER_INTERVAL = timedelta(hours=6)


def list_due_coach_ids() -> list[UUID]:
    return list(_select_due_coaches().values_list("pk", flat=True))


@transaction.atomic
def send_reminder(*, coach_id: UUID) -> None:
    """Send the e-mail if it is due. A failure rolls back, so that the next sweep tries again."""
    # The row's lock lets only one of two concurrent tasks find the e-mail due.
    reminder, _ = CoachReminder.objects.select_for_update().get_or_create(coach_id=coach_id)
    profile = _select_due_coaches().filter(pk=coach_id).first()
    if profile is None:
        return
    reminder.sent_at = get_current_time()
    reminder.save()

    figures = select_coached_members(profile.user).aggregate(
        waiting_count=Count("thread__waiting_since"), waiting_since=Min("thread__waiting_since")
    )
    if figures["waiting_since"] is None:
        return
    hour_count = (reminder.sent_at - figures["waiting_since"]) // timedelta(hours=1)
    context = {"waiting_count": figures["waiting_count"], "hour_count": hour_count}
    # A retry cannot help an address that the mail server refuses.
    with suppress(SMTPRecipientsRefused):
        send_mail(
            subject="Members are waiting for you in Steadyleaf",
            message=render_to_string("coach_console/waiting_members.txt", context),
            from_email=None,
            recipient_list=[profile.user.email],
        )


def _select_due_coaches() -> QuerySet[CoachProfile]:
    now = get_current_time()
    return (
        CoachProfile.objects.filter(
            build_premium_filter("user__members__"),
            is_active=True,
            user__reply_alerts_enabled=True,
            user__members__thread__waiting_since__lte=now - REMINDER_DELAY,
        )
        .exclude(user__coach_reminder__sent_at__gt=now - MIN_REMINDER_INTERVAL)
        .distinct()
    )
