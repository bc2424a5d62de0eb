"""Checks over every path of contracts/openapi.yaml."""

import re
from uuid import uuid4

import pytest
import yaml
from django.conf import settings
from django.db import connection
from django.test.utils import CaptureQueriesContext

from billing.tests.factories import create_active_coach, create_premium_member
from sync.tests.support import build_upsert
from tests.history import create_history
from tests.support import COACH_PATH_PREFIXES, create_client

PATHS = yaml.load((settings.BASE_DIR / "contracts/openapi.yaml").read_text(), yaml.CSafeLoader)[
    "paths"
]
ROUTES = [(method, path) for path, operations in PATHS.items() for method in operations]
PUBLIC_PATHS = {"/auth/request-code", "/auth/verify", "/health"}
CONTENT_PATHS = {"/drug-names", "/foods", "/guides", "/lessons", "/recipes", "/tips"}
MEMBER_READ_PATHS = [
    path
    for method, path in ROUTES
    if method == "get"
    and path not in CONTENT_PATHS
    and ("{" not in path or path.startswith(("/members/", "/threads/")))
]


def test_only_public_paths_answer_without_token(anonymous_client):
    def get_status(method, path):
        url = re.sub(r"\{\w+\}", str(uuid4()), path.replace("{week}", "1"))
        return getattr(anonymous_client, method)(url).status_code

    assert {path for method, path in ROUTES if get_status(method, path) != 401} == PUBLIC_PATHS


def count_queries(send_request):
    with CaptureQueriesContext(connection) as queries:
        response = send_request()
    assert response.status_code == 200, response.content
    return len(queries)


def count_queries_by_path(day_count):
    member = create_premium_member(create_active_coach())
    create_history(member, day_count)
    member_client, coach_client = create_client(member), create_client(member.coach)
    for index in range(day_count):
        member_client.post("/messages", {"text": f"Question {index}"})

    def get_path(path):
        client = coach_client if path.startswith(COACH_PATH_PREFIXES) else member_client
        return client.get(path.replace("{id}", str(member.id)))

    return {path: count_queries(lambda path=path: get_path(path)) for path in MEMBER_READ_PATHS}


@pytest.mark.django_db
def test_reads_make_same_query_count_at_ten_times_history():
    assert count_queries_by_path(50) == count_queries_by_path(5)


def test_push_makes_same_query_count_for_ten_times_operations(member_client):
    def count_push_queries(operation_count):
        operations = [build_upsert(str(uuid4())) for _ in range(operation_count)]
        return count_queries(lambda: member_client.post("/sync", {"operations": operations}))

    member_client.get("/sync")

    assert count_push_queries(500) == count_push_queries(50)
