from base64 import b64encode

import pytest

from sync.tests.support import build_upsert
from tests.support import create_record, get_record_example, push_operations

EXAMPLE = get_record_example("glucose")


@pytest.fixture
def readings(member):
    for day in (10, 12, 11):
        create_record(member, "glucose", id=f"day{day}", takenAt=f"2026-01-{day}T08:00:00Z")


def list_ids(page):
    return [reading["id"] for reading in page["results"]]


def test_repeated_post_with_same_id_makes_one_record(member_client):
    first = member_client.post("/glucose", {**EXAMPLE, "id": "a"}).json()
    member_client.post("/glucose", {**EXAMPLE, "id": "a"})

    assert member_client.get("/glucose").json()["results"] == [first]


def test_put_wins_over_record_from_fast_phone_clock(member_client):
    push_operations(member_client, build_upsert("a", "2099-01-01T00:00:00.000Z"))

    reading = member_client.put("/glucose/a", {**EXAMPLE, "valueMgdl": 99}).json()

    assert (reading["valueMgdl"], reading["modifiedAt"]) == (99, "2099-01-01T00:00:00.001Z")


def test_delete_reaches_sync_as_tombstone(member, member_client):
    create_record(member, "glucose", id="a")

    member_client.delete("/glucose/a")

    assert [item["id"] for item in member_client.get("/sync").json()["tombstones"]] == ["a"]


def test_list_pages_newest_first(member_client, readings):
    first_page = member_client.get("/glucose", {"limit": 2}).json()
    last_page = member_client.get("/glucose", {"limit": 2, "cursor": first_page["next"]}).json()

    assert list_ids(first_page) == ["day12", "day11"]
    assert (list_ids(last_page), last_page["next"]) == (["day10"], None)


def test_list_filters_by_inclusive_dates(member_client, readings):
    page = member_client.get("/glucose?startDate=2026-01-11&endDate=2026-01-11").json()

    assert list_ids(page) == ["day11"]


@pytest.mark.parametrize("cursor", ["a", b64encode(b"p=not-a-date").decode()])
def test_list_rejects_invalid_cursor(member_client, cursor):
    assert member_client.get("/glucose", {"cursor": cursor}).status_code == 404
