"""Checks that every registered record type must pass."""

import pytest

from sync.registry import list_record_types
from tests.support import build_operation, create_record, get_record_example, push_operations

pytestmark = pytest.mark.parametrize(
    "record_type", list_record_types(), ids=lambda record_type: record_type.collection
)


@pytest.fixture
def example(record_type):
    return get_record_example(record_type.collection)


@pytest.fixture
def record(member, record_type):
    return create_record(member, record_type.collection)


@pytest.fixture
def list_path(record_type):
    return f"/{record_type.path}"


@pytest.fixture
def record_path(list_path, record):
    return f"{list_path}/{record.id}"


@pytest.mark.parametrize("method", ["get", "post"])
def test_anonymous_cannot_use_list_path(anonymous_client, list_path, method):
    assert getattr(anonymous_client, method)(list_path).status_code == 401


@pytest.mark.parametrize("method", ["get", "put", "delete"])
def test_anonymous_cannot_use_record_path(anonymous_client, record_path, method):
    assert getattr(anonymous_client, method)(record_path).status_code == 401


def test_coach_cannot_create_record(coach_client, list_path, example):
    assert coach_client.post(list_path, example).status_code == 403


@pytest.mark.parametrize("method", ["get", "put", "delete"])
def test_other_member_cannot_use_record_path(other_member_client, record_path, method):
    assert getattr(other_member_client, method)(record_path).status_code == 404


def test_other_member_lists_nothing(other_member_client, list_path, record):
    assert other_member_client.get(list_path).json() == {"results": [], "next": None}


def test_other_member_pulls_nothing(other_member_client, record):
    assert other_member_client.get("/sync").json()["records"] == {}


def test_other_member_cannot_overwrite_record_with_same_id(
    other_member_client, member_client, record_type, record, record_path, example
):
    operation = build_operation(record_type.collection, record.id, example)

    push_operations(other_member_client, operation)

    assert member_client.get(record_path).json()["version"] == record.version


def test_other_member_cannot_delete_record_with_same_id(
    other_member_client, member_client, record_type, record, record_path
):
    push_operations(other_member_client, build_operation(record_type.collection, record.id))

    assert member_client.get(record_path).status_code == 200


def test_owner_lists_created_record(member_client, list_path, example):
    created = member_client.post(list_path, example).json()

    assert member_client.get(list_path).json()["results"] == [created]


def test_owner_pulls_created_record(member_client, record_type, list_path, example):
    created = member_client.post(list_path, example).json()

    assert member_client.get("/sync").json()["records"] == {record_type.collection: [created]}


def test_recent_records_include_only_record(member_client, record_type, list_path, example):
    created = member_client.post(list_path, example).json()

    records = member_client.get("/sync/recent").json()["records"]

    assert records[record_type.collection] == [created]


def test_saving_response_unchanged_changes_nothing(member_client, record_path):
    stored = member_client.get(record_path).json()

    assert member_client.put(record_path, stored).json() == stored


def test_owner_deletes_record(member_client, record_path):
    member_client.delete(record_path)

    assert member_client.get(record_path).status_code == 404
