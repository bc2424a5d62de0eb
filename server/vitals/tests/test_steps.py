import pytest

from tests.support import build_operation, create_client, push_operations, read_contract
from vitals.models import VitalReading

EARLIER = "2026-01-12T08:00:00.000Z"
LATER = "2026-01-12T09:00:00.000Z"


def build_steps(step_count, source="device"):
    return {
        "type": "steps",
        "value1": step_count,
        "source": source,
        "recordedAt": "2026-01-12T00:00:00.000Z",
        "localDate": "2026-01-12",
        "utcOffsetMinutes": 0,
    }


def push_steps(client, step_count, source="device", modified_at=EARLIER):
    data = build_steps(step_count, source)
    operation = build_operation("vitals", "steps:2026-01-12", data, modifiedAt=modified_at)
    return push_operations(client, operation)


def list_step_counts():
    return list(VitalReading.objects.values_list("value1", flat=True))


@pytest.mark.parametrize("timestamps", [(EARLIER, LATER), (LATER, EARLIER)])
@pytest.mark.parametrize(
    "case", read_contract("step_merge_cases.json"), ids=lambda case: case["name"]
)
def test_merges_second_phone_count_into_one_record(member, case, timestamps):
    push_steps(
        create_client(member), case["stored"]["value1"], case["stored"]["source"], timestamps[0]
    )

    push_steps(create_client(member), case["deviceCount"], "device", timestamps[1])

    assert list_step_counts() == [case["expectedCount"]]


def test_earlier_manual_entry_replaces_later_device_count(member_client):
    push_steps(member_client, 9000, "device", LATER)

    push_steps(member_client, 4000, "manual", EARLIER)

    assert list_step_counts() == [4000]


def test_later_manual_entry_replaces_greater_manual_entry(member_client):
    push_steps(member_client, 9000, "manual", EARLIER)

    push_steps(member_client, 4000, "manual", LATER)

    assert list_step_counts() == [4000]


def test_superseded_push_returns_the_stored_count(member_client):
    push_steps(member_client, 9000)

    result = push_steps(member_client, 200, modified_at=LATER)

    assert [vital["value1"] for vital in result["records"]["vitals"]] == [9000]


def test_repeated_posts_without_id_make_one_record(member_client):
    member_client.post("/vitals", build_steps(1000))

    member_client.post("/vitals", build_steps(2000))

    assert list_step_counts() == [2000]


def test_rejects_steps_under_another_id(member_client):
    response = member_client.post("/vitals", {**build_steps(1000), "id": "second-record"})

    assert response.status_code == 400


def test_rejects_weight_under_a_steps_id(member_client):
    weight = {**build_steps(80), "type": "weight", "id": "steps:2026-01-12"}

    assert member_client.post("/vitals", weight).status_code == 400
