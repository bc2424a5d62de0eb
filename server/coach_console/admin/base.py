from typing import Any

from django.contrib import admin
from django.http import HttpRequest


class AccountAdmin(admin.ModelAdmin):
    """Base of each admin whose model leads to `User`, which also holds the health profile."""

    # The query parameters that the list may be filtered by.
    allowed_lookups: tuple[str, ...] = ()

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        # By default every column is allowed, so `?condition=type2` would reveal who has it.
        return lookup in self.allowed_lookups

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
