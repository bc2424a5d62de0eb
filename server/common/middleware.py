from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse

from common.errors import BodyTooLargeError, build_error_response

RequestHandler = Callable[[HttpRequest], HttpResponse]


def limit_body_size(get_response: RequestHandler) -> RequestHandler:
    """Refuse a request over settings.MAX_BODY_BYTES before its body is read."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        content_length = request.META.get("CONTENT_LENGTH", "")
        if content_length.isdecimal() and int(content_length) > settings.MAX_BODY_BYTES:
            return build_error_response(BodyTooLargeError(settings.MAX_BODY_BYTES))
        return get_response(request)

    return handle_request
