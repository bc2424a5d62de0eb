from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from accounts.choices import Role


class IsMember(BasePermission):
    def has_permission(self, request: Request, view: object) -> bool:
        return getattr(request.user, "role", None) == Role.MEMBER


class IsCoach(BasePermission):
    def has_permission(self, request: Request, view: object) -> bool:
        return getattr(request.user, "role", None) == Role.COACH
