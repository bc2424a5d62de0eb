"""The API's one error shape: {code, message, fields?}."""

import logging
import math
from typing import Any

from django.core.exceptions import PermissionDenied
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from redis import RedisError
from rest_framework import exceptions, serializers
from rest_framework.response import Response
from rest_framework.settings import api_settings

from common.formats import convert_to_camel_case

logger = logging.getLogger(__name__)

MAX_MESSAGE_LENGTH = 300


class ApiError(exceptions.APIException):
    """A refusal with a machine-readable code. Subclasses can set the three defaults instead."""

    status_code = 400
    default_code = "invalid"

    def __init__(
        self, message: str | None = None, *, code: str | None = None, status_code: int | None = None
    ) -> None:
        super().__init__(message, code)
        self.status_code = status_code or self.status_code


class BodyTooLargeError(ApiError):
    status_code = 413
    default_code = "too_large"

    def __init__(self, max_bytes: int) -> None:
        super().__init__(f"The request body is larger than {max_bytes} bytes.")


class UnavailableError(ApiError):
    status_code = 503
    default_code = "unavailable"
    default_detail = "Steadyleaf is unavailable right now. Please try again in a moment."


class ThrottledError(exceptions.Throttled):
    def __init__(self, retry_after_seconds: float) -> None:
        minute_count = math.ceil(retry_after_seconds / 60)
        delay = "a minute" if minute_count <= 1 else f"{minute_count} minutes"
        if minute_count > 90:
            delay = f"{math.ceil(minute_count / 60)} hours"
        super().__init__(detail=f"Too many tries. Please try again in {delay}.")
        self.wait = math.ceil(retry_after_seconds)


def describe_error(error: exceptions.APIException) -> dict[str, Any]:
    """Convert error to the wire shape."""
    if not isinstance(error, exceptions.ValidationError):
        return {"code": error.get_codes(), "message": _get_first_message(error.detail)}
    body: dict[str, Any] = {"code": "invalid", "message": _get_first_message(error.detail)}
    if isinstance(error.detail, dict):
        fields = {
            convert_to_camel_case(str(name)): _get_first_message(detail)
            for name, detail in error.detail.items()
            if name != api_settings.NON_FIELD_ERRORS_KEY
        }
        if fields:
            body["fields"] = fields
    return body


def _get_first_message(detail: Any) -> str:
    while isinstance(detail, dict | list):
        children = detail.values() if isinstance(detail, dict) else detail
        detail = next((child for child in children if child), "")
    # DRF's messages can quote the input, which can be long or hold a lone surrogate.
    return str(detail)[:MAX_MESSAGE_LENGTH].encode(errors="replace").decode()


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    """DRF's EXCEPTION_HANDLER. Returning None lets Django log error and answer 500."""
    if isinstance(error, Http404):
        error = exceptions.NotFound()
    elif isinstance(error, PermissionDenied):
        error = exceptions.PermissionDenied()
    elif isinstance(error, DjangoValidationError):
        error = exceptions.ValidationError(serializers.as_serializer_error(error))
    elif isinstance(error, OperationalError | InterfaceError | RedisError):
        logger.error("PostgreSQL or Redis is unavailable", exc_info=error)
        error = UnavailableError()
    if not isinstance(error, exceptions.APIException):
        return None

    headers = {}
    if auth_header := getattr(error, "auth_header", None):
        headers["WWW-Authenticate"] = auth_header
    if retry_after_seconds := getattr(error, "wait", None):
        headers["Retry-After"] = str(retry_after_seconds)
    return Response(describe_error(error), status=error.status_code, headers=headers)


def build_error_response(error: exceptions.APIException) -> JsonResponse:
    return JsonResponse(describe_error(error), status=error.status_code)


def respond_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(exceptions.ParseError())


def respond_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(exceptions.NotFound())


def respond_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(exceptions.APIException(code="server_error"))
