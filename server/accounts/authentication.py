from typing import Any, cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.errors import AccountDeletedError, InvalidTokenError
from accounts.models import DeviceSession, User
from accounts.services.sessions import authenticate_token


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate(self, request: Request) -> tuple[Any, Any] | None:
        try:
            return super().authenticate(request)
        except AccountDeletedError:
            raise
        except AuthenticationFailed:
            # DRF gives a malformed header its own error code, which the API does not have.
            raise InvalidTokenError from None

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceSession]:
        session = authenticate_token(key)
        return session.user, session


def get_request_user(request: Request) -> User:
    """Return the user of a request that has passed the IsAuthenticated permission."""
    return cast(User, request.user)


def get_request_session(request: Request) -> DeviceSession:
    return cast(DeviceSession, request.auth)
