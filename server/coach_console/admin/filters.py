from datetime import timedelta
from typing import Any
from uuid import UUID

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest

from billing.models import CoachProfile, SubscriptionSource
from billing.selectors import build_premium_filter
from coach_console.models import Member
from coach_console.rules import OVERDUE_AFTER
from common.clock import get_current_time

GRANT_NOTICE_PERIOD = timedelta(days=14)
ATTENTION_LABELS = {
    "unassigned": "Premium with no coach",
    "overdue": "No reply for over 24 hours",
    "expiring": f"Grant ends within {GRANT_NOTICE_PERIOD.days} days",
}


def build_attention_filter(reason: str, member_path: str = "") -> Q:
    """Match the premium members with `reason`, which is a key of ATTENTION_LABELS."""
    now = get_current_time()
    lookups_by_reason: dict[str, dict[str, Any]] = {
        "unassigned": {"coach": None},
        "overdue": {"thread__waiting_since__lt": now - OVERDUE_AFTER},
        # A store subscription renews by itself.
        "expiring": {
            "subscription__source": SubscriptionSource.OPERATOR,
            "subscription__current_period_end__lte": now + GRANT_NOTICE_PERIOD,
        },
    }
    lookups = {member_path + name: value for name, value in lookups_by_reason[reason].items()}
    return build_premium_filter(member_path) & Q(**lookups)


class AttentionFilter(admin.SimpleListFilter):
    title = "what needs attention"
    parameter_name = "attention"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return list(ATTENTION_LABELS.items())

    def queryset(self, request: HttpRequest, queryset: QuerySet[Member]) -> QuerySet[Member]:
        reason = self.value() or ""
        if reason in ATTENTION_LABELS:
            return queryset.filter(build_attention_filter(reason))
        return queryset


class CoachFilter(admin.SimpleListFilter):
    title = "coach"
    parameter_name = "coach"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        coaches = CoachProfile.objects.filter(is_active=True).order_by("name")
        return [("none", "Waiting for a coach"), *((str(row.pk), row.name) for row in coaches)]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Member]) -> QuerySet[Member]:
        if self.value() == "none":
            return queryset.filter(build_attention_filter("unassigned"))
        if self.value() in dict(self.lookup_choices):
            return queryset.filter(coach=UUID(self.value()))
        return queryset.none() if self.value() else queryset
