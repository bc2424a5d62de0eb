import os
import socket
import subprocess
import sys


def test_names_each_service_that_does_not_answer(settings):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        address = f"127.0.0.1:{closed_socket.getsockname()[1]}"
        environment = {
            **os.environ,
            "DATABASE_URL": f"postgres://postgres@{address}/steadyleaf",
            "REDIS_URL": f"redis://{address}/0",
        }
        command = [sys.executable, "manage.py", "prepare_database", "--settings=dev.settings"]
        result = subprocess.run(
            command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
        )

    assert result.returncode == 1
    assert "PostgreSQL does not answer" in result.stderr
    assert f"Redis does not answer at {address}" in result.stderr
