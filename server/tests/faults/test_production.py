"""Behaviour that only the production settings have."""

import subprocess
import sys
from contextlib import closing
from http.client import HTTPConnection

import pytest
import requests

from tests.processes import PROXY_HEADERS, ApiProcess, build_production_environment


def run_manage(settings, arguments, environment):
    command = [sys.executable, "manage.py", *arguments]
    return subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


def test_deployment_check_passes(stack, settings):
    arguments = ["check", "--deploy", "--fail-level=WARNING"]
    secret_key = "abcdefghijklmnopqrstuvwxyz" * 2

    result = run_manage(settings, arguments, build_production_environment(SECRET_KEY=secret_key))

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("name", ["SECRET_KEY", "ALLOWED_HOSTS"])
@pytest.mark.parametrize("value", [None, ""])
def test_server_does_not_start_without_setting(stack, settings, name, value):
    environment = build_production_environment(**{name: value})
    environment = {key: text for key, text in environment.items() if text is not None}

    result = run_manage(settings, ["check"], environment)

    assert result.returncode != 0
    assert name in result.stderr.splitlines()[-1]


@pytest.mark.parametrize(("method", "path"), [("GET", "/dev/mailbox"), ("POST", "/dev/clock")])
def test_dev_route_is_absent(stack, method, path):
    assert stack.api.send_request(method, path).status_code == 404


def test_plain_http_is_redirected(stack):
    response = requests.get(f"{stack.api.url}/me", allow_redirects=False)

    assert response.headers["Location"].startswith("https://")


def test_forwarding_headers_from_unlisted_peer_are_ignored(db):
    with ApiProcess(build_production_environment(FORWARDED_ALLOW_IPS="192.0.2.1")) as api:
        response = api.send_request("GET", "/me")

    assert response.headers["Location"].startswith("https://")


def test_refusal_reaches_a_client_that_sends_its_whole_body_first(stack, settings):
    with closing(HTTPConnection("127.0.0.1", stack.api.port)) as connection:
        connection.request("POST", "/sync", b" " * (settings.MAX_BODY_BYTES + 1), PROXY_HEADERS)

        assert connection.getresponse().status == 413


def test_health_answers_over_plain_http(stack):
    assert requests.get(f"{stack.api.url}/health", allow_redirects=False).status_code == 200


def test_unknown_host_is_refused(stack):
    assert stack.api.send_request("GET", "/me", headers={"Host": "example.com"}).status_code == 400


def test_cross_origin_reads_are_not_allowed(stack):
    response = stack.api.send_request("GET", "/health", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers
