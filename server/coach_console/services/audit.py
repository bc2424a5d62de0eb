from uuid import UUID

from accounts.models import User
from coach_console.limits import AUDIT_READ_WINDOW
from coach_console.models import AuditAction, AuditEvent
from common.clock import get_current_time


def record_event(*, actor: User, member_id: UUID | None, action: AuditAction) -> None:
    actor_name = "Operator" if actor.is_staff else actor.coach_profile.name
    AuditEvent.objects.create(
        actor_id=actor.id, actor_name=actor_name, member_id=member_id, action=action
    )


def record_read(*, actor: User, member_id: UUID | None, action: AuditAction) -> None:
    """Record a read, unless the same one was recorded within AUDIT_READ_WINDOW."""
    recent_events = AuditEvent.objects.filter(
        actor_id=actor.id,
        member_id=member_id,
        action=action,
        created_at__gt=get_current_time() - AUDIT_READ_WINDOW,
    )
    if not recent_events.exists():
        record_event(actor=actor, member_id=member_id, action=action)
