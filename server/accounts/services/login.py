import secrets

from django.contrib.auth.hashers import make_password
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.errors import InvalidCodeError
from accounts.limits import LOGIN_CODE_LIFETIME, MAX_LOGIN_ATTEMPT_COUNT
from accounts.models import LoginCode, User
from accounts.services.sessions import create_session
from common.clock import get_current_time


def create_login_code(*, email: str) -> LoginCode:
    """Record a code request for a normalized email, which voids that address's earlier codes."""
    return LoginCode.objects.create(
        email=email, expires_at=get_current_time() + LOGIN_CODE_LIFETIME
    )


@transaction.atomic
def send_login_code(*, login_code_id: int) -> None:
    """Generate and mail the code, unless it is sent, expired or being sent by another worker."""
    now = get_current_time()
    login_code = (
        LoginCode.objects.select_for_update(skip_locked=True)
        .filter(id=login_code_id, sent_at=None, expires_at__gt=now)
        .first()
    )
    if login_code is None:
        return
    if LoginCode.objects.filter(email=login_code.email, id__gt=login_code.id).exists():
        login_code.delete()
        return

    code = f"{secrets.randbelow(1_000_000):06d}"
    login_code.digest = _hash_code(login_code.email, code)
    login_code.sent_at = now
    login_code.expires_at = now + LOGIN_CODE_LIFETIME
    login_code.save()
    context = {"code": code, "lifetime_minutes": LOGIN_CODE_LIFETIME.seconds // 60}
    send_mail(
        subject=f"{code} is your Steadyleaf code",
        message=render_to_string("accounts/login_code.txt", context),
        html_message=render_to_string("accounts/login_code.html", context),
        from_email=None,
        recipient_list=[login_code.email],
    )


def verify_login_code(*, email: str, code: str, device_name: str = "") -> str:
    """Return a session token, creating the member on first sign-in, or raise InvalidCodeError."""
    # The error is raised after the block so that a failed attempt's count is committed.
    with transaction.atomic():
        if _consume_login_code(email, code):
            user, _ = User.objects.get_or_create(
                email=email, defaults={"password": make_password(None)}
            )
            # An operator needs a password and a second factor, which a code would bypass.
            if user.is_active and not user.is_staff:
                return create_session(user=user, device_name=device_name)
    raise InvalidCodeError


def _consume_login_code(email: str, code: str) -> bool:
    login_code = LoginCode.objects.select_for_update().filter(email=email).order_by("id").last()
    if (
        login_code is None
        or not login_code.digest
        or login_code.expires_at <= get_current_time()
        or login_code.attempt_count >= MAX_LOGIN_ATTEMPT_COUNT
    ):
        return False
    is_correct = constant_time_compare(login_code.digest, _hash_code(email, code))
    login_code.attempt_count += 1
    if is_correct:
        login_code.digest = ""
    login_code.save()
    return is_correct


def _hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY: an unkeyed hash of six digits is reversed by enumeration.
    return salted_hmac("login-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def list_unsent_login_code_ids() -> list[int]:
    unsent_codes = LoginCode.objects.filter(sent_at=None, expires_at__gt=get_current_time())
    return list(unsent_codes.values_list("id", flat=True))


def delete_expired_login_codes() -> None:
    """Delete an address's rows once all have expired, so that an older code never revives."""
    unexpired_codes = LoginCode.objects.filter(expires_at__gt=get_current_time())
    LoginCode.objects.exclude(email__in=unexpired_codes.values("email")).delete()
