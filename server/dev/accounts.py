"""The demo accounts of the repository's dev/accounts.json."""

import json
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.conf import settings

from accounts.models import Enrolment, User
from accounts.serializers import ProfileSerializer
from accounts.services.profiles import update_profile
from common.clock import get_current_time


@dataclass(frozen=True)
class DemoAccount:
    # "member", "premium" or "coach".
    name: str
    user: User
    # The number of days since the member enrolled; 0 for the coach.
    history_day_count: int

    def list_history_dates(self) -> list[date]:
        """Return the member's local dates from enrolment to today, oldest first."""
        today = self.user.get_local_date()
        return [today - timedelta(days=days) for days in range(self.history_day_count, -1, -1)]

    def build_instant(self, local_date: date, hour: int, minute: int = 0) -> datetime:
        return datetime.combine(local_date, time(hour, minute), ZoneInfo(self.user.time_zone))


def read_account_definitions() -> dict[str, dict[str, Any]]:
    return json.loads(settings.DEV_ACCOUNTS_PATH.read_text())


def get_demo_user(name: str) -> User:
    return User.objects.get(email=read_account_definitions()[name]["email"])


def create_demo_account(name: str, definition: dict[str, Any]) -> DemoAccount:
    history = timedelta(days=definition["historyDayCount"])
    user = User.objects.create_user(
        definition["email"], role=definition["role"], created_at=get_current_time() - history
    )
    serializer = ProfileSerializer(data=definition["profile"], partial=True)
    serializer.is_valid(raise_exception=True)
    update_profile(user=user, changes=serializer.validated_data)
    user.refresh_from_db()
    Enrolment.objects.filter(member=user).update(start_date=user.get_local_date() - history)
    return DemoAccount(name=name, user=user, history_day_count=history.days)
