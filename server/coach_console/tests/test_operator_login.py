from io import StringIO
from unittest.mock import patch

import pytest
from django.core.management import CommandError, call_command
from django_otp.plugins.otp_totp.models import TOTPDevice

from accounts.models import User
from coach_console.admin.site import LOGIN_LIMIT
from coach_console.tests.support import OPERATOR_EMAIL, OPERATOR_PASSWORD, generate_code

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-01-20T12:00:05Z", tick=False)


def can_sign_in(client, device, **overrides):
    values = {
        "username": OPERATOR_EMAIL,
        "password": OPERATOR_PASSWORD,
        "otp_token": generate_code(device.bin_key),
    }
    client.logout()
    client.post("/admin/login/", {**values, **overrides})
    return client.get("/admin/").status_code == 200


def test_password_and_code_sign_in(client, operator_device):
    assert can_sign_in(client, operator_device)


@pytest.mark.parametrize(
    "overrides", [{"otp_token": ""}, {"otp_token": "12345x"}, {"password": "incorrect"}]
)
def test_one_factor_is_refused(overrides, client, operator_device):
    assert not can_sign_in(client, operator_device, **overrides)


def test_code_works_once(client, operator_device):
    assert [can_sign_in(client, operator_device) for _ in range(2)] == [True, False]


def test_operator_without_device_is_refused(client, operator_device):
    TOTPDevice.objects.all().delete()

    assert not can_sign_in(client, operator_device)


def test_login_is_rate_limited(client, operator_device):
    for _ in range(LOGIN_LIMIT.max_count):
        can_sign_in(client, operator_device, password="incorrect")

    assert not can_sign_in(client, operator_device)


def test_session_without_second_factor_is_refused(client, operator_device):
    client.force_login(operator_device.user)

    assert client.get("/admin/coach_console/member/").url.startswith("/admin/login/")


def test_app_token_does_not_open_admin(coach_client):
    assert coach_client.get("/admin/").url.startswith("/admin/login/")


def run_command(*arguments, password=OPERATOR_PASSWORD, code=None):
    def enter_code(prompt):
        return code or generate_code(TOTPDevice.objects.get().bin_key)

    with (
        patch("coach_console.management.commands.create_operator.getpass", return_value=password),
        patch("builtins.input", enter_code),
    ):
        call_command("create_operator", *arguments, stdout=StringIO())


def test_command_creates_operator_who_can_sign_in(client, time_machine):
    run_command("Operator@Example.com")
    time_machine.shift(30)

    assert can_sign_in(client, TOTPDevice.objects.get())


@pytest.mark.parametrize("answers", [{"code": "12345x"}, {"password": "short"}])
def test_command_saves_nothing_after_invalid_answer(answers):
    with pytest.raises(CommandError):
        run_command(OPERATOR_EMAIL, **answers)

    assert not User.objects.exists()


def test_command_refuses_members_address(member):
    with pytest.raises(CommandError, match="belongs to a member"):
        run_command(member.email, "--reset")


def test_reset_ends_open_sessions(operator_client):
    run_command(OPERATOR_EMAIL, "--reset")

    assert operator_client.get("/admin/").status_code == 302
