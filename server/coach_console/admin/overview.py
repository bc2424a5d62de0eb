"""The figures at the top of the admin's home page."""

from dataclasses import dataclass

from django.urls import reverse

from billing.selectors import count_free_slots, select_coaches_with_room
from coach_console.admin.filters import ATTENTION_LABELS, AttentionFilter, build_attention_filter
from coach_console.models import Member


@dataclass(frozen=True)
class OverviewFigure:
    label: str
    count: int
    url: str
    needs_attention: bool


def list_overview_figures() -> list[OverviewFigure]:
    figures = []
    for reason, label in ATTENTION_LABELS.items():
        count = Member.objects.filter(build_attention_filter(reason)).count()
        query = {AttentionFilter.parameter_name: reason}
        url = reverse("admin:coach_console_member_changelist", query=query)
        figures.append(OverviewFigure(label, count, url, needs_attention=count > 0))

    free_slot_count = count_free_slots(select_coaches_with_room())
    url = reverse("admin:coach_console_coach_changelist")
    return [
        *figures,
        OverviewFigure("Room with coaches", free_slot_count, url, free_slot_count == 0),
    ]
