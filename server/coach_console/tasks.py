from datetime import timedelta
from uuid import UUID

from celery import shared_task

from coach_console.services import reminders
from common.jobs import register_periodic_task


@shared_task
def send_coach_reminder(coach_id: str) -> None:
    reminders.send_reminder(coach_id=UUID(coach_id))


@register_periodic_task(timedelta(minutes=10))
@shared_task
def sweep_coach_reminders() -> None:
    for coach_id in reminders.list_due_coach_ids():
        send_coach_reminder.delay(str(coach_id))
