import hashlib
import secrets
from copy import deepcopy
from datetime import timedelta

from django.db.models import QuerySet

from accounts.errors import AccountDeletedError, InvalidTokenError
from accounts.limits import SESSION_IDLE_LIFETIME
from accounts.models import DeletedAccountToken, DeviceSession, User
from common.batching import Batcher
from common.clock import get_current_time

# Bounds the writes that authentication makes.
LAST_USED_RESOLUTION = timedelta(hours=1)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def create_session(*, user: User, device_name: str = "") -> str:
    """Sign a device in and return its token."""
    token = secrets.token_urlsafe(32)
    DeviceSession.objects.create(user=user, token_digest=hash_token(token), device_name=device_name)
    return token


def load_sessions(token_digests: list[str]) -> list[DeviceSession | None]:
    """Return each digest's session with its user. No two results share a model instance."""
    queryset = DeviceSession.objects.select_related("user").filter(token_digest__in=token_digests)
    sessions = {session.token_digest: session for session in queryset}
    return [
        deepcopy(sessions.get(digest)) if token_digests.count(digest) > 1 else sessions.get(digest)
        for digest in token_digests
    ]


# A batch starts after its requests have arrived, so a revocation takes effect at once.
_session_batcher = Batcher(load_sessions)


def authenticate_token(token: str) -> DeviceSession:
    """Return token's session with its user, or raise InvalidTokenError or AccountDeletedError."""
    token_digest = hash_token(token)
    session = _session_batcher.process_item(token_digest)
    if session is None:
        if DeletedAccountToken.objects.filter(token_digest=token_digest).exists():
            raise AccountDeletedError
        raise InvalidTokenError

    now = get_current_time()
    idle_duration = now - session.last_used_at
    if idle_duration >= SESSION_IDLE_LIFETIME or not session.user.is_active:
        raise InvalidTokenError
    if idle_duration >= LAST_USED_RESOLUTION:
        DeviceSession.objects.filter(id=session.id).update(last_used_at=now)
    return session


def revoke_sessions(sessions: QuerySet[DeviceSession]) -> int:
    """Delete sessions and return their count. The cascade closes their sockets."""
    _, deleted_counts = sessions.delete()
    return deleted_counts.get(DeviceSession._meta.label, 0)


def delete_expired_sessions() -> None:
    now = get_current_time()
    revoke_sessions(DeviceSession.objects.filter(last_used_at__lte=now - SESSION_IDLE_LIFETIME))
    DeletedAccountToken.objects.filter(expires_at__lte=now).delete()
