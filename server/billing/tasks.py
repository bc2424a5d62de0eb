from datetime import timedelta

from celery import shared_task

from billing.selectors import list_expired_member_ids
from billing.services.coaches import assign_waiting_members
from billing.services.subscriptions import expire_subscription
from common.jobs import register_periodic_task


@register_periodic_task(timedelta(minutes=1))
@shared_task
def sweep_subscriptions() -> None:
    """End expired subscriptions, then give the freed slots to members who wait for a coach."""
    for member_id in list_expired_member_ids():
        expire_subscription(member_id=member_id)
    assign_waiting_members()
