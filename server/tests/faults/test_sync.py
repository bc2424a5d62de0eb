from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

import pytest

from glucose.models import GlucoseReading
from sync.tests.support import build_upsert, list_glucose_records
from tests.faults.clients import push_reading, write_during_fault
from tests.faults.stack import FAULTS
from tests.support import create_client, create_member


@pytest.mark.parametrize("fault", FAULTS)
def test_each_acknowledged_record_is_written_once(stack, member_client, fault):
    acknowledged_ids = write_during_fault(
        partial(push_reading, stack.api, member_client.token), partial(FAULTS[fault], stack)
    )

    readings = list_glucose_records(
        stack.api.send_request("GET", "/sync", member_client.token).json()
    )
    assert sorted(reading["id"] for reading in readings) == sorted(acknowledged_ids)
    assert max(reading["revision"] for reading in readings) == len(acknowledged_ids)


def test_record_saves_while_redis_is_down(stack, member_client):
    stack.redis.kill()

    assert push_reading(stack.api, member_client.token, "a")


def test_health_names_redis_while_it_is_down(stack):
    stack.redis.kill()

    response = stack.api.send_request("GET", "/health")

    assert (response.status_code, response.json()) == (503, {"database": True, "redis": False})


def test_256_concurrent_writers_all_succeed(stack):
    members = [create_member() for _ in range(32)]
    tokens = [create_client(member).token for member in members] * 8
    barrier = Barrier(len(tokens))

    def push_with_others(index, token):
        body = {"operations": [build_upsert(f"reading{index}")]}
        barrier.wait()
        return stack.api.send_request("POST", "/sync", token, json=body).status_code

    with ThreadPoolExecutor(len(tokens)) as executor:
        status_counts = Counter(executor.map(push_with_others, range(len(tokens)), tokens))

    assert status_counts == {200: 256}
    assert GlucoseReading.objects.filter(member__in=members).count() == 256
