from datetime import date
from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponseRedirect
from django.urls import reverse
from django.utils.html import format_html

from accounts.choices import Role, Tier
from billing.errors import AssignmentError
from billing.models import CoachProfile
from billing.selectors import is_premium, select_coaches_with_room
from coach_console.admin.base import AccountAdmin
from coach_console.models import AuditAction, Member
from coach_console.services.audit import record_read
from coach_console.services.operations import end_membership, update_membership

MAX_PREMIUM_YEAR_COUNT = 10
LIST_FIELDS = ("email", "display_name", "tier", "get_premium_end", "get_coach_name")


class MembershipForm(forms.ModelForm):
    last_premium_date = forms.DateField(
        label="Grant premium until",
        required=False,
        widget=forms.DateInput({"type": "date"}, format="%Y-%m-%d"),
        help_text="To the end of that day in the member's time zone. Replaces the date above.",
    )
    new_coach = forms.ModelChoiceField(
        select_coaches_with_room(),
        label="Assign to",
        required=False,
        empty_label="No change",
        help_text="Active coaches with room. The previous coach loses access at once.",
    )

    class Meta:
        model = Member
        fields: list[str] = []

    def clean_last_premium_date(self) -> date | None:
        last_date = self.cleaned_data["last_premium_date"]
        today = self.instance.get_local_date()
        if last_date and last_date < today:
            raise forms.ValidationError("That date has passed. Choose today or a later date.")
        if last_date and last_date.year > today.year + MAX_PREMIUM_YEAR_COUNT:
            raise forms.ValidationError(f"Choose a date within {MAX_PREMIUM_YEAR_COUNT} years.")
        return last_date

    def clean_new_coach(self) -> CoachProfile | None:
        coach = self.cleaned_data["new_coach"]
        if coach and not (self.data.get("last_premium_date") or is_premium(self.instance.id)):
            raise forms.ValidationError("Only premium members have a coach. Grant premium too.")
        return coach


class CoachFilter(admin.SimpleListFilter):
    title = "coach"
    parameter_name = "coach"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        coaches = CoachProfile.objects.order_by("name")
        return [("none", "Waiting for a coach"), *((str(row.pk), row.name) for row in coaches)]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Member]) -> QuerySet[Member]:
        if self.value() == "none":
            return queryset.filter(tier=Tier.PREMIUM, coach=None)
        if self.value() in dict(self.lookup_choices):
            return queryset.filter(coach=UUID(self.value()))
        return queryset


class MemberAdmin(AccountAdmin):
    form = MembershipForm
    actions = ["end_premium"]
    allowed_lookups = ("tier__exact", "coach")
    list_display = LIST_FIELDS
    list_filter = ["tier", CoachFilter]
    ordering = ["email"]
    readonly_fields = [*LIST_FIELDS, "created_at", "get_audit_link"]
    search_fields = ["email", "display_name"]
    fieldsets = [
        (None, {"fields": ["email", "display_name", "created_at", "get_audit_link"]}),
        ("Premium", {"fields": ["tier", "get_premium_end", "last_premium_date"]}),
        ("Coach", {"fields": ["get_coach_name", "new_coach"]}),
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Member]:
        members = super().get_queryset(request)
        return members.filter(role=Role.MEMBER, is_active=True, is_staff=False).select_related(
            "subscription", "coach__coach_profile"
        )

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def render_change_form(self, request: Any, context: Any, *args: Any, **kwargs: Any) -> Any:
        record_read(
            actor=request.user, member_id=kwargs["obj"].id, action=AuditAction.OPENED_ACCOUNT
        )
        return super().render_change_form(request, context, *args, **kwargs)

    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        try:
            return super().changeform_view(request, *args, **kwargs)
        except AssignmentError as error:
            # Another change took the coach's last slot after the form was validated.
            self.message_user(request, f"Nothing was saved: {error}.", messages.ERROR)
            return HttpResponseRedirect(request.path)

    def save_model(self, request: Any, obj: Member, form: Any, change: bool) -> None:
        coach = form.cleaned_data["new_coach"]
        update_membership(
            operator=request.user,
            member=obj,
            last_premium_date=form.cleaned_data["last_premium_date"],
            coach=coach and coach.user,
        )

    @admin.display(description="Premium until", ordering="subscription__current_period_end")
    def get_premium_end(self, member: Member) -> date | None:
        if member.tier == Tier.PREMIUM and hasattr(member, "subscription"):
            return member.get_local_date(member.subscription.current_period_end)
        return None

    @admin.display(description="Coach", ordering="coach__coach_profile__name")
    def get_coach_name(self, member: Member) -> str | None:
        return member.coach.coach_profile.name if member.coach else None

    @admin.display(description="Audit log")
    def get_audit_link(self, member: Member) -> str:
        query = {"member__id__exact": member.id}
        url = reverse("admin:coach_console_auditevent_changelist", query=query)
        return format_html('<a href="{}">Who opened this member</a>', url)

    @admin.action(description="End premium now", permissions=["change"])
    def end_premium(self, request: Any, queryset: QuerySet[Member]) -> None:
        members = list(queryset.filter(tier=Tier.PREMIUM))
        for member in members:
            end_membership(operator=request.user, member=member)
        self.message_user(request, f"Premium ended: {len(members)}.")
