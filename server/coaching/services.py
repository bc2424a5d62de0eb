import logging
from collections.abc import Iterator, Sequence
from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from django.db import transaction

from accounts.models import User
from chat.models import Message
from chat.services.automatic import AutomaticMessage, post_automatic_messages
from coaching.engine import plan_messages
from coaching.models import CoachingState
from coaching.selectors import load_snapshots, select_enrolled_members

logger = logging.getLogger(__name__)

BATCH_SIZE = 200
LOCAL_RUN_TIME = time(8)
RETRY_DELAY = timedelta(hours=1)


def split_into_batches(member_ids: Sequence[UUID]) -> Iterator[Sequence[UUID]]:
    for index in range(0, len(member_ids), BATCH_SIZE):
        yield member_ids[index : index + BATCH_SIZE]


@transaction.atomic
def coach_members(
    *, member_ids: Sequence[UUID], now: datetime, ignore_schedule: bool = False
) -> list[Message]:
    """Run the rules for the members who are due, in a constant number of queries.

    A member whose rules raise is logged and retried after RETRY_DELAY. ignore_schedule also runs
    members who are not due; cooldowns and the daily limit still apply.
    """
    members = list(select_enrolled_members().filter(id__in=member_ids).select_related("enrolment"))
    states = _lock_states([member.id for member in members], now)
    due_members = [
        member for member in members if ignore_schedule or states[member.id].next_run_at <= now
    ]

    drafts: list[AutomaticMessage] = []
    for snapshot in load_snapshots(due_members, now):
        state = states[snapshot.member.id]
        try:
            plan = plan_messages(snapshot, state.last_posts, state.message_counts)
            state.next_run_at = calculate_next_run_time(snapshot.member, now)
        except Exception:
            logger.exception("Coaching failed for member %s", snapshot.member.id)
            state.next_run_at = now + RETRY_DELAY
            continue
        state.last_posts, state.message_counts = plan.last_posts, plan.message_counts
        drafts += plan.messages

    # An upsert: `bulk_update` builds one CASE branch for each row, which takes quadratic time.
    CoachingState.objects.bulk_create(
        [states[member.id] for member in due_members],
        update_conflicts=True,
        unique_fields=["member"],
        update_fields=["next_run_at", "last_posts", "message_counts"],
    )
    return post_automatic_messages(drafts, sent_at=now)


def calculate_next_run_time(member: User, now: datetime) -> datetime:
    """Return the first LOCAL_RUN_TIME after now in the member's time zone."""
    local_now = member.get_local_time(now)
    run_date = local_now.date() + timedelta(days=local_now.time() >= LOCAL_RUN_TIME)
    return datetime.combine(run_date, LOCAL_RUN_TIME, local_now.tzinfo).astimezone(UTC)


def _lock_states(member_ids: list[UUID], now: datetime) -> dict[UUID, CoachingState]:
    """Create and lock the members' states, in id order so that two batches cannot deadlock."""
    CoachingState.objects.bulk_create(
        (CoachingState(pk=member_id, next_run_at=now) for member_id in sorted(member_ids)),
        ignore_conflicts=True,
    )
    states = CoachingState.objects.select_for_update().filter(pk__in=member_ids).order_by("pk")
    return {state.pk: state for state in states}
