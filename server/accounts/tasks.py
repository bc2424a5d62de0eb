from datetime import timedelta

from celery import shared_task
from celery.schedules import crontab
from django.core.management import call_command
from django.db import OperationalError

from accounts.services import deletion, login, sessions
from common.jobs import register_periodic_task


# SMTPException is an OSError.
@shared_task(autoretry_for=(OSError, OperationalError), max_retries=4, retry_backoff=True)
def send_login_code(login_code_id: int) -> None:
    login.send_login_code(login_code_id=login_code_id)


@register_periodic_task(timedelta(seconds=30))
@shared_task
def sweep_login_codes() -> None:
    """Delete expired codes, and enqueue those whose task was lost or ran out of retries."""
    login.delete_expired_login_codes()
    for login_code_id in login.list_unsent_login_code_ids():
        send_login_code.delay(login_code_id)


@register_periodic_task(crontab(minute="15"))
@shared_task
def delete_expired_sessions() -> None:
    sessions.delete_expired_sessions()
    call_command("clearsessions")


@shared_task
def purge_account(user_id: str) -> None:
    deletion.purge_account(user_id=user_id)


@register_periodic_task(crontab(minute="*/10"))
@shared_task
def sweep_deleted_accounts() -> None:
    for user_id in deletion.list_deleted_user_ids():
        purge_account.delay(str(user_id))
