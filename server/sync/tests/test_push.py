import json

import pytest

from accounts.services.profiles import update_profile
from sync.models import Tombstone
from sync.tests.support import (
    EARLIER,
    LATER,
    LATEST,
    build_deletion,
    build_upsert,
    list_glucose_records,
    list_statuses,
    list_values,
)
from tests.support import push_operations


def test_upsert_returns_record_with_metadata(member_client):
    operation = build_upsert("a", EARLIER)

    body = push_operations(member_client, operation)

    assert list_glucose_records(body) == [
        {
            **operation["data"],
            "id": "a",
            "version": operation["version"],
            "revision": 1,
            "modifiedAt": EARLIER,
            "partitions": ["2026-01"],
            "localDate": "2026-01-12",
            "utcOffsetMinutes": 0,
            "note": "",
            "lowCause": "",
            "feedback": "in_range",
        }
    ]


def test_replay_changes_nothing(member_client):
    operation = build_upsert()
    expected = push_operations(member_client, operation)

    assert push_operations(member_client, operation) == expected


def test_later_edit_wins(member_client):
    push_operations(member_client, build_upsert("a", EARLIER, valueMgdl=100))

    body = push_operations(member_client, build_upsert("a", LATER, valueMgdl=120))

    assert (list_statuses(body), list_values(body)) == (["applied"], [120])


def test_earlier_edit_is_superseded(member_client):
    push_operations(member_client, build_upsert("a", LATER, valueMgdl=120))

    body = push_operations(member_client, build_upsert("a", EARLIER, valueMgdl=100))

    assert (list_statuses(body), list_values(body)) == (["superseded"], [120])


@pytest.mark.parametrize("step", [1, -1])
def test_greater_version_breaks_tie_in_either_order(member_client, step):
    operations = [
        {**build_upsert(valueMgdl=100), "version": "a"},
        {**build_upsert(valueMgdl=120), "version": "b"},
    ]

    assert list_values(push_operations(member_client, *operations[::step])) == [120]


def test_repeated_id_in_batch_applies_in_order(member_client):
    body = push_operations(
        member_client,
        build_upsert("a", EARLIER, valueMgdl=100),
        build_deletion("a", LATER),
        build_upsert("a", LATEST, valueMgdl=120),
    )

    assert (list_values(body), body["tombstones"]) == ([120], [])


def test_deletion_returns_tombstone_without_health_values(member_client):
    push_operations(member_client, build_upsert())
    deletion = build_deletion("a", LATER)

    body = push_operations(member_client, deletion)

    assert body["records"] == {}
    assert body["tombstones"] == [
        {
            "collection": "glucose",
            "id": "a",
            "version": deletion["version"],
            "revision": 2,
            "modifiedAt": LATER,
            "partitions": ["2026-01"],
        }
    ]


def test_earlier_deletion_is_superseded(member_client):
    push_operations(member_client, build_upsert("a", LATER))

    body = push_operations(member_client, build_deletion("a", EARLIER))

    assert (list_statuses(body), body["tombstones"]) == (["superseded"], [])


def test_deletion_of_unknown_id_supersedes_late_upsert(member_client):
    push_operations(member_client, build_deletion("a", LATER))

    body = push_operations(member_client, build_upsert("a", EARLIER))

    assert (list_statuses(body), body["records"]) == (["superseded"], {})


def test_later_upsert_revives_tombstone(member_client):
    push_operations(member_client, build_upsert("a", EARLIER), build_deletion("a", LATER))

    body = push_operations(member_client, build_upsert("a", LATEST))

    assert (list_values(body), Tombstone.objects.count()) == ([110], 0)


@pytest.mark.parametrize("modified_at", ["1970-01-01T00:00:00.000Z", "2099-01-01T00:00:00.000Z"])
def test_wrong_phone_clock_is_accepted(member_client, modified_at):
    body = push_operations(member_client, build_upsert("a", modified_at))

    assert list_statuses(body) == ["applied"]


@pytest.mark.parametrize(
    "invalid_operation",
    [
        build_upsert("b", valueMgdl=700),
        build_upsert("not an id"),
        {**build_upsert("b"), "collection": "unknown"},
        {**build_upsert("b"), "data": None},
        {**build_upsert("b"), "version": "v" * 37},
        {**build_upsert("b"), "modifiedAt": "soon"},
        {},
        "text",
        None,
    ],
)
def test_invalid_operation_is_refused_alone(member_client, invalid_operation):
    body = push_operations(member_client, build_upsert("a"), invalid_operation, build_upsert("c"))

    assert list_statuses(body) == ["applied", "refused", "applied"]


@pytest.mark.parametrize("name", ["note", "context"])
def test_lone_surrogate_is_refused_alone(member_client, name):
    operations = [build_upsert("a", **{name: "\ud83d"}), build_upsert("b")]

    response = member_client.post(
        "/sync", json.dumps({"operations": operations}), content_type="application/json"
    )

    assert list_statuses(response.json()) == ["refused", "applied"]


def test_refusal_names_field(member_client):
    error = push_operations(member_client, build_upsert(valueMgdl=700))["results"][0]["error"]

    assert (error["code"], list(error["fields"])) == ("invalid", ["valueMgdl"])


def test_refused_edit_returns_stored_record(member_client):
    push_operations(member_client, build_upsert("a", EARLIER, valueMgdl=100))

    body = push_operations(member_client, build_upsert("a", LATER, valueMgdl=700))

    assert list_values(body) == [100]


def test_unknown_and_read_only_data_is_ignored(member_client):
    operation = build_upsert("a", id="b", revision=99, partitions=["x"], memberId="x")

    (reading,) = list_glucose_records(push_operations(member_client, operation))

    assert (reading["id"], reading["revision"], reading["partitions"]) == ("a", 1, ["2026-01"])


@pytest.mark.parametrize(("operation_count", "expected_status"), [(500, 200), (501, 400)])
def test_batch_holds_500_operations(member_client, operation_count, expected_status):
    operations = [build_upsert(f"id{index}") for index in range(operation_count)]

    assert member_client.post("/sync", {"operations": operations}).status_code == expected_status


def test_partitions_keep_every_month_with_current_last(member_client):
    body = push_operations(
        member_client,
        build_upsert("a", EARLIER, takenAt="2025-11-10T08:00:00Z"),
        build_upsert("a", LATER, takenAt="2025-12-10T08:00:00Z"),
        build_upsert("a", LATEST, takenAt="2025-11-11T08:00:00Z"),
    )

    assert list_glucose_records(body)[0]["partitions"] == ["2025-12", "2025-11"]


@pytest.mark.parametrize(
    ("local_fields", "expected"),
    [
        ({}, ("2026-01-12", 480)),
        ({"utcOffsetMinutes": -480}, ("2026-01-11", -480)),
        ({"localDate": "2026-01-11", "utcOffsetMinutes": 0}, ("2026-01-11", 0)),
    ],
)
def test_local_time_defaults_to_member_zone(member, member_client, local_fields, expected):
    update_profile(user=member, changes={"time_zone": "Asia/Singapore"})
    operation = build_upsert(takenAt="2026-01-11T23:30:00Z", **local_fields)

    (reading,) = list_glucose_records(push_operations(member_client, operation))

    assert (reading["localDate"], reading["utcOffsetMinutes"]) == expected


def test_instant_is_returned_in_utc_milliseconds(member_client):
    operation = build_upsert(takenAt="2026-01-12T07:30:00.123456+08:00")

    (reading,) = list_glucose_records(push_operations(member_client, operation))

    assert reading["takenAt"] == "2026-01-11T23:30:00.123Z"


@pytest.mark.parametrize(
    ("method", "path"), [("get", "/sync"), ("post", "/sync"), ("get", "/sync/recent")]
)
def test_coach_cannot_sync(coach_client, method, path):
    assert getattr(coach_client, method)(path).status_code == 403
