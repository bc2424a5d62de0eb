from typing import Any
from uuid import UUID

from django.dispatch import receiver

from accounts.choices import Role
from accounts.models import User
from chat.signals import thread_opened
from coach_console.models import AuditAction
from coach_console.services.audit import record_read


@receiver(thread_opened)
def record_thread_read(user: User, thread_id: UUID, **kwargs: Any) -> None:
    if user.role == Role.COACH:
        record_read(actor=user, member_id=thread_id, action=AuditAction.OPENED_MEMBER)
