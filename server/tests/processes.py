"""Starts the server's real processes on loopback, for fault tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import tempfile
import time
from contextlib import suppress
from urllib.parse import urlsplit

import requests
from django.conf import settings
from django.db import connection

# Generous, because it only bounds a failure: every wait returns as soon as its condition holds.
WAIT_TIMEOUT_SECONDS = 90
# The name under which the processes connect, so that a test can cut their connections only.
APPLICATION_NAME = "steadyleaf-under-test"
# Production redirects plain HTTP. It accepts these headers from a proxy on loopback.
PROXY_HEADERS = {"X-Forwarded-For": "127.0.0.1", "X-Forwarded-Proto": "https"}


def wait_until(get_value, description):
    """Return the first truthy result of get_value()."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{description} did not happen in {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(0.05)
    return value


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def build_production_environment(**overrides):
    """Return the environment for config.settings on this process's current database."""
    database_url = urlsplit(os.environ["DATABASE_URL"])._replace(
        path=connection.settings_dict["NAME"]
    )
    return {
        "PATH": os.environ["PATH"],
        "MALLOC_ARENA_MAX": "1",
        "_RJEM_MALLOC_CONF": "narenas:1",
        "PGAPPNAME": APPLICATION_NAME,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": settings.SECRET_KEY,
        "ALLOWED_HOSTS": "127.0.0.1",
        "DATABASE_URL": database_url.geturl(),
        "REDIS_URL": settings.REDIS_URL,
        "EMAIL_HOST": "127.0.0.1",
        "EMAIL_USE_TLS": "false",
        "DEFAULT_FROM_EMAIL": "no-reply@example.com",
        "MEDIA_ROOT": str(settings.MEDIA_ROOT),
        "STATIC_ROOT": str(settings.BASE_DIR / "contracts"),
        "RATE_LIMIT_MULTIPLIER": "1000",
        **overrides,
    }


class Process:
    """A restartable child process in its own process group. As a context manager it runs."""

    def __init__(self, command, environment=None, port=None):
        self.command = command
        self.environment = environment
        self.port = port
        self.popen = None
        self.log_file = tempfile.TemporaryFile("a+")  # noqa: SIM115

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exc_info):
        self.kill()
        self.log_file.close()

    def start(self):
        """Start the process unless it is running, and wait for its port."""
        if self.popen is None:
            self.popen = subprocess.Popen(
                self.command,
                cwd=settings.BASE_DIR,
                env=self.environment,
                stdout=self.log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        if self.port:
            wait_until(self._is_listening, f"{self.command} listening")

    def kill(self):
        if self.popen is not None:
            with suppress(ProcessLookupError):
                os.killpg(self.popen.pid, signal.SIGKILL)
            self.popen.wait()
            self.popen = None

    def restart(self):
        self.kill()
        self.start()

    def read_log(self):
        self.log_file.seek(0)
        return self.log_file.read()

    def _is_listening(self):
        if self.popen.poll() is not None:
            raise RuntimeError(f"{self.command} exited:\n{self.read_log()}")
        return is_port_open(self.port)


class HttpProcess(Process):
    def __init__(self, arguments, environment):
        port = find_free_port()
        super().__init__([sys.executable, "-m", *arguments, f"--port={port}"], environment, port)
        self.url = f"http://127.0.0.1:{port}"

    def send_request(self, method, path, token=None, headers=None, **kwargs):
        authorization = {"Authorization": f"Bearer {token}"} if token else {}
        return requests.request(
            method,
            self.url + path,
            headers={**PROXY_HEADERS, **authorization, **(headers or {})},
            timeout=WAIT_TIMEOUT_SECONDS,
            allow_redirects=False,
            **kwargs,
        )


class ApiProcess(HttpProcess):
    """The API process of docs/deployment.md."""

    def __init__(self, environment, worker_count=1):
        options = ["--interface=wsgi", "--blocking-threads=16", f"--workers={worker_count}"]
        super().__init__(["granian", "config.wsgi:application", *options], environment)


class AsgiProcess(HttpProcess):
    """By default, the socket process of docs/deployment.md, which also serves the API."""

    def __init__(self, environment, application="config.asgi:application", worker_count=1):
        options = ["--no-access-log", f"--workers={worker_count}"]
        super().__init__(["uvicorn", application, *options], environment)


class RedisProcess(Process):
    """A Redis without persistence, so that a restart loses its queues."""

    def __init__(self):
        port = find_free_port()
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(command, port=port)
        self.url = f"redis://127.0.0.1:{port}/0"


class WorkerProcess(Process):
    def __init__(self, environment):
        command = [sys.executable, "-m", "celery", "-A", "config", "worker", "--concurrency=1"]
        super().__init__([*command, "--without-mingle", "--without-gossip"], environment)
