from datetime import UTC, datetime, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.models import Enrolment, User
from billing.services.coaches import assign_coach
from billing.services.subscriptions import grant_premium
from billing.tests.factories import create_premium_member
from chat.models import Message, Thread
from chat.services.messages import send_message
from glucose.models import GlucoseReading
from tests.support import ONBOARDING_ANSWERS, create_client, create_record, create_user

NOW = datetime(2027, 1, 20, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


def list_rows(client):
    return client.get("/members").json()["results"]


def create_glucose_reading(member, value_mgdl, **age):
    taken_at = NOW - timedelta(**age)
    create_record(member, "glucose", valueMgdl=value_mgdl, context="random", takenAt=taken_at)


def create_off_scale_reading(member, display, **age):
    create_record(member, "offScaleReadings", display=display, takenAt=NOW - timedelta(**age))


def backdate_enrolment(member, day_count):
    Enrolment.objects.filter(member=member).update(start_date=NOW.date() - timedelta(day_count))


def test_oldest_unanswered_message_comes_first(coach, coach_client, time_machine):
    answered, newer, older = (create_premium_member(coach, display_name=name) for name in "ABC")
    for sender, member in [(answered, answered), (coach, answered), (older, older), (newer, newer)]:
        time_machine.shift(timedelta(minutes=1))
        send_message(sender=sender, thread_id=member.id, text="Hello")
    time_machine.shift(timedelta(minutes=1))
    send_message(sender=older, thread_id=older.id, text="Hello again")

    rows = list_rows(coach_client)

    assert [(row["displayName"], row["waitingSince"]) for row in rows] == [
        ("C", "2027-01-20T12:03:00.000Z"),
        ("B", "2027-01-20T12:04:00.000Z"),
        ("A", None),
    ]


def test_preview_skips_automatic_messages(member, coach_client):
    send_message(sender=member, thread_id=member.id, text="Is rice fine?")
    coach_client.patch(f"/members/{member.id}/targets", {"stepGoal": 8000})

    expected = {
        "text": "Is rice fine?",
        "senderKind": "member",
        "sentAt": "2027-01-20T12:00:00.000Z",
    }
    assert list_rows(coach_client)[0]["lastMessage"] == expected


def test_member_is_new_until_coach_writes(coach, member, coach_client):
    was_new = list_rows(coach_client)[0]["isNew"]

    send_message(sender=coach, thread_id=member.id, text="Welcome")

    assert (was_new, list_rows(coach_client)[0]["isNew"]) == (True, False)


def test_reassigned_member_is_new_to_next_coach(coach, member, other_coach):
    send_message(sender=coach, thread_id=member.id, text="Welcome")

    assign_coach(member=member, coach=other_coach)

    assert list_rows(create_client(other_coach))[0]["isNew"] is True


@pytest.mark.parametrize(
    ("display", "day_count", "expected"),
    [
        ("lo", 6, (["lows"], True, 1)),
        ("hi", 6, (["very_highs"], False, 1)),
        ("lo", 7, ([], False, 0)),
    ],
)
def test_off_scale_risks(display, day_count, expected, member, coach_client):
    create_off_scale_reading(member, display, days=day_count)

    row = list_rows(coach_client)[0]

    assert (row["risks"], row["hasSevereLow"], row["readingCount"]) == expected


@pytest.mark.parametrize(("value_mgdl", "expected_count"), [(69, 1), (70, 2)])
def test_recovery_between_two_lo_readings_splits_episode(
    value_mgdl, expected_count, member, coach_client
):
    create_off_scale_reading(member, "lo", minutes=40)
    create_glucose_reading(member, value_mgdl, minutes=25)
    create_off_scale_reading(member, "lo", minutes=10)

    assert list_rows(coach_client)[0]["lowEpisodeCount"] == expected_count


def test_off_scale_reading_ends_silence(member, coach_client):
    backdate_enrolment(member, 30)
    create_off_scale_reading(member, "hi", days=2)

    assert list_rows(coach_client)[0]["silentDayCount"] == 2


def test_lows_count_as_episodes(member, coach_client):
    for value_mgdl, minute_count in [(60, 600), (62, 585), (90, 570), (53, 560)]:
        create_glucose_reading(member, value_mgdl, minutes=minute_count)

    row = list_rows(coach_client)[0]

    assert (row["lowEpisodeCount"], row["hasSevereLow"], row["risks"]) == (2, True, ["lows"])


@pytest.mark.parametrize(
    ("value_mgdl", "day_count", "expected"),
    [(69, 6, ["lows"]), (69, 7, []), (70, 0, []), (250, 0, []), (251, 0, ["very_highs"])],
)
def test_glucose_risks(value_mgdl, day_count, expected, member, coach_client):
    create_glucose_reading(member, value_mgdl, days=day_count)

    assert list_rows(coach_client)[0]["risks"] == expected


@pytest.mark.parametrize(
    ("time_zone", "expected_count"), [("Pacific/Kiritimati", 0), ("Europe/London", 1)]
)
def test_week_follows_members_time_zone(time_zone, expected_count, coach, coach_client):
    member = create_premium_member(coach, time_zone=time_zone)
    create_glucose_reading(member, 100, days=6, hours=4)

    assert list_rows(coach_client)[0]["readingCount"] == expected_count


@pytest.mark.parametrize(("day_count", "expected"), [(4, []), (5, ["silence"])])
def test_silence_starts_after_five_days(day_count, expected, member, coach_client):
    backdate_enrolment(member, 30)
    create_glucose_reading(member, 100, days=day_count)

    assert list_rows(coach_client)[0]["risks"] == expected


@pytest.mark.parametrize(("source", "expected_count"), [("device", 30), ("manual", 0)])
def test_only_manual_steps_end_silence(source, expected_count, member, coach_client):
    backdate_enrolment(member, 30)
    create_record(member, "vitals", type="steps", value1=4000, source=source, recordedAt=NOW)

    assert list_rows(coach_client)[0]["silentDayCount"] == expected_count


def test_message_ends_silence(member, coach_client):
    backdate_enrolment(member, 30)
    send_message(sender=member, thread_id=member.id, text="Back home")

    assert list_rows(coach_client)[0]["silentDayCount"] == 0


@pytest.mark.parametrize(("maternity_status", "expected"), [("none", 5.2), ("pregnant", None)])
def test_weight_loss_needs_a_loss_goal(maternity_status, expected, coach, coach_client):
    member = create_premium_member(coach, maternity_status=maternity_status)
    create_record(member, "vitals", type="weight", value1=99, recordedAt=NOW - timedelta(days=9))
    create_record(member, "vitals", type="weight", value1=94.8, recordedAt=NOW)

    assert list_rows(coach_client)[0]["weightLossPercent"] == expected


def test_lists_member_who_has_not_onboarded(coach_client):
    grant_premium(member=create_user(), until=NOW + timedelta(days=1))

    row = list_rows(coach_client)[0]

    assert (row["condition"], row["currentWeek"]) == (None, None)


def add_members(coach, indexes):
    members = User.objects.bulk_create(
        User(email=f"{index}@example.com", tier="premium", coach=coach, **ONBOARDING_ANSWERS)
        for index in indexes
    )
    Enrolment.objects.bulk_create(Enrolment(member=row, start_date=NOW.date()) for row in members)
    threads = Thread.objects.bulk_create(Thread(member=row, waiting_since=NOW) for row in members)
    Message.objects.bulk_create(
        Message(thread=thread, sequence=1, sender_kind="member", text="Hello") for thread in threads
    )
    reading = {"revision": 1, "modified_at": NOW, "taken_at": NOW, "local_date": NOW.date()}
    GlucoseReading.objects.bulk_create(
        GlucoseReading(member=row, value_mgdl=60, context="random", utc_offset_minutes=0, **reading)
        for row in members
    )


def count_rows_and_queries(client):
    with CaptureQueriesContext(connection) as queries:
        row_count = len(list_rows(client))
    return row_count, len(queries)


def test_query_count_is_the_same_for_5_and_500_members(coach, coach_client):
    add_members(coach, range(5))
    # The first request of a window also inserts its audit event.
    list_rows(coach_client)
    small_counts = count_rows_and_queries(coach_client)
    add_members(coach, range(5, 500))

    assert [small_counts, count_rows_and_queries(coach_client)] == [(5, 6), (500, 6)]
