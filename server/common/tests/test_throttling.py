import pytest

from common.throttling import get_client_address


@pytest.mark.parametrize(
    ("remote_address", "expected"),
    [
        ("192.0.2.9", "192.0.2.9"),
        ("::ffff:192.0.2.9", "192.0.2.9"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
        ("", "unknown"),
    ],
)
def test_client_address_identifies_one_client(rf, remote_address, expected):
    assert get_client_address(rf.get("/", REMOTE_ADDR=remote_address)) == expected
