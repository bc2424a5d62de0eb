from typing import Any

from django import forms
from django.contrib import admin, messages
from django.db.models import Count, QuerySet
from django.http import HttpRequest, HttpResponse
from django.urls import reverse
from django.utils.html import format_html

from billing.selectors import count_free_slots, select_coaches_with_room
from coach_console.admin.base import get_confirmation_data
from coach_console.admin.filters import ATTENTION_LABELS, build_attention_filter
from coach_console.admin.forms import CoachForm, NewCoachForm
from coach_console.admin.users import UserAdmin
from coach_console.models import Coach
from coach_console.services.operations import (
    create_coach,
    deactivate_coaches,
    reactivate_coach,
    update_coach,
)


def format_member_link(member_count: int, **query: Any) -> str:
    url = reverse("admin:coach_console_member_changelist", query=query)
    return format_html('<a href="{}">{}</a>', url, member_count)


class CoachAdmin(UserAdmin):
    actions = ["deactivate_coaches", "reactivate_coaches", "delete_account"]
    deletion_explanation = (
        "This moves the coach's members to other coaches and removes the coach's notes and saved "
        "replies. It cannot be undone. Their messages and audit entries keep their name."
    )
    list_display = [
        "name",
        "get_email",
        "credentials",
        "get_member_link",
        "capacity",
        "get_overdue_link",
        "get_status",
    ]
    list_title = "Coaches"
    ordering = ["-is_active", "name"]
    readonly_fields = ["get_email", "get_member_link", "get_status"]
    search_fields = ["name", "user__email"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Coach]:
        coaches = super().get_queryset(request).filter(user__is_active=True)
        is_overdue = build_attention_filter("overdue", "user__members__")
        return coaches.select_related("user").annotate(
            member_count=Count("user__members"),
            overdue_count=Count("user__members", filter=is_overdue),
        )

    def describe_row(self, row: Coach) -> str:
        return f"{row.name} ({row.user.email})"

    def get_fields(self, request: HttpRequest, obj: Coach | None = None) -> list[Any]:
        if obj is None:
            return ["email", *CoachForm.Meta.fields]
        return [*CoachForm.Meta.fields, *self.readonly_fields]

    def get_form(
        self, request: HttpRequest, obj: Coach | None = None, change: bool = False, **kwargs: Any
    ) -> Any:
        return super().get_form(request, obj, change, form=CoachForm if obj else NewCoachForm)

    def save_model(self, request: HttpRequest, obj: Coach, form: Any, change: bool) -> None:
        if change:
            update_coach(profile=obj)
        else:
            create_coach(email=form.cleaned_data["email"], profile=obj)

    @admin.display(description="Email")
    def get_email(self, coach: Coach) -> str:
        return coach.user.email

    @admin.display(description="Members", ordering="member_count")
    def get_member_link(self, coach: Any) -> str:
        return format_member_link(coach.member_count, coach=coach.pk)

    @admin.display(description=ATTENTION_LABELS["overdue"], ordering="overdue_count")
    def get_overdue_link(self, coach: Any) -> str:
        return format_member_link(coach.overdue_count, coach=coach.pk, attention="overdue")

    @admin.display(description="Status", ordering="is_active")
    def get_status(self, coach: Coach) -> str:
        return "Active" if coach.is_active else "Deactivated"

    @admin.action(description="Deactivate, and move their members…", permissions=["change"])
    def deactivate_coaches(self, request: Any, queryset: QuerySet[Any]) -> HttpResponse | None:
        form = forms.Form(get_confirmation_data(request))
        if not form.is_valid():
            member_count = sum(coach.member_count for coach in queryset)
            other_coaches = select_coaches_with_room().exclude(pk__in=queryset.values("pk"))
            explanation = (
                f"Members to move: {member_count}. Room with the other coaches: "
                f"{count_free_slots(other_coaches)}. Each member goes to the coach with the fewest "
                "members, or waits if nobody has room. Reactivating does not bring them back. To "
                "choose their next coach, first assign them from the Members page."
            )
            return self.render_confirmation(
                request, queryset, form, title="Deactivate", explanation=explanation
            )
        coaches = list(queryset)
        deactivate_coaches(coaches=[coach.user for coach in coaches])
        for coach in coaches:
            self.log_change(request, coach, "Deactivated.")
        message = f"Coaches deactivated and signed out: {len(coaches)}."
        self.message_user(request, message, messages.SUCCESS)
        self.warn_of_unassigned_members(request)
        return None

    @admin.action(description="Reactivate", permissions=["change"])
    def reactivate_coaches(self, request: HttpRequest, queryset: QuerySet[Coach]) -> None:
        coaches = list(queryset)
        for coach in coaches:
            reactivate_coach(coach=coach.user)
            self.log_change(request, coach, "Reactivated.")
        self.message_user(request, f"Coaches reactivated: {len(coaches)}.")
