import pytest

from tests.support import get_record_example


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"rangeStart": "2025-10-15"}, 201),
        ({"rangeStart": "2025-10-13"}, 400),
        ({"rangeStart": "2026-01-13"}, 400),
        ({"questions": "x" * 500}, 201),
        ({"questions": "x" * 501}, 400),
    ],
    ids=["90 days", "92 days", "reversed range", "500 characters", "501 characters"],
)
def test_validates_report(member_client, fields, expected_status):
    response = member_client.post("/reports", {**get_record_example("reports"), **fields})

    assert response.status_code == expected_status
