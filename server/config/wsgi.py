"""The WSGI entry point of the API process, which Granian serves. It has no sockets."""

import gc
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIEnvironment

from django.conf import settings
from django.core.wsgi import get_wsgi_application
from granian.utils.proxies import wrap_wsgi_with_proxy_headers

DRAIN_CHUNK_BYTES = 64 * 1024

django_application = get_wsgi_application()


def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
    response = django_application(environ, start_response)
    # Granian closes a connection whose body is unread, and the proxy would report a refusal as 502.
    while environ["wsgi.input"].read(DRAIN_CHUNK_BYTES):
        pass
    return response


application = wrap_wsgi_with_proxy_headers(handle_request, settings.FORWARDED_ALLOW_IPS)
# Objects from start-up live as long as the process, so garbage collections need not scan them.
gc.freeze()
