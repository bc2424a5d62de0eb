"""The production processes with a Redis and an SMTP server of their own."""

import re
from contextlib import ExitStack

from aiosmtpd.controller import Controller
from celery import Celery
from django.db import connection
from redis import Redis

from tests.processes import (
    APPLICATION_NAME,
    WAIT_TIMEOUT_SECONDS,
    ApiProcess,
    AsgiProcess,
    RedisProcess,
    WorkerProcess,
    build_production_environment,
    find_free_port,
    wait_until,
)


class SmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.envelopes = []
        self.is_refusing = False
        self.refusal_count = 0
        self.controller = Controller(
            self, hostname="127.0.0.1", port=self.port, ready_timeout=WAIT_TIMEOUT_SECONDS
        )

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.is_refusing:
            self.refusal_count += 1
            return "451 Try again later"
        self.envelopes.append(envelope)
        return "250 OK"

    def wait_for_code(self, email):
        envelopes = wait_until(
            lambda: [envelope for envelope in self.envelopes if envelope.rcpt_tos == [email]],
            f"mail to {email}",
        )
        return re.search(rb"Subject: (\d{6})", envelopes[-1].content)[1].decode()


class Stack(ExitStack):
    def start(self):
        self.smtp = SmtpServer()
        self.smtp.controller.start()
        self.callback(self.smtp.controller.stop)
        self.redis = self.enter_context(RedisProcess())
        environment = build_production_environment(
            REDIS_URL=self.redis.url, EMAIL_PORT=str(self.smtp.port)
        )
        self.worker = self.enter_context(WorkerProcess(environment))
        self.api = self.enter_context(ApiProcess(environment))
        self.sockets = self.enter_context(AsgiProcess(environment))

    def clear_faults(self):
        """Undo any fault that a test left in place."""
        self.smtp.is_refusing = False
        for process in (self.redis, self.worker, self.api, self.sockets):
            process.start()

    def cut_database_connections(self):
        """Terminate this stack's connections to the test database."""
        with connection.cursor() as cursor:
            cursor.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND application_name = %s",
                [APPLICATION_NAME],
            )
            assert cursor.rowcount > 0

    def is_socket_server_subscribed(self):
        with Redis.from_url(self.redis.url) as client:
            return bool(client.pubsub_channels("socketio*"))

    def enqueue_task(self, task):
        """Enqueue task as beat does."""
        with Celery(broker=self.redis.url, set_as_current=False) as app:
            app.send_task(task.name, queue=connection.settings_dict["NAME"])


FAULTS = {
    "api_killed": lambda stack: stack.api.restart(),
    "sockets_killed": lambda stack: stack.sockets.restart(),
    "worker_killed": lambda stack: stack.worker.restart(),
    "redis_killed": lambda stack: stack.redis.restart(),
    "database_connections_cut": lambda stack: stack.cut_database_connections(),
}
