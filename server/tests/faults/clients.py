"""Clients that retry as the app does."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event
from uuid import uuid4

import requests
import socketio
from socketio.exceptions import SocketIOError
from websocket import WebSocketException

from sync.tests.support import build_upsert
from tests.processes import WAIT_TIMEOUT_SECONDS, wait_until

WRITER_COUNT = 3
WRITES_PER_PHASE = 12
ATTEMPT_TIMEOUT_SECONDS = 3


def write_during_fault(send_write, inject_fault):
    """Write from several threads before, during and after the fault; return the acknowledged ids.

    send_write(write_id) returns whether the server acknowledged, and is retried until it does.
    """
    acknowledged_ids = []
    stop_event = Event()

    def write_until_stopped():
        while not stop_event.is_set():
            write_id = str(uuid4())
            wait_until(lambda: send_write(write_id), "acknowledgement")  # noqa: B023
            acknowledged_ids.append(write_id)

    def wait_for_writes():
        expected_count = len(acknowledged_ids) + WRITES_PER_PHASE
        wait_until(lambda: len(acknowledged_ids) >= expected_count, f"{expected_count} writes")

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [executor.submit(write_until_stopped) for _ in range(WRITER_COUNT)]
        try:
            wait_for_writes()
            inject_fault()
            wait_for_writes()
        finally:
            stop_event.set()
    for writer in writers:
        writer.result()
    return acknowledged_ids


def push_reading(api, token, record_id):
    operation = {**build_upsert(record_id), "version": record_id}
    try:
        response = api.send_request("POST", "/sync", token, json={"operations": [operation]})
    except requests.RequestException:
        return False
    return response.ok and response.json()["results"] == [{"status": "applied"}]


@contextmanager
def open_socket(sockets, token, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    client = socketio.Client(reconnection=False, handle_sigint=False)
    try:
        client.connect(
            sockets.url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=timeout_seconds,
        )
        yield client
    finally:
        client.disconnect()


def send_message(sockets, token, client_id):
    """Connect, send one message and return whether the server acknowledged it."""
    payload = {"text": client_id, "clientId": client_id}
    try:
        with open_socket(sockets, token, ATTEMPT_TIMEOUT_SECONDS) as client:
            return "message" in client.call(
                "message:send", payload, timeout=ATTEMPT_TIMEOUT_SECONDS
            )
    except (SocketIOError, WebSocketException, OSError):
        return False
