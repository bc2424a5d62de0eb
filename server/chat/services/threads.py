from collections.abc import Collection
from uuid import UUID

from accounts.choices import Role
from accounts.models import User
from billing.selectors import is_premium
from chat.errors import NotPremiumError
from chat.models import Thread
from chat.selectors import check_thread_access


def create_threads(member_ids: Collection[UUID]) -> None:
    """Create the threads that do not exist yet."""
    Thread.objects.bulk_create(
        (Thread(pk=member_id) for member_id in sorted(member_ids)), ignore_conflicts=True
    )


def lock_threads(member_ids: Collection[UUID]) -> dict[UUID, Thread]:
    """Create and lock the members' threads, in id order so that two batches cannot deadlock."""
    create_threads(member_ids)
    threads = Thread.objects.select_for_update(no_key=True).filter(pk__in=member_ids)
    return {thread.pk: thread for thread in threads.order_by("pk")}


def lock_accessible_thread(*, user: User, thread_id: UUID) -> Thread:
    """Lock a thread for user, or raise NotFound.

    A reassignment or lapse takes the same lock, so access checked after it holds until commit.
    """
    thread = Thread.objects.select_for_update(no_key=True).filter(pk=thread_id).first()
    check_thread_access(user=user, thread_id=thread_id)
    return thread or lock_threads([thread_id])[thread_id]


def check_can_write(user: User) -> None:
    """Raise NotPremiumError for a free member. A coach has access to premium threads only."""
    if user.role == Role.MEMBER and not is_premium(user.id):
        raise NotPremiumError
