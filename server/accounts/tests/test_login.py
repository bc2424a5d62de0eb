import re
from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest

from accounts import tasks
from accounts.models import DeviceSession, LoginCode, User
from accounts.services.login import create_login_code

EMAIL = "ana@example.com"


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mail_holds_six_digit_code(request_code, mailoutbox):
    code = request_code(EMAIL)

    assert re.fullmatch(r"\d{6}", code)
    assert code in mailoutbox[0].body
    assert mailoutbox[0].to == [EMAIL]


def test_code_is_stored_as_digest(request_code):
    code = request_code(EMAIL)

    assert code not in LoginCode.objects.values_list().get()


def test_request_creates_no_account(request_code):
    request_code(EMAIL)

    assert not User.objects.exists()


def test_response_does_not_reveal_account(anonymous_client, member):
    known = anonymous_client.post("/auth/request-code", {"email": member.email})
    unknown = anonymous_client.post("/auth/request-code", {"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize("email", ["", "ana", "ana@", "a\x00@example.com", 7, None, ["a@b.co"]])
def test_request_rejects_invalid_email(anonymous_client, email):
    response = anonymous_client.post("/auth/request-code", {"email": email})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["email"])


def test_first_verification_creates_member(request_code, verify_code, anonymous_client):
    token = verify_code(EMAIL, request_code(EMAIL)).json()["token"]

    profile = anonymous_client.get("/me", HTTP_AUTHORIZATION=f"Bearer {token}").json()

    assert (profile["email"], profile["role"], profile["isOnboarded"]) == (EMAIL, "member", False)


def test_address_ignores_case_and_spaces(request_code, verify_code, member):
    code = request_code(f"  {member.email.upper()} ")

    verify_code(member.email.replace("@", " @"), code)

    assert DeviceSession.objects.get().user == member


def test_code_ignores_spaces(request_code, verify_code):
    code = request_code(EMAIL)

    assert verify_code(EMAIL, f"{code[:3]} {code[3:]}").status_code == 200


def test_verify_rejects_wrong_code(request_code, verify_code):
    response = verify_code(EMAIL, build_wrong_code(request_code(EMAIL)))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")


def test_verify_rejects_address_without_code(verify_code):
    assert verify_code(EMAIL, "123456").json()["code"] == "invalid_code"


def test_verify_rejects_code_of_other_address(request_code, verify_code):
    code = request_code("other@example.com")
    create_login_code(email=EMAIL)

    assert verify_code(EMAIL, code).json()["code"] == "invalid_code"


def test_code_is_single_use(request_code, verify_code):
    code = request_code(EMAIL)
    verify_code(EMAIL, code)

    assert verify_code(EMAIL, code).json()["code"] == "invalid_code"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(
    request_code, verify_code, time_machine, age_seconds, expected_status
):
    time_machine.move_to("2027-01-12T08:00:00Z", tick=False)
    code = request_code(EMAIL)
    time_machine.shift(age_seconds)

    assert verify_code(EMAIL, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_is_void_after_five_attempts(
    request_code, verify_code, failure_count, expected_status
):
    code = request_code(EMAIL)
    for _ in range(failure_count):
        verify_code(EMAIL, build_wrong_code(code))

    assert verify_code(EMAIL, code).status_code == expected_status


def test_new_request_voids_earlier_code(request_code, verify_code):
    code = request_code(EMAIL)
    create_login_code(email=EMAIL)

    assert verify_code(EMAIL, code).json()["code"] == "invalid_code"


@pytest.mark.parametrize("fields", [{"is_active": False}, {"is_staff": True}])
def test_verify_rejects_deactivated_user_and_operator(request_code, verify_code, member, fields):
    User.objects.filter(id=member.id).update(**fields)

    assert verify_code(member.email, request_code(member.email)).status_code == 400


def test_long_device_name_is_truncated(request_code, verify_code):
    verify_code(EMAIL, request_code(EMAIL), deviceName="x" * 300)

    assert DeviceSession.objects.get().device_name == "x" * 100


def test_repeated_task_sends_one_mail(db, mailoutbox):
    login_code = create_login_code(email=EMAIL)

    tasks.send_login_code(login_code.id)
    tasks.send_login_code(login_code.id)

    assert len(mailoutbox) == 1


def test_task_retries_after_smtp_error(db, settings):
    settings.CELERY_TASK_EAGER_PROPAGATES = False
    login_code = create_login_code(email=EMAIL)

    with patch("accounts.services.login.send_mail", side_effect=[SMTPServerDisconnected, 1]):
        tasks.send_login_code.delay(login_code.id)

    assert LoginCode.objects.get().sent_at is not None


def test_sweep_sends_newest_code_whose_task_was_lost(db, mailoutbox, verify_code):
    create_login_code(email=EMAIL)
    create_login_code(email=EMAIL)

    tasks.sweep_login_codes()

    (message,) = mailoutbox
    assert verify_code(EMAIL, message.subject[:6]).status_code == 200


def test_sweep_deletes_expired_codes(request_code, time_machine):
    time_machine.move_to("2027-01-12T08:00:00Z", tick=False)
    request_code(EMAIL)
    time_machine.shift(timedelta(minutes=10))
    request_code("other@example.com")

    tasks.sweep_login_codes()

    assert LoginCode.objects.get().email == "other@example.com"
