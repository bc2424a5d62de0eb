from typing import Any

import socketio


def mount_socket_server(http_application: Any) -> Any:
    """Return an ASGI app that serves /socket.io and passes other paths to http_application."""
    return socketio.ASGIApp(socketio.AsyncServer(async_mode="asgi"), http_application)
