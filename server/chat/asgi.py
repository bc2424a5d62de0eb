import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any

import socketio
from asgiref.sync import sync_to_async
from django.conf import settings
from django.db import close_old_connections
from rest_framework.exceptions import APIException

from accounts.errors import InvalidTokenError
from chat.services.connections import close_connection, open_connection
from chat.socket_handlers import Acknowledgement, handle_event
from common.errors import describe_error

logger = logging.getLogger(__name__)

# Each thread holds one pooled database connection, in addition to those of HTTP_THREAD_COUNT.
SOCKET_THREAD_COUNT = 4

executor = ThreadPoolExecutor(SOCKET_THREAD_COUNT, thread_name_prefix="socket")
server = socketio.AsyncServer(
    async_mode="asgi",
    client_manager=socketio.AsyncRedisManager(
        settings.REDIS_URL,
        # The subscription is idle for long periods, so it must not have a read timeout.
        redis_options={**settings.REDIS_TIMEOUT_OPTIONS, "socket_timeout": None},
    ),
    # One socket's events are handled in the order in which they arrive.
    async_handlers=False,
    # A socket authenticates with a token, never with a cookie, so its origin grants nothing.
    cors_allowed_origins="*",
)


@sync_to_async(thread_sensitive=False, executor=executor)
def call_service(service: Callable[..., Any], **kwargs: Any) -> Acknowledgement:
    """Return service's result, or {"error": ...}: a handler that raises acknowledges nothing."""
    try:
        return service(**kwargs) or {}
    except APIException as error:
        return {"error": describe_error(error)}
    except Exception:
        logger.exception("Socket service %s failed", service.__name__)
        message = "Something went wrong on our side. Please try again in a moment."
        return {"error": {"code": "server_error", "message": message}}
    finally:
        close_old_connections()


@server.on("connect")
async def accept_socket(sid: str, environ: dict[str, Any], auth: Any) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    result = await call_service(open_connection, sid=sid, token=str(token))
    if error := result.get("error"):
        raise socketio.exceptions.ConnectionRefusedError(error["code"], error)


@server.on("disconnect")
async def release_socket(sid: str, reason: str) -> None:
    await call_service(close_connection, sid=sid)


@server.on("*")
async def dispatch_event(event: str, sid: str, payload: Any = None, *extra: Any) -> Acknowledgement:
    result = await call_service(handle_event, sid=sid, event=event, payload=payload)
    if error := result.get("error"):
        await server.emit("error", error, to=sid, ignore_queue=True)
        if error["code"] == InvalidTokenError.default_code:
            await server.disconnect(sid, ignore_queue=True)
    return result


def mount_socket_server(http_application: Any) -> Any:
    """Return an ASGI app that serves /socket.io and passes other paths to http_application."""
    return socketio.ASGIApp(server, http_application)
