from typing import Any

from django import forms
from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.urls import reverse
from django.utils.formats import date_format
from django.utils.html import format_html

from accounts.choices import Role, Tier
from billing.errors import AssignmentError
from billing.selectors import build_premium_filter
from coach_console.admin.base import get_confirmation_data
from coach_console.admin.filters import AttentionFilter, CoachFilter
from coach_console.admin.forms import AssignmentForm, GrantForm, MembershipForm
from coach_console.admin.users import UserAdmin
from coach_console.models import AuditAction, Member
from coach_console.services.audit import record_read
from coach_console.services.operations import end_membership, update_memberships

LIST_FIELDS = ("email", "display_name", "tier", "get_premium_end", "get_coach_name")


class MemberAdmin(UserAdmin):
    form = MembershipForm
    actions = ["grant_premium", "assign_coach", "end_premium", "delete_account"]
    allowed_lookups = ("tier__exact", "coach", "attention")
    deletion_explanation = (
        "This removes the member's logs, chat and photos, and cannot be undone. First check that "
        "the request came from this address. The member must cancel a store subscription "
        "themselves, in their app store."
    )
    list_display = LIST_FIELDS
    list_filter = [AttentionFilter, "tier", CoachFilter]
    list_title = "Members"
    ordering = ["email"]
    readonly_fields = [*LIST_FIELDS, "created_at", "get_audit_link"]
    search_fields = ["email", "display_name"]
    search_help_text = "By address or name. A member appears after their first sign-in to the app."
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

    def describe_row(self, row: Member) -> str:
        return row.email

    def changelist_view(self, request: Any, extra_context: Any = None) -> Any:
        record_read(actor=request.user, member_id=None, action=AuditAction.LISTED_ACCOUNTS)
        try:
            return super().changelist_view(request)
        except AssignmentError:
            return self.report_assignment_conflict(request)

    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        try:
            return super().changeform_view(request, *args, **kwargs)
        except AssignmentError:
            return self.report_assignment_conflict(request)

    def report_assignment_conflict(self, request: HttpRequest) -> HttpResponse:
        """Answer a request whose member or coach changed after its form was validated."""
        message = "Nothing was saved, because the coach or a member has just changed. Try again."
        self.message_user(request, message, messages.ERROR)
        return HttpResponseRedirect(request.get_full_path())

    def render_change_form(self, request: Any, context: Any, *args: Any, **kwargs: Any) -> Any:
        member = kwargs["obj"]
        record_read(actor=request.user, member_id=member.id, action=AuditAction.OPENED_ACCOUNT)
        context.update(title=member.email, subtitle=None)
        return super().render_change_form(request, context, *args, **kwargs)

    def save_model(self, request: Any, obj: Member, form: Any, change: bool) -> None:
        coach = form.cleaned_data["new_coach"]
        update_memberships(
            operator=request.user,
            members=[obj],
            last_premium_date=form.cleaned_data["last_premium_date"],
            coach=coach and coach.user,
        )
        self.warn_of_unassigned_members(request)

    @admin.display(description="Premium until", ordering="subscription__current_period_end")
    def get_premium_end(self, member: Member) -> str:
        if member.tier == Tier.PREMIUM and hasattr(member, "subscription"):
            return date_format(member.get_local_date(member.subscription.current_period_end))
        return self.get_empty_value_display()

    @admin.display(description="Coach", ordering="coach__coach_profile__name")
    def get_coach_name(self, member: Member) -> str:
        if member.coach:
            return member.coach.coach_profile.name
        is_unassigned = member.tier == Tier.PREMIUM
        return "Waiting for a coach" if is_unassigned else self.get_empty_value_display()

    @admin.display(description="Audit log")
    def get_audit_link(self, member: Member) -> str:
        query = {"member__id__exact": member.id}
        url = reverse("admin:coach_console_auditevent_changelist", query=query)
        return format_html('<a href="{}">Who opened this member</a>', url)

    def select_premium_members(
        self, request: HttpRequest, queryset: QuerySet[Member]
    ) -> QuerySet[Member]:
        """Return the premium members of an action's selection, and report it if there is none."""
        members = queryset.filter(build_premium_filter())
        if not members.exists():
            self.message_user(request, "None of those members has Premium.", messages.WARNING)
        return members

    @admin.action(description="Grant or extend Premium…", permissions=["change"])
    def grant_premium(self, request: Any, queryset: QuerySet[Member]) -> HttpResponse | None:
        form = GrantForm(get_confirmation_data(request), members=queryset)
        if not form.is_valid():
            explanation = "Each member without a coach gets the one with the fewest members."
            return self.render_confirmation(
                request, queryset, form, title="Grant Premium", explanation=explanation
            )
        members = list(queryset)
        last_date = form.cleaned_data["last_premium_date"]
        update_memberships(operator=request.user, members=members, last_premium_date=last_date)
        message = f"Members with Premium until {date_format(last_date)}: {len(members)}."
        self.message_user(request, message, messages.SUCCESS)
        self.warn_of_unassigned_members(request)
        return None

    @admin.action(description="Assign to a coach…", permissions=["change"])
    def assign_coach(self, request: Any, queryset: QuerySet[Member]) -> HttpResponse | None:
        members = self.select_premium_members(request, queryset)
        if not members:
            return None
        form = AssignmentForm(get_confirmation_data(request), members=members)
        if not form.is_valid():
            explanation = (
                "Each of these Premium members is told in their chat. Their previous coach loses "
                "access at once, and that coach's private notes are not handed over."
            )
            return self.render_confirmation(
                request, members, form, title="Assign to a coach", explanation=explanation
            )
        coach = form.cleaned_data["new_coach"]
        update_memberships(operator=request.user, members=members, coach=coach.user)
        message = f"Members assigned to {coach.name}: {len(members)}."
        self.message_user(request, message, messages.SUCCESS)
        return None

    @admin.action(description="End Premium…", permissions=["change"])
    def end_premium(self, request: Any, queryset: QuerySet[Member]) -> HttpResponse | None:
        members = self.select_premium_members(request, queryset)
        if not members:
            return None
        form = forms.Form(get_confirmation_data(request))
        if not form.is_valid():
            explanation = (
                "The chat of each of these Premium members becomes read-only now, and their coach "
                "loses access. This does not stop a store's billing."
            )
            return self.render_confirmation(
                request, members, form, title="End Premium", explanation=explanation
            )
        for member in members:
            end_membership(operator=request.user, member=member)
        self.message_user(request, f"Premium ended: {len(members)}.", messages.SUCCESS)
        return None
