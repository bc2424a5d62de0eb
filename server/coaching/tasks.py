from datetime import timedelta
from uuid import UUID

from celery import shared_task

from coaching.selectors import list_due_member_ids
from coaching.services import coach_members, split_into_batches
from common.clock import get_current_time
from common.jobs import register_periodic_task


@shared_task
def coach_batch(member_ids: list[str]) -> None:
    coach_members(member_ids=list(map(UUID, member_ids)), now=get_current_time())


@register_periodic_task(timedelta(minutes=2))
@shared_task
def enqueue_due_batches() -> None:
    """A member stays due until a batch commits, so the next sweep replaces a lost batch."""
    for batch in split_into_batches(list_due_member_ids(get_current_time())):
        coach_batch.delay(list(map(str, batch)))
