from typing import Any

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse

from accounts.models import User
from billing.selectors import list_unassigned_member_ids
from coach_console.admin.base import AccountAdmin, get_confirmation_data
from coach_console.admin.forms import DeletionForm
from coach_console.services.operations import delete_account


class UserAdmin(AccountAdmin):
    """What the member and coach admins share. A row's primary key is its user's id."""

    deletion_explanation: str

    def warn_of_unassigned_members(self, request: HttpRequest) -> None:
        if unassigned_count := len(list_unassigned_member_ids()):
            message = f"Premium members with no coach: {unassigned_count}. Add a coach or capacity."
            self.message_user(request, message, messages.WARNING)

    @admin.action(description="Delete account…", permissions=["change"])
    def delete_account(self, request: Any, queryset: QuerySet[Any]) -> HttpResponse | None:
        if queryset.count() != 1:
            self.message_user(request, "Delete one account at a time.", messages.ERROR)
            return None
        user = User.objects.get(id=queryset.get().pk)
        form = DeletionForm(get_confirmation_data(request), user=user)
        if not form.is_valid():
            return self.render_confirmation(
                request,
                queryset,
                form,
                title="Delete account",
                explanation=self.deletion_explanation,
            )
        delete_account(operator=request.user, user=user)
        self.message_user(request, "The account is deleted.", messages.SUCCESS)
        self.warn_of_unassigned_members(request)
        return None
