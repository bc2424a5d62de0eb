from typing import Any

from django.dispatch import receiver

from accounts.choices import Role
from accounts.models import User
from accounts.signals import account_deletion_requested
from billing.services.coaches import deactivate_coach
from billing.services.subscriptions import end_premium


@receiver(account_deletion_requested)
def release_deleted_account(user: User, **kwargs: Any) -> None:
    if user.role == Role.COACH:
        deactivate_coach(coach=user)
    else:
        end_premium(member=user)
