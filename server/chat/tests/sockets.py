"""A Socket.IO client for tests against real server processes."""

from collections import defaultdict

import socketio

from accounts.services.sessions import create_session
from tests.processes import WAIT_TIMEOUT_SECONDS, wait_until


class RecordingSocket:
    """Records the payloads of the events that it receives, by event name."""

    def __init__(self, url, auth):
        self.url = url
        self.auth = auth
        self.sid = None
        self.events = defaultdict(list)
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda event, payload: self.events[event].append(payload))
        self.client.on("connect_error", self.events["connect_error"].append)
        self.client.on("disconnect", self.events["disconnect"].append)

    @classmethod
    def create_for_user(cls, url, user):
        return cls(url, {"token": create_session(user=user)})

    def open_connection(self):
        self.client.connect(
            self.url, auth=self.auth, transports=["websocket"], wait_timeout=WAIT_TIMEOUT_SECONDS
        )
        self.sid = self.client.get_sid()
        return self

    def send_event(self, event, payload=None):
        return self.client.call(event, payload, timeout=WAIT_TIMEOUT_SECONDS)

    def join_thread(self, member):
        assert "error" not in self.send_event("join", {"threadId": str(member.id)})
        return self

    def wait_for_event(self, event, count=1):
        """Return the payloads of event once there are `count` of them."""
        wait_until(lambda: len(self.events[event]) >= count, f"{count} {event} events")
        return self.events[event]
