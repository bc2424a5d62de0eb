import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from common.json import encode_json
from sync.selectors import get_changes
from sync.tests.support import list_glucose_records
from tests.support import create_record

WRITER_COUNT = 4
WRITE_COUNT = 40


def write_readings(member):
    try:
        return [create_record(member, "glucose").id for _ in range(WRITE_COUNT)]
    finally:
        connection.close()


def pull_ids_until_done(member, writers):
    ids, cursor, is_done = [], "", False
    while not is_done:
        is_done = all(writer.done() for writer in writers)
        page = json.loads(encode_json(get_changes(member=member, cursor=cursor)))
        ids += [reading["id"] for reading in list_glucose_records(page)]
        cursor = page["cursor"]
    return ids


@pytest.mark.django_db(transaction=True)
def test_pull_during_concurrent_writes_returns_each_record_once(member):
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [executor.submit(write_readings, member) for _ in range(WRITER_COUNT)]
        pulled_ids = pull_ids_until_done(member, writers)

    written_ids = [record_id for writer in writers for record_id in writer.result()]
    assert sorted(pulled_ids) == sorted(written_ids)
