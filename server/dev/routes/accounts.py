import time

from django.urls import path
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import LoginCode
from accounts.serializers import LoginCodeSerializer
from common.clock import get_current_time
from common.serializers import Serializer, validate_input
from dev.clock import get_clock_offset, set_clock_offset
from dev.mailbox import find_newest_code, list_messages
from dev.views import DevView

DELIVERY_TIMEOUT_SECONDS = 12
POLL_INTERVAL_SECONDS = 0.05
MAX_OFFSET_SECONDS = 50 * 365 * 24 * 60 * 60


class MailboxView(DevView):
    def get(self, request: Request) -> Response:
        """Return the newest code, after waiting for the worker to send a requested one."""
        email = validate_input(LoginCodeSerializer, request.query_params)["email"]
        deadline = time.monotonic() + DELIVERY_TIMEOUT_SECONDS
        while _is_delivery_pending(email):
            if time.monotonic() > deadline:
                raise NotFound(f"The code for {email} is unsent. Is the Celery worker running?")
            time.sleep(POLL_INTERVAL_SECONDS)
        code = find_newest_code(email)
        if code is None:
            raise NotFound(f"No code was sent to {email}.")
        return Response({"code": code})


def _is_delivery_pending(email: str) -> bool:
    login_code = LoginCode.objects.filter(email=email).order_by("id").last()
    return login_code is not None and login_code.sent_at is None


class MailListView(DevView):
    def get(self, request: Request) -> Response:
        email = validate_input(LoginCodeSerializer, request.query_params)["email"]
        return Response({"results": list_messages(email)})


class ClockSerializer(Serializer):
    offset_seconds = serializers.FloatField(
        min_value=-MAX_OFFSET_SECONDS, max_value=MAX_OFFSET_SECONDS
    )


class ClockView(DevView):
    def get(self, request: Request) -> Response:
        return Response({"offsetSeconds": get_clock_offset()})

    def post(self, request: Request) -> Response:
        set_clock_offset(validate_input(ClockSerializer, request.data)["offset_seconds"])
        return Response({"now": get_current_time()})


urlpatterns = [
    path("mailbox", MailboxView.as_view()),
    path("mailbox/messages", MailListView.as_view()),
    path("clock", ClockView.as_view()),
]
