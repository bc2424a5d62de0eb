from uuid import UUID

from accounts.choices import Tier
from accounts.models import User
from billing.models import CoachProfile
from chat import events
from chat.models import SocketConnection
from chat.selectors import select_user_connections
from chat.services.automatic import COACH_ASSIGNED_RULE, post_notice
from chat.services.threads import lock_threads


def apply_entitlement_change(*, member: User, previous_coach_id: UUID | None) -> None:
    """Update the thread and both sides' open sockets after a change of tier or coach."""
    thread = lock_threads([member.id])[member.id]
    if member.tier == Tier.FREE:
        thread.waiting_since = None
        thread.save(update_fields=["waiting_since"])

    joined_connections = SocketConnection.objects.filter(thread=thread)
    joined_sids = list(joined_connections.values_list("sid", flat=True))
    payload = {"threadId": str(thread.pk)}
    events.emit_event(
        "thread:changed", payload, SocketConnection.objects.filter(pk__in=joined_sids)
    )
    events.emit_profile_changed(member_id=member.id)
    if member.coach_id == previous_coach_id:
        return

    if previous_coach_id:
        select_user_connections([previous_coach_id]).filter(thread=thread).update(thread=None)
    for coach_id in (previous_coach_id, member.coach_id):
        events.emit_members_changed(coach_id=coach_id, member_id=member.id)
    if member.coach_id:
        coach = CoachProfile.objects.get(user=member.coach_id)
        post_notice(
            member=member,
            rule=COACH_ASSIGNED_RULE,
            title="Your new coach",
            text=f"{coach.name} is now your coach, and can read your logs and this chat.",
        )
