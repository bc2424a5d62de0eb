from datetime import timedelta
from typing import Any

from django import forms
from django.contrib.admin.forms import AdminAuthenticationForm
from django.http import HttpRequest
from django_otp import devices_for_user, verify_token
from django_otp.admin import OTPAdminSite

from accounts.rules import normalize_email
from coach_console.admin.overview import list_overview_figures
from common.errors import ThrottledError
from common.throttling import RateLimit

LOGIN_LIMIT = RateLimit("operator-login", 10, timedelta(minutes=15), is_shared=True)


class OperatorLoginForm(AdminAuthenticationForm):
    """Takes the password and the code in one step, and does not reveal which one was wrong."""

    otp_token = forms.CharField(
        label="Code from your authenticator app",
        max_length=16,
        widget=forms.TextInput({"autocomplete": "one-time-code", "inputmode": "numeric"}),
    )
    error_messages = {
        **AdminAuthenticationForm.error_messages,
        "invalid_login": "That e-mail, password or code is not right. A code works only once.",
    }

    def clean(self) -> dict[str, Any]:
        if self.errors:
            return self.cleaned_data
        try:
            LOGIN_LIMIT.consume(normalize_email(self.cleaned_data["username"]))
        except ThrottledError as error:
            raise forms.ValidationError(str(error.detail)) from error
        super().clean()

        operator: Any = self.get_user()
        token = "".join(self.cleaned_data["otp_token"].split())
        device = next(devices_for_user(operator), None)
        # On login, django-otp copies `otp_device` to the session.
        operator.otp_device = device and verify_token(operator, device.persistent_id, token)
        if operator.otp_device is None:
            raise self.get_invalid_login_error()
        return self.cleaned_data


class OperatorSite(OTPAdminSite):
    enable_nav_sidebar = False
    index_template = "coach_console/index.html"
    login_form = OperatorLoginForm
    login_template = "coach_console/login.html"
    site_header = "Steadyleaf"
    site_title = "Steadyleaf"
    site_url = None
    index_title = "Operations"

    def index(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return super().index(request, {"figures": list_overview_figures()})
