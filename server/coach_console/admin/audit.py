from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from coach_console.admin.base import AccountAdmin
from coach_console.models import LIST_ACTIONS, AuditEvent


class AuditEventAdmin(AccountAdmin):
    allowed_lookups = ("action__exact", "created_at__gte", "created_at__lt", "member__id__exact")
    fields = ["created_at", "actor_name", "get_actor_email", "action", "get_member_email"]
    list_display = ["created_at", "actor_name", "get_actor_email", "action", "get_member_email"]
    list_display_links = None
    list_filter = ["action", "created_at"]
    list_select_related = ["actor", "member"]
    list_title = "Who opened which member"
    ordering = ["-created_at"]
    search_fields = ["actor_name", "actor__email", "member__email"]
    search_help_text = "Search by a coach's name, or by anyone's e-mail address."
    show_full_result_count = False

    @admin.display(description="Their email")
    def get_actor_email(self, event: AuditEvent) -> str:
        return event.actor.email if event.actor else "Deleted account"

    @admin.display(description="Member")
    def get_member_email(self, event: AuditEvent) -> str:
        if event.action in LIST_ACTIONS:
            return "Whole list"
        return event.member.email if event.member else "Deleted account"

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
