"""Schemathesis: no request gives a 5xx, and every response matches contracts/openapi.yaml.

The default run is seeded and short. FUZZ_EXAMPLE_COUNT=300 runs longer, with a random seed.
"""

import os

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from accounts.services.sessions import create_session
from billing.tests.factories import create_active_coach, create_premium_member
from dev.accounts import get_demo_user
from sync.registry import list_record_types
from tests.support import COACH_PATH_PREFIXES, create_record, get_record_example

CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "0"))
RECORD_TYPES_BY_PATH = {f"/{record_type.path}": record_type for record_type in list_record_types()}

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "contracts" / "openapi.yaml")
schema.app = get_wsgi_application()
OPERATIONS = [result.ok() for result in schema.get_all_operations()]

fuzz_settings = hypothesis.settings(
    max_examples=EXAMPLE_COUNT or 8,
    derandomize=not EXAMPLE_COUNT,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)


@pytest.fixture(autouse=True)
def keep_test_transaction(settings):
    """Keep the connection open between requests, as Django's test client does."""
    settings.RATE_LIMIT_MULTIPLIER = 1000
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def member(db):
    return create_premium_member(create_active_coach())


def call_and_validate(case, member):
    """Send case as the member, or as their coach on a coach's path."""
    user = member.coach if case.path.startswith(COACH_PATH_PREFIXES) else member
    # The WSGI transport does not decompress.
    headers = {
        "Authorization": f"Bearer {create_session(user=user)}",
        "Accept-Encoding": "identity",
    }
    return case.call_and_validate(headers=headers, checks=CHECKS)


def find_existing_id(path, member):
    """Return an id for path that gets past the 404, if the test can supply one."""
    root = "/" + path.split("/")[1]
    if root in RECORD_TYPES_BY_PATH:
        return create_record(member, RECORD_TYPES_BY_PATH[root].collection).id
    return str(member.id) if root in ("/members", "/threads") else None


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@fuzz_settings
@hypothesis.given(data=st.data())
def test_generated_request_gets_documented_response(member, operation, data):
    mode = data.draw(st.sampled_from(schemathesis.GenerationMode))
    case = data.draw(operation.as_strategy(generation_mode=mode) | operation.as_strategy())
    if "id" in (case.path_parameters or {}):
        case.path_parameters["id"] = (
            find_existing_id(case.path, member) or case.path_parameters["id"]
        )

    call_and_validate(case, member)


JSON_VALUES = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats(allow_nan=False, allow_infinity=False)
    | st.text(max_size=30)
    | st.dates().map(str)
    | st.datetimes().map(str),
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(st.text(max_size=5), children, max_size=3)
    ),
    max_leaves=4,
)


@pytest.mark.parametrize("path", RECORD_TYPES_BY_PATH)
@hypothesis.settings(fuzz_settings, max_examples=4 * fuzz_settings.max_examples)
@hypothesis.given(data=st.data())
def test_valid_record_with_one_arbitrary_field_gets_documented_response(member, path, data):
    """Generated records seldom pass cross-field rules, so this test reaches the database."""
    record_type = RECORD_TYPES_BY_PATH[path]
    field_name = data.draw(st.sampled_from(list(record_type.columns_by_wire_name)))
    body = {**get_record_example(record_type.collection), field_name: data.draw(JSON_VALUES)}

    call_and_validate(schema[path]["POST"].Case(body=body, media_type="application/json"), member)


def test_every_read_of_demo_data_matches_schema(demo_data):
    member = get_demo_user("premium")
    reads = [
        operation
        for operation in OPERATIONS
        if operation.method == "get" and not operation.path.endswith(("{id}", "/video"))
    ]

    statuses = {
        operation.path: call_and_validate(
            operation.Case(
                path_parameters={"id": str(member.id)} if "{id}" in operation.path else {},
                query={"region": "singapore"},
            ),
            member,
        ).status_code
        for operation in reads
    }

    assert statuses == dict.fromkeys(statuses, 200)
