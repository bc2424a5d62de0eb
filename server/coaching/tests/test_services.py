from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from celery import current_app
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.models import User
from chat.models import Message
from coaching import services, tasks
from coaching.selectors import list_due_member_ids, load_snapshots
from coaching.services import calculate_next_run_time, coach_members
from coaching.tests.factories import NOW
from dev.accounts import get_demo_user
from tests.support import create_member, create_record, create_user

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


def list_rule_names(member):
    messages = Message.objects.filter(thread=member.id).order_by("sequence")
    return list(messages.values_list("rule", flat=True))


def create_severe_low(member):
    create_record(member, "glucose", valueMgdl=50, takenAt=NOW)


def test_sweep_is_on_beat_schedule():
    assert tasks.enqueue_due_batches.name in current_app.conf.beat_schedule


def test_new_member_is_welcomed_by_next_sweep_at_any_hour():
    member = create_member(time_zone="America/Los_Angeles")

    tasks.enqueue_due_batches()

    assert list_rule_names(member) == ["welcome"]


@pytest.mark.parametrize(
    ("minute_offset", "expected"), [(0, ["welcome", "severe_low"]), (-1, ["welcome"])]
)
def test_member_is_coached_from_eight_local_time(minute_offset, expected, time_machine):
    member = create_member(time_zone="Asia/Kolkata")
    tasks.enqueue_due_batches()
    create_severe_low(member)
    time_machine.move_to(datetime(2026, 3, 14, 2, 30 + minute_offset, tzinfo=UTC), tick=False)

    tasks.enqueue_due_batches()

    assert list_rule_names(member) == expected


def test_next_run_follows_daylight_saving():
    member = User(time_zone="America/New_York")

    next_run_at = calculate_next_run_time(member, datetime(2026, 3, 7, 13, tzinfo=UTC))

    assert next_run_at == datetime(2026, 3, 8, 12, tzinfo=UTC)


def test_only_enrolled_active_members_are_due(member, coach):
    create_user()
    create_member(is_active=False)

    assert list_due_member_ids(NOW) == [member.id]


def test_rerun_posts_nothing_twice(member):
    create_severe_low(member)
    coach_members(member_ids=[member.id], now=NOW)

    coach_members(member_ids=[member.id], now=NOW, ignore_schedule=True)

    assert list_rule_names(member) == ["severe_low", "welcome"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_post_once(member):
    def run_batch(_):
        try:
            return len(coach_members(member_ids=[member.id], now=NOW, ignore_schedule=True))
        finally:
            connection.close()

    with ThreadPoolExecutor(2) as executor:
        message_counts = sorted(executor.map(run_batch, range(2)))

    assert message_counts == [0, 1]


def test_failure_of_one_member_stops_no_other(member, other_member, caplog):
    User.objects.filter(id=member.id).update(time_zone="Removed/Zone")

    tasks.enqueue_due_batches()

    assert list_rule_names(other_member) == ["welcome"]
    assert f"Coaching failed for member {member.id}" in caplog.text


def test_failed_member_is_retried_after_an_hour(member):
    User.objects.filter(id=member.id).update(time_zone="Removed/Zone")

    tasks.enqueue_due_batches()

    assert list_due_member_ids(NOW + timedelta(minutes=59)) == []
    assert list_due_member_ids(NOW + timedelta(minutes=60)) == [member.id]


def test_sweep_enqueues_one_task_for_each_batch(monkeypatch):
    batches = []
    monkeypatch.setattr(services, "BATCH_SIZE", 2)
    monkeypatch.setattr(tasks.coach_batch, "delay", batches.append)
    for _ in range(5):
        create_member()

    tasks.enqueue_due_batches()

    assert list(map(len, batches)) == [2, 2, 1]


def test_query_count_does_not_grow_with_batch(django_assert_num_queries):
    members = [create_member() for _ in range(12)]
    for member in members:
        create_severe_low(member)
    with CaptureQueriesContext(connection) as single_member_queries:
        coach_members(member_ids=[members[0].id], now=NOW)

    with django_assert_num_queries(len(single_member_queries)):
        coach_members(member_ids=[member.id for member in members[1:]], now=NOW)


def test_snapshot_holds_only_own_records(member, other_member):
    create_severe_low(other_member)

    snapshots = load_snapshots([member, other_member], NOW)

    assert [len(snapshot.readings) for snapshot in snapshots] == [0, 1]


def test_snapshot_multiplies_carbs_by_servings(member):
    create_record(member, "foodLogs", carbsG=20, servings=1.5, loggedAt=NOW)

    assert load_snapshots([member], NOW)[0].food_entries[0].carbs_g == 30


@pytest.mark.parametrize(("is_active", "expected"), [(True, True), (False, False)])
def test_only_active_medication_selects_cautions(member, is_active, expected):
    create_record(member, "medications", active=is_active)

    assert ("low_risk" in load_snapshots([member], NOW)[0].audience) is expected


def test_dev_route_runs_members_who_are_not_due(member, anonymous_client):
    tasks.enqueue_due_batches()
    create_severe_low(member)

    response = anonymous_client.post("/dev/coaching")

    assert response.json() == {"messageCount": 1}


def test_demo_member_has_welcome_and_weekly_review(demo_data):
    assert {"welcome", "weekly_review"} <= set(list_rule_names(get_demo_user("member")))
