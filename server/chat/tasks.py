from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.schedules import crontab

from chat.services import alerts, uploads
from common.jobs import register_periodic_task


@shared_task
def send_reply_alerts(thread_id: str) -> None:
    alerts.send_due_alerts(thread_id=UUID(thread_id))


@register_periodic_task(timedelta(minutes=1))
@shared_task
def sweep_reply_alerts() -> None:
    """Enqueue the e-mails that are due, and the pushes whose task failed or was lost."""
    for thread_id in alerts.list_due_thread_ids():
        send_reply_alerts.delay(str(thread_id))


@register_periodic_task(crontab(hour="3", minute="40"))
@shared_task
def delete_unsent_uploads() -> None:
    uploads.delete_unsent_uploads()
