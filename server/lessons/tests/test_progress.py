import pytest

from lessons.tests.support import backdate_enrolment
from tests.support import (
    build_operation,
    create_client,
    create_member,
    create_user,
    push_operations,
)

EARLIER = "2026-01-12T08:00:00.000Z"
LATER = "2026-01-13T08:00:00.000Z"


def build_attempt(**fields):
    return {"week": 1, "quizScore": 3, "questionCount": 5, **fields}


def push_attempt(client, modified_at, **fields):
    data = build_attempt(completedAt=modified_at, **fields)
    body = push_operations(
        client, build_operation("progress", "lesson:1", data, modifiedAt=modified_at)
    )
    return body["records"]["progress"][0]


@pytest.mark.parametrize(("quiz_score", "expected_status"), [(2, "unlocked"), (3, "completed")])
def test_status_follows_the_score(member_client, quiz_score, expected_status):
    response = member_client.post("/progress", build_attempt(quizScore=quiz_score))

    assert response.json()["status"] == expected_status


def test_failed_attempt_cannot_claim_completion(member_client):
    attempt = build_attempt(quizScore=1, status="completed", completedAt=EARLIER)

    progress = member_client.post("/progress", attempt).json()

    assert (progress["status"], progress["completedAt"]) == ("unlocked", None)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"quizScore": 5, "questionCount": 4}, "quizScore"),
        ({"quizScore": -1}, "quizScore"),
        ({"quizScore": 0, "questionCount": 0}, "questionCount"),
        ({"week": 0}, "week"),
        ({"week": 17}, "week"),
    ],
)
def test_refuses_out_of_range_attempt(member_client, fields, expected_field):
    response = member_client.post("/progress", build_attempt(**fields))

    assert list(response.json()["fields"]) == [expected_field]


@pytest.mark.parametrize(
    ("day_count", "week", "expected_status_code"),
    [(6, 2, 400), (7, 2, 201), (8, 3, 400), (104, 16, 400), (105, 16, 201), (2000, 1, 201)],
)
def test_enforces_unlock_date(member, member_client, day_count, week, expected_status_code):
    backdate_enrolment(member, day_count)

    response = member_client.post("/progress", build_attempt(week=week))

    assert response.status_code == expected_status_code


@pytest.mark.django_db
def test_unlocks_at_midnight_in_the_member_time_zone(time_machine):
    time_machine.move_to("2027-01-02T04:00:00Z")
    client = create_client(create_member(time_zone="Asia/Singapore"))
    time_machine.move_to("2027-01-08T16:00:00Z")

    response = client.post("/progress", build_attempt(week=2))

    assert response.status_code == 201


@pytest.mark.django_db
def test_sync_refusal_names_the_unlock_date(time_machine):
    time_machine.move_to("2027-01-02T12:00:00Z")
    client = create_client(create_member())

    body = push_operations(client, build_operation("progress", "lesson:3", build_attempt(week=3)))

    assert body["results"][0]["error"]["message"] == "Week 3 opens on 16 January."


@pytest.mark.django_db
def test_refuses_attempt_before_enrolment():
    response = create_client(create_user()).post("/progress", build_attempt())

    assert response.status_code == 400


@pytest.mark.parametrize(
    ("best_score_at", "lower_score_at"),
    [(EARLIER, LATER), (LATER, EARLIER)],
    ids=["best_first", "best_last"],
)
def test_worse_attempt_from_another_phone_keeps_best_score(
    member_client, best_score_at, lower_score_at
):
    push_attempt(member_client, best_score_at, quizScore=5)

    progress = push_attempt(member_client, lower_score_at, quizScore=1)

    assert (progress["quizScore"], progress["status"]) == (5, "completed")


def test_older_attempt_with_better_score_wins(member_client):
    push_attempt(member_client, LATER, quizScore=2)

    progress = push_attempt(member_client, EARLIER, quizScore=4)

    assert (progress["quizScore"], progress["status"]) == (4, "completed")


def test_better_retake_keeps_first_completion_time(member_client):
    push_attempt(member_client, EARLIER, quizScore=3)

    progress = push_attempt(member_client, LATER, quizScore=5)

    assert (progress["quizScore"], progress["completedAt"]) == (5, EARLIER)
