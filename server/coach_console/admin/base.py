from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.helpers import ACTION_CHECKBOX_NAME
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.response import TemplateResponse

# The button of the confirmation page. A request without it is the action's first step.
CONFIRMATION_PARAMETER = "confirm"
MAX_LISTED_NAME_COUNT = 10


class AccountAdmin(admin.ModelAdmin):
    """Base of each admin whose model leads to `User`, which also holds the health profile."""

    # The query parameters that the list may be filtered by.
    allowed_lookups: tuple[str, ...] = ()
    list_title: str

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        # By default every column is allowed, so `?condition=type2` would reveal who has it.
        return lookup in self.allowed_lookups

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return super().changelist_view(request, {"title": self.list_title})

    def describe_row(self, row: Any) -> str:
        return str(row)

    def render_confirmation(
        self,
        request: HttpRequest,
        queryset: QuerySet[Any],
        form: forms.Form,
        *,
        title: str,
        explanation: str,
    ) -> TemplateResponse:
        """Render the page that lists an action's rows and posts the action again with `form`."""
        names = [self.describe_row(row) for row in queryset[:MAX_LISTED_NAME_COUNT]]
        context = {
            **self.admin_site.each_context(request),
            "opts": self.opts,
            "title": title,
            "explanation": explanation,
            "form": form,
            "names": names,
            "unlisted_count": queryset.count() - len(names),
            "selection": [
                (name, value)
                for name in ["action", "select_across", ACTION_CHECKBOX_NAME]
                for value in request.POST.getlist(name)
            ],
        }
        return TemplateResponse(request, "coach_console/confirm_action.html", context)


def get_confirmation_data(request: HttpRequest) -> Any:
    """Return the data for an action's form, or None, which leaves it unbound, on the first step."""
    return request.POST if CONFIRMATION_PARAMETER in request.POST else None
