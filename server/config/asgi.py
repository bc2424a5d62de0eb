"""The ASGI entry point: Socket.IO on /socket.io, Django on every other path."""

import gc
from typing import Any

from a2wsgi import WSGIMiddleware
from django.conf import settings
from django.core.wsgi import get_wsgi_application


def create_application() -> Any:
    # A fixed thread pool with one pooled connection per thread serves more requests a second than
    # Django's ASGI handler, which starts a thread for each request.
    wsgi_application: Any = get_wsgi_application()
    http_application = WSGIMiddleware(wsgi_application, workers=settings.HTTP_THREAD_COUNT)

    # chat.asgi imports models, which requires the django.setup() call made above.
    from chat.asgi import mount_socket_server

    return mount_socket_server(http_application)


application = create_application()
# Objects from start-up live as long as the process, so garbage collections need not scan them.
gc.freeze()
