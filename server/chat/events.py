"""Emits socket events from any process, through Redis and after the transaction commits.

With Redis down an event is lost, and clients catch up by sequence.
"""

from collections import defaultdict
from functools import cache
from typing import Any
from uuid import UUID

import socketio
from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet

from chat.models import Message, SocketConnection
from chat.selectors import select_thread_connections, select_user_connections
from chat.serializers import serialize_message


@cache
def get_publisher() -> socketio.Server:
    manager = socketio.RedisManager(
        settings.REDIS_URL, write_only=True, redis_options=settings.REDIS_TIMEOUT_OPTIONS
    )
    return socketio.Server(client_manager=manager, async_mode="threading")


def emit_event(
    event: str, payload: dict[str, Any], connections: QuerySet[SocketConnection]
) -> None:
    def publish_event() -> None:
        # An empty `to` would broadcast to every socket.
        if sids := list(connections.values_list("sid", flat=True)):
            get_publisher().emit(event, payload, to=sids)

    transaction.on_commit(publish_event, robust=True)


def emit_sent_message(message: Message) -> None:
    """Send `message:new` for a person's message.

    Its thread was premium when it was stored, so every joined socket has access.
    """
    connections = SocketConnection.objects.filter(thread=message.thread_id)
    emit_event("message:new", serialize_message(message), connections)


def emit_automatic_messages(messages: list[Message]) -> None:
    """Send `message:new` for each message, with one query however many there are."""

    def publish_messages() -> None:
        sids_by_thread: dict[UUID | None, list[str]] = defaultdict(list)
        connections = select_thread_connections([message.thread_id for message in messages])
        for thread_id, sid in connections.values_list("thread_id", "sid"):
            sids_by_thread[thread_id].append(sid)
        for message in messages:
            if sids := sids_by_thread[message.thread_id]:
                get_publisher().emit("message:new", serialize_message(message), to=sids)

    transaction.on_commit(publish_messages, robust=True)


def emit_thread_changed(*, thread_id: UUID) -> None:
    """Tell the sockets in a thread to download it again."""
    payload = {"threadId": str(thread_id)}
    emit_event("thread:changed", payload, select_thread_connections([thread_id]))


def emit_members_changed(*, coach_id: UUID | None, member_id: UUID) -> None:
    """Tell a coach's phones that the member's row in their list is out of date."""
    if coach_id:
        payload = {"memberId": str(member_id)}
        emit_event("members:changed", payload, select_user_connections([coach_id]))


def emit_profile_changed(*, member_id: UUID) -> None:
    """Tell a member's phones to download the profile, which someone else has changed."""
    emit_event("profile:changed", {}, select_user_connections([member_id]))


def close_socket(sid: str) -> None:
    def publish_disconnection() -> None:
        get_publisher().disconnect(sid)

    transaction.on_commit(publish_disconnection, robust=True)
