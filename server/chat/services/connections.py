from uuid import UUID

from django.db import transaction

from accounts.errors import InvalidTokenError
from accounts.services.sessions import authenticate_token
from chat.models import SocketConnection, Thread
from chat.services.threads import lock_accessible_thread
from chat.signals import thread_opened

# Also bounds the rows that a killed server process leaves behind.
MAX_CONNECTIONS_PER_SESSION = 5

# Built once, because every socket event runs this query.
_ACTIVE_CONNECTIONS = (
    SocketConnection.objects.filter(session__user__is_active=True)
    .select_related("session__user")
    .only("thread", "session__user__role", "session__user__coach")
)


@transaction.atomic
def open_connection(*, sid: str, token: str) -> None:
    session = authenticate_token(token)
    SocketConnection.objects.create(sid=sid, session=session)
    for connection in session.socket_connections.order_by("-created_at")[
        MAX_CONNECTIONS_PER_SESSION:
    ]:
        connection.delete()


def get_connection(sid: str) -> SocketConnection:
    """Return the connection with its user, or raise InvalidTokenError if the session has ended."""
    try:
        return _ACTIVE_CONNECTIONS.get(sid=sid)
    except SocketConnection.DoesNotExist:
        raise InvalidTokenError from None


@transaction.atomic
def join_thread(*, connection: SocketConnection, thread_id: UUID) -> None:
    """Subscribe connection to one thread's events, instead of any thread that it joined before."""
    # The lock orders this with a reassignment, which unsubscribes the previous coach.
    lock_accessible_thread(user=connection.session.user, thread_id=thread_id)
    if connection.thread_id != thread_id:
        SocketConnection.objects.filter(sid=connection.sid).update(thread=thread_id)
    thread_opened.send(Thread, user=connection.session.user, thread_id=thread_id)


def close_connection(*, sid: str) -> None:
    SocketConnection.objects.filter(sid=sid).delete()
