from rest_framework.exceptions import AuthenticationFailed

from common.errors import ApiError


class InvalidCodeError(ApiError):
    default_code = "invalid_code"
    default_detail = "That code is wrong or has expired. Check it, or ask for a new one."


class InvalidTokenError(AuthenticationFailed):
    default_code = "not_authenticated"
    default_detail = "Please sign in again."


class AccountDeletedError(AuthenticationFailed):
    default_code = "account_deleted"
    default_detail = "This account has been deleted."
