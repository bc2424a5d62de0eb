import pytest


@pytest.fixture
def request_code(anonymous_client, django_capture_on_commit_callbacks, mailoutbox):
    """Request a code for an address and return the one that was mailed."""

    def request(email):
        with django_capture_on_commit_callbacks(execute=True):
            response = anonymous_client.post("/auth/request-code", {"email": email})
        assert response.status_code == 204
        return mailoutbox[-1].subject[:6]

    return request


@pytest.fixture
def verify_code(anonymous_client):
    def verify(email, code, **fields):
        return anonymous_client.post("/auth/verify", {"email": email, "code": code, **fields})

    return verify
