"""Pushes of several members that share one transaction."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection, transaction
from django.test.utils import CaptureQueriesContext

from glucose.models import GlucoseReading
from glucose.records import GLUCOSE
from sync.models import SyncState, Tombstone
from sync.operations import Operation
from sync.pushes import build_push
from sync.services import commit_push_group, delete_record
from tests.support import create_member, create_record, get_record_example


def create_synced_member():
    member = create_member()
    SyncState.objects.create(member=member)
    return member


@pytest.fixture
def members(db):
    return [create_synced_member(), create_synced_member()]


def build_reading_push(member, record_id="a", value_mgdl=100, epoch=None):
    data = {**get_record_example("glucose"), "valueMgdl": value_mgdl}
    operation = Operation(record_type=GLUCOSE, id=record_id, data=data)
    return build_push(member, [operation], epoch, is_restore=False)


def list_stored_readings(member):
    readings = GlucoseReading.objects.filter(member=member).order_by("id")
    return list(readings.values_list("id", "value_mgdl", "revision"))


def test_members_with_the_same_id_keep_their_own_records(members):
    first, second = members

    commit_push_group([build_reading_push(first, "a", 110), build_reading_push(second, "a", 120)])

    assert list_stored_readings(first) == [("a", 110, 1)]
    assert list_stored_readings(second) == [("a", 120, 1)]


def test_result_holds_only_the_rows_that_its_push_names(members):
    first, second = members
    create_record(first, "glucose", id="b")

    results = commit_push_group([build_reading_push(first, "a"), build_reading_push(second, "b")])

    row_keys = [[(row.member_id, row.id) for row in result.rows.values()] for result in results]
    assert row_keys == [[(first.id, "a")], [(second.id, "b")]]


def test_record_replaces_its_members_tombstone_only(members):
    first, second = members
    for member in members:
        delete_record(member=member, record_type=GLUCOSE, record_id="a")

    commit_push_group([build_reading_push(first, "a"), build_reading_push(second, "b")])

    assert list(Tombstone.objects.values_list("member_id", flat=True)) == [second.id]


def test_each_member_advances_its_own_revision(members):
    first, second = members
    create_record(first, "glucose")

    commit_push_group([build_reading_push(first), build_reading_push(second)])

    assert [SyncState.objects.get(member=member).revision for member in members] == [2, 1]


def test_query_count_does_not_grow_with_the_group(db):
    def count_queries(member_count):
        pushes = [build_reading_push(create_synced_member()) for _ in range(member_count)]
        with CaptureQueriesContext(connection) as queries:
            commit_push_group(pushes)
        return len(queries)

    assert count_queries(16) == count_queries(2)


def test_second_push_of_a_member_is_left_out(members):
    pushes = [build_reading_push(members[0], "a"), build_reading_push(members[0], "b")]

    results = commit_push_group(pushes)

    assert results[1] is None
    assert list_stored_readings(members[0]) == [("a", 100, 1)]


def test_push_of_another_epoch_is_left_out(members):
    pushes = [build_reading_push(members[0], epoch="0" * 32), build_reading_push(members[1])]

    assert [result is None for result in commit_push_group(pushes)] == [True, False]


def test_every_push_of_a_failed_group_is_left_out(members):
    pushes = [build_reading_push(member) for member in members]
    pushes[0].proposals[0].value_mgdl = 0

    assert commit_push_group(pushes) == [None, None]
    assert not GlucoseReading.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_locked_member_does_not_delay_the_group(members):
    def commit_in_thread():
        try:
            return commit_push_group([build_reading_push(member) for member in members])
        finally:
            connection.close()

    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        SyncState.objects.select_for_update().get(member=members[0])
        results = executor.submit(commit_in_thread).result(timeout=30)

    assert [result is None for result in results] == [True, False]
