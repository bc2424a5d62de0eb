from typing import Any

from django.db import transaction

from accounts import rules
from accounts.models import Enrolment, User


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    """Apply validated changes to the stored profile and return it.

    The change that completes onboarding creates the enrolment and sets the default carb target.
    The carb target is raised to the minimum for pregnancy or breastfeeding.
    """
    user = User.objects.select_for_update(no_key=True).get(id=user.id)
    was_onboarded = user.is_onboarded
    for field_name, value in changes.items():
        setattr(user, field_name, value)

    if user.is_onboarded and not was_onboarded:
        Enrolment.objects.get_or_create(member=user, defaults={"start_date": user.get_local_date()})
        if "daily_carb_g" not in changes:
            user.daily_carb_g = rules.DEFAULT_DAILY_CARB_G[user.sex]
    user.daily_carb_g = max(user.daily_carb_g, rules.MIN_DAILY_CARB_G[user.maternity_status])

    user.save(update_fields={*changes, "daily_carb_g"})
    return user
