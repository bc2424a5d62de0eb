import pytest


@pytest.fixture
def request_code(anonymous_client, django_capture_on_commit_callbacks, mailoutbox):
    """Request a code for an address and return the one that was mailed."""

    def request_login_code(email):
        with django_capture_on_commit_callbacks(execute=True):
            response = anonymous_client.post("/auth/request-code", {"email": email})
        assert response.status_code == 204
        return mailoutbox[-1].subject[:6]

    return request_login_code


@pytest.fixture
def verify_code(anonymous_client):
    def verify_login_code(email, code, **fields):
        return anonymous_client.post("/auth/verify", {"email": email, "code": code, **fields})

    return verify_login_code
