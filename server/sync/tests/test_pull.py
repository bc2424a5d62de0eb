import gzip
import json
from datetime import timedelta

import pytest
from django.core.management import call_command

from common.clock import get_current_time
from sync import selectors
from sync.models import SyncState
from sync.tests.support import (
    LATER,
    build_deletion,
    build_upsert,
    list_glucose_records,
    list_values,
)
from tests.support import create_record, push_operations


def pull_changes(client, cursor=""):
    return client.get("/sync", {"cursor": cursor}).json()


def list_ids(body):
    return sorted(reading["id"] for reading in list_glucose_records(body))


def test_pull_returns_changes_after_cursor(member_client):
    push_operations(member_client, build_upsert("a"))
    cursor = pull_changes(member_client)["cursor"]
    push_operations(member_client, build_upsert("b"))

    assert list_ids(pull_changes(member_client, cursor)) == ["b"]


def test_pull_at_head_is_empty(member_client):
    push_operations(member_client, build_upsert("a"))
    first_page = pull_changes(member_client)

    assert pull_changes(member_client, first_page["cursor"]) == {**first_page, "records": {}}


def test_pull_returns_same_tombstone_as_push(member_client):
    pushed = push_operations(member_client, build_upsert("a"), build_deletion("a"))

    page = pull_changes(member_client)

    assert (page["records"], page["tombstones"]) == ({}, pushed["tombstones"])


def test_pages_cover_every_record_once(member_client, monkeypatch):
    monkeypatch.setattr(selectors, "PAGE_REVISION_COUNT", 2)
    push_operations(member_client, build_upsert("a"), build_upsert("b"), build_upsert("c"))

    first_page = pull_changes(member_client)
    second_page = pull_changes(member_client, first_page["cursor"])

    assert (list_ids(first_page), first_page["hasMore"]) == (["a", "b"], True)
    assert (list_ids(second_page), second_page["hasMore"]) == (["c"], False)


def test_record_edited_between_pages_arrives_again(member_client, monkeypatch):
    monkeypatch.setattr(selectors, "PAGE_REVISION_COUNT", 2)
    push_operations(member_client, build_upsert("a"), build_upsert("b"), build_upsert("c"))
    first_page = pull_changes(member_client)
    push_operations(member_client, build_upsert("a", LATER))

    assert list_ids(pull_changes(member_client, first_page["cursor"])) == ["a", "c"]


def test_pull_is_compressed_on_request(member_client):
    push_operations(member_client, build_upsert("a"), build_upsert("b"))

    response = member_client.get("/sync", HTTP_ACCEPT_ENCODING="gzip")

    assert json.loads(gzip.decompress(response.content)) == pull_changes(member_client)


@pytest.mark.parametrize("cursor", ["5", "abc.def", "0" * 32 + ".-1"])
def test_malformed_cursor_is_invalid(member_client, cursor):
    assert pull_changes(member_client, cursor)["code"] == "invalid"


def test_cursor_of_earlier_epoch_is_refused(member_client):
    cursor = pull_changes(member_client)["cursor"]
    call_command("rotate_sync_epoch")

    response = member_client.get("/sync", {"cursor": cursor})

    assert (response.status_code, response.json()["code"]) == (409, "epoch_changed")


def test_push_of_earlier_epoch_is_refused(member_client):
    epoch = pull_changes(member_client)["epoch"]
    call_command("rotate_sync_epoch")

    response = member_client.post("/sync", {"epoch": epoch, "operations": [build_upsert()]})

    assert (response.status_code, response.json()["code"]) == (409, "epoch_changed")


def test_cursor_ahead_of_restored_counter_is_refused(member_client):
    push_operations(member_client, build_upsert())
    cursor = pull_changes(member_client)["cursor"]
    SyncState.objects.update(revision=0)

    assert pull_changes(member_client, cursor)["code"] == "epoch_changed"


def create_reading(member, days_ago, value_mgdl):
    taken_at = get_current_time() - timedelta(days=days_ago)
    create_record(member, "glucose", takenAt=taken_at, valueMgdl=value_mgdl)


def test_recent_records_cover_requested_days(member, member_client, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    create_reading(member, 0, 100)
    create_reading(member, 6, 106)
    create_reading(member, 7, 107)

    assert sorted(list_values(member_client.get("/sync/recent?days=7").json())) == [100, 106]


def test_recent_records_include_latest_older_record(member, member_client):
    create_reading(member, 200, 120)
    create_reading(member, 300, 130)

    assert list_values(member_client.get("/sync/recent").json()) == [120]


@pytest.mark.parametrize("days", [0, 121, "x"])
def test_recent_records_reject_days_out_of_range(member_client, days):
    assert member_client.get("/sync/recent", {"days": days}).status_code == 400
