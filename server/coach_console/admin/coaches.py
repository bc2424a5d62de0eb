from typing import Any

from django import forms
from django.contrib import admin, messages
from django.db.models import Count, QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html

from accounts.models import User
from accounts.rules import normalize_email
from billing.selectors import list_unassigned_member_ids
from billing.services.coaches import deactivate_coach
from coach_console.admin.base import AccountAdmin
from coach_console.limits import MAX_COACH_CAPACITY
from coach_console.models import Coach
from coach_console.services.operations import create_coach, reactivate_coach, update_coach


class CoachForm(forms.ModelForm):
    capacity = forms.IntegerField(
        min_value=0,
        max_value=MAX_COACH_CAPACITY,
        initial=Coach._meta.get_field("capacity").default,
        help_text="The most members at one time. Lowering it moves nobody.",
    )

    class Meta:
        model = Coach
        fields = ["name", "credentials", "capacity"]
        help_texts = {"credentials": "Members see this under the coach's name."}


class NewCoachForm(CoachForm):
    email = forms.EmailField(
        max_length=254, help_text="The coach signs in to the app with a code sent to this address."
    )

    def clean_email(self) -> str:
        email = normalize_email(self.cleaned_data["email"])
        if User.objects.filter(email=email).exists():
            raise forms.ValidationError("This address already has an account. Use another one.")
        return email


class CoachAdmin(AccountAdmin):
    actions = ["deactivate_coaches", "reactivate_coaches"]
    allowed_lookups = ("is_active__exact",)
    list_display = ["name", "get_email", "credentials", "get_member_link", "capacity", "is_active"]
    list_filter = ["is_active"]
    ordering = ["-is_active", "name"]
    readonly_fields = ["get_email", "get_member_link", "is_active"]
    search_fields = ["name", "user__email"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Coach]:
        coaches = super().get_queryset(request).filter(user__is_active=True)
        return coaches.select_related("user").annotate(member_count=Count("user__members"))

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
        url = reverse("admin:coach_console_member_changelist", query={"coach": coach.pk})
        return format_html('<a href="{}">{}</a>', url, coach.member_count)

    @admin.action(description="Deactivate, and move their members", permissions=["change"])
    def deactivate_coaches(self, request: HttpRequest, queryset: QuerySet[Coach]) -> None:
        coaches = list(queryset)
        # All at once, so that no member moves to a coach who is about to be deactivated.
        Coach.objects.filter(pk__in=[coach.pk for coach in coaches]).update(is_active=False)
        for coach in coaches:
            deactivate_coach(coach=coach.user)
            self.log_change(request, coach, "Deactivated.")
        self.message_user(request, f"Coaches deactivated and signed out: {len(coaches)}.")
        if waiting_count := len(list_unassigned_member_ids()):
            message = f"Premium members with no coach: {waiting_count}. Add a coach or capacity."
            self.message_user(request, message, messages.WARNING)

    @admin.action(description="Reactivate", permissions=["change"])
    def reactivate_coaches(self, request: HttpRequest, queryset: QuerySet[Coach]) -> None:
        coaches = list(queryset)
        for coach in coaches:
            reactivate_coach(coach=coach.user)
            self.log_change(request, coach, "Reactivated.")
        self.message_user(request, f"Coaches reactivated: {len(coaches)}.")
