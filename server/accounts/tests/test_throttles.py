from datetime import timedelta

import pytest


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-01-12T00:00:00Z", tick=False)


def request_codes(client, emails, **extra):
    """Request a code for each address and return the last response."""
    return [client.post("/auth/request-code", {"email": email}, **extra) for email in emails][-1]


@pytest.mark.parametrize(("request_count", "expected_status"), [(8, 204), (9, 429)])
def test_address_gets_eight_codes_an_hour(anonymous_client, request_count, expected_status):
    response = request_codes(anonymous_client, ["ana@example.com"] * request_count)

    assert response.status_code == expected_status


def test_throttled_response_says_when_to_retry(anonymous_client):
    response = request_codes(anonymous_client, ["ana@example.com"] * 9)

    assert response["Retry-After"] == "3600"
    assert response.json() == {
        "code": "throttled",
        "message": "Too many tries. Please try again in 60 minutes.",
    }


def test_address_limit_ignores_case_and_client(anonymous_client):
    request_codes(anonymous_client, ["ana@example.com"] * 8)

    response = request_codes(anonymous_client, [" ANA@example.com"], REMOTE_ADDR="192.0.2.9")

    assert response.status_code == 429


def test_address_limit_resets_after_an_hour(anonymous_client, time_machine):
    request_codes(anonymous_client, ["ana@example.com"] * 9)
    time_machine.shift(timedelta(hours=1))

    assert request_codes(anonymous_client, ["ana@example.com"]).status_code == 204


def test_address_gets_twenty_codes_a_day(anonymous_client, time_machine):
    for _ in range(4):
        request_codes(anonymous_client, ["ana@example.com"] * 5)
        time_machine.shift(timedelta(hours=1))

    assert request_codes(anonymous_client, ["ana@example.com"]).status_code == 429


def test_forwarding_header_does_not_reset_client_limit(anonymous_client):
    request_codes(anonymous_client, [f"user{index}@example.com" for index in range(60)])

    response = request_codes(anonymous_client, ["a@example.com"], HTTP_X_FORWARDED_FOR="192.0.2.9")

    assert response.status_code == 429


def test_client_limit_does_not_affect_other_client(anonymous_client):
    request_codes(anonymous_client, [f"user{index}@example.com" for index in range(60)])

    response = request_codes(anonymous_client, ["a@example.com"], REMOTE_ADDR="192.0.2.9")

    assert response.status_code == 204


def test_client_gets_120_verifications_an_hour(verify_code):
    for _ in range(120):
        verify_code("ana@example.com", "000000")

    assert verify_code("ana@example.com", "000000").status_code == 429
