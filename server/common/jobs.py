import logging
from collections.abc import Callable
from datetime import timedelta
from typing import Any, TypeVar

from celery import current_app
from celery.schedules import crontab
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

TaskT = TypeVar("TaskT")


def register_periodic_task(schedule: crontab | timedelta) -> Callable[[TaskT], TaskT]:
    """Add the decorated @shared_task to the beat schedule. Crontab times are UTC."""

    def register_task(task: Any) -> Any:
        current_app.conf.beat_schedule[task.name] = {"task": task.name, "schedule": schedule}
        return task

    return register_task


def enqueue_after_commit(task: Any, *args: Any) -> None:
    """Enqueue task once the transaction commits.

    With Redis down the task is dropped and the request still succeeds, so work that must happen
    also needs a database row that a periodic task sweeps.
    """

    def enqueue_task() -> None:
        try:
            task.delay(*args)
        except OperationalError:
            logger.exception("Could not enqueue %s", task.name)

    transaction.on_commit(enqueue_task)
