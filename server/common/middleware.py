from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse

from common.errors import BodyTooLargeError, build_error_response

RequestHandler = Callable[[HttpRequest], HttpResponse]


def limit_body_size(get_response: RequestHandler) -> RequestHandler:
    """Refuse a request over its path's size limit before the body is read."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        content_length = request.META.get("CONTENT_LENGTH", "")
        max_bytes = _get_max_body_bytes(request.path)
        if content_length.isdecimal() and int(content_length) > max_bytes:
            return build_error_response(BodyTooLargeError(max_bytes))
        return get_response(request)

    return handle_request


def _get_max_body_bytes(path: str) -> int:
    for path_prefix, max_bytes in settings.MAX_BODY_BYTES_BY_PATH_PREFIX.items():
        if path.startswith(path_prefix):
            return max_bytes
    return settings.MAX_BODY_BYTES
