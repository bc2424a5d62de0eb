from unittest.mock import patch

from django.db import OperationalError


def test_health_reports_available_services(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": True})


def test_health_reports_unavailable_database(anonymous_client):
    with patch("django.db.models.QuerySet.exists", side_effect=OperationalError):
        response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (503, {"database": False, "redis": True})
