from uuid import uuid4

import pytest

from accounts import tasks
from accounts.models import User
from sync.tests.support import build_upsert
from tests.processes import wait_until


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


def request_code(stack, email):
    return stack.api.send_request("POST", "/auth/request-code", json={"email": email})


def verify_code(stack, email, code):
    return stack.api.send_request("POST", "/auth/verify", json={"email": email, "code": code})


def sign_in_with_mailed_code(stack, email):
    return verify_code(stack, email, stack.smtp.wait_for_code(email))


def test_code_mailed_over_smtp_signs_in(stack, email):
    request_code(stack, email)

    assert sign_in_with_mailed_code(stack, email).status_code == 200


def test_code_is_retried_after_smtp_failure(stack, email):
    stack.smtp.is_refusing = True
    request_code(stack, email)
    wait_until(lambda: stack.smtp.refusal_count, "a refused delivery")

    stack.smtp.is_refusing = False

    assert sign_in_with_mailed_code(stack, email).status_code == 200


def test_code_requested_while_worker_is_down_is_sent_after_restart(stack, email):
    stack.worker.kill()
    request_code(stack, email)

    stack.worker.start()

    assert sign_in_with_mailed_code(stack, email).status_code == 200


def test_worker_reconnects_after_redis_restart(stack, email):
    request_code(stack, f"first.{email}")
    stack.smtp.wait_for_code(f"first.{email}")
    stack.redis.restart()

    request_code(stack, email)

    assert sign_in_with_mailed_code(stack, email).status_code == 200


def test_worker_reconnects_after_database_connections_are_cut(stack, email):
    request_code(stack, f"first.{email}")
    stack.smtp.wait_for_code(f"first.{email}")
    stack.cut_database_connections()

    wait_until(lambda: request_code(stack, email).ok, "an accepted code request")

    assert sign_in_with_mailed_code(stack, email).status_code == 200


def test_code_request_is_unavailable_while_redis_is_down(stack, email):
    stack.redis.kill()

    response = request_code(stack, email)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_deletion_requested_while_redis_is_down_is_purged_by_sweep(stack, member, member_client):
    stack.redis.kill()
    response = stack.api.send_request("DELETE", "/me", member_client.token)
    stack.redis.start()

    stack.enqueue_task(tasks.sweep_deleted_accounts)

    assert response.status_code == 204
    assert wait_until(lambda: not User.objects.filter(id=member.id).exists(), "the purge")


def test_logs_hold_no_code_token_address_or_health_value(stack, email):
    request_code(stack, email)
    code = stack.smtp.wait_for_code(email)
    token = verify_code(stack, email, code).json()["token"]
    operations = [build_upsert(note="felt dizzy"), build_upsert(note="felt dizzy", valueMgdl=7)]
    stack.api.send_request("POST", "/sync", token, json={"operations": operations})
    stack.api.send_request("GET", "/dose-logs/metformin", token)

    log = stack.api.read_log() + stack.worker.read_log()

    secrets = [f" {code}", f"'{code}", token, email, "felt dizzy", "metformin"]
    assert [secret for secret in secrets if secret in log] == []
