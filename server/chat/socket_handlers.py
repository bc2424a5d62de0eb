"""The synchronous part of each socket event. A handler's result is the acknowledgement."""

from collections.abc import Callable
from typing import Any

from chat import serializers
from chat.errors import UnknownEventError
from chat.models import SocketConnection
from chat.selectors import get_thread_summary
from chat.services.connections import get_connection, join_thread
from chat.services.messages import mark_messages_read, send_message
from common.serializers import Serializer, validate_input
from common.throttling import REQUEST_LIMIT

Acknowledgement = dict[str, Any]


def handle_join(connection: SocketConnection, payload: Any) -> Acknowledgement:
    thread_id = validate_input(serializers.JoinSerializer, payload)["thread_id"]
    join_thread(connection=connection, thread_id=thread_id)
    return {"thread": serializers.ThreadSerializer(get_thread_summary(thread_id)).data}


def handle_send(connection: SocketConnection, payload: Any) -> Acknowledgement:
    fields = _validate_thread_event(serializers.NewMessageSerializer, connection, payload)
    message = send_message(sender=connection.session.user, **fields)
    return {"message": serializers.serialize_message(message)}


def handle_read(connection: SocketConnection, payload: Any) -> Acknowledgement:
    fields = _validate_thread_event(serializers.ReadMarkSerializer, connection, payload)
    return mark_messages_read(reader=connection.session.user, **fields)


def _validate_thread_event(
    serializer_class: type[Serializer], connection: SocketConnection, payload: Any
) -> dict[str, Any]:
    default_thread_id = connection.thread_id or connection.session.user_id
    return {"thread_id": default_thread_id, **validate_input(serializer_class, payload)}


EVENT_HANDLERS: dict[str, Callable[[SocketConnection, Any], Acknowledgement]] = {
    "join": handle_join,
    "message:send": handle_send,
    "message:read": handle_read,
}


def handle_event(*, sid: str, event: Any, payload: Any) -> Acknowledgement:
    connection = get_connection(sid)
    REQUEST_LIMIT.consume(connection.session.user_id)
    if event not in EVENT_HANDLERS:
        raise UnknownEventError
    return EVENT_HANDLERS[event](connection, {} if payload is None else payload)
