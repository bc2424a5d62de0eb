from tests.support import build_operation, get_record_example

EARLIER = "2026-01-12T08:00:00.000Z"
LATER = "2026-01-12T09:00:00.000Z"
LATEST = "2026-01-12T10:00:00.000Z"


def build_upsert(record_id="a", modified_at=EARLIER, **data):
    data = {**get_record_example("glucose"), **data}
    return build_operation("glucose", record_id, data, modifiedAt=modified_at)


def build_deletion(record_id="a", modified_at=LATER):
    return build_operation("glucose", record_id, modifiedAt=modified_at)


def list_statuses(body):
    return [result["status"] for result in body["results"]]


def list_glucose_records(body):
    return body["records"].get("glucose", [])


def list_values(body):
    return [reading["valueMgdl"] for reading in list_glucose_records(body)]
