"""Request limits and the error shape."""

from unittest.mock import patch

import pytest
from django.db import OperationalError

from common.throttling import REQUEST_LIMIT


def post_text(client, body, **extra):
    return client.post("/sync", body, content_type="application/json", **extra)


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe\xfd", b'{"a": NaN}', b"9" * 5000])
def test_malformed_json_is_refused(member_client, body):
    response = post_text(member_client, body)

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


@pytest.mark.parametrize("body", ["[]", "null", "7", '"text"'])
def test_body_that_is_not_an_object_is_invalid(member_client, body):
    assert post_text(member_client, body).json()["code"] == "invalid"


@pytest.mark.parametrize(
    ("depth", "expected_code"), [(16, "invalid"), (17, "parse_error"), (100_000, "parse_error")]
)
def test_nesting_is_limited_to_16_levels(member_client, depth, expected_code):
    assert post_text(member_client, "[" * depth + "]" * depth).json()["code"] == expected_code


def test_json_body_over_limit_is_refused(member_client, settings):
    response = post_text(member_client, " " * (settings.MAX_JSON_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_declared_length_over_limit_is_refused_before_reading(anonymous_client, settings):
    response = post_text(anonymous_client, "{}", CONTENT_LENGTH=str(settings.MAX_BODY_BYTES + 1))

    assert response.status_code == 413


def test_form_body_is_refused(member_client):
    assert member_client.post("/sync", {"a": "b"}, format="multipart").status_code == 415


def test_unknown_path_has_error_shape(anonymous_client):
    assert anonymous_client.get("/unknown").json() == {"code": "not_found", "message": "Not found."}


def test_unexpected_exception_has_error_shape_without_detail(member_client):
    member_client.raise_request_exception = False

    with patch("sync.views.get_changes", side_effect=ValueError("value_mgdl=54")):
        response = member_client.get("/sync")

    assert response.status_code == 500
    assert response.json() == {"code": "server_error", "message": "A server error occurred."}


def test_lost_database_connection_is_unavailable(member_client):
    with patch("sync.views.get_changes", side_effect=OperationalError):
        response = member_client.get("/sync")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_request_limit_applies_per_user(member, member_client, other_member_client, time_machine):
    time_machine.move_to(member.created_at, tick=False)
    for _ in range(REQUEST_LIMIT.max_count):
        REQUEST_LIMIT.consume(member.id)

    assert member_client.get("/me").status_code == 429
    assert other_member_client.get("/me").status_code == 200
