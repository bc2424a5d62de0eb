from datetime import timedelta

import pytest
from django.db import IntegrityError

from accounts.models import User
from accounts.services.profiles import update_profile
from tests.support import create_client, create_user, read_contract

ANSWERS = {
    "condition": "prediabetes",
    "birthYear": 1970,
    "sex": "female",
    "heightCm": 170,
    "startWeightKg": 100,
}
LIMITS = read_contract("input_limits.json")["profile"]
NUMBER_FIELDS = [name for name in LIMITS if not name.endswith("Length")]


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-01-12T20:00:00Z", tick=False)


@pytest.fixture
def new_client(db):
    return create_client(create_user())


def test_onboarding_sets_goal_to_93_percent(new_client):
    assert new_client.patch("/me", ANSWERS).json()["goalWeightKg"] == 93.0


def test_onboarding_enrols_on_local_date(new_client):
    profile = new_client.patch("/me", {**ANSWERS, "timeZone": "Asia/Singapore"}).json()

    assert profile["enrolment"] == {"startDate": "2027-01-13", "currentWeek": 1}


def test_partial_answers_do_not_enrol(new_client):
    profile = new_client.patch("/me", {"condition": "type2"}).json()

    assert (profile["isOnboarded"], profile["enrolment"]) == (False, None)


def test_repeated_onboarding_keeps_start_date(new_client, time_machine):
    new_client.patch("/me", ANSWERS)
    time_machine.shift(timedelta(days=3))

    assert new_client.patch("/me", ANSWERS).json()["enrolment"]["startDate"] == "2027-01-12"


@pytest.mark.parametrize(("day_count", "expected_week"), [(6, 1), (7, 2), (105, 16), (170, 16)])
def test_current_week_follows_start_date(member_client, time_machine, day_count, expected_week):
    time_machine.shift(timedelta(days=day_count))

    assert member_client.get("/me").json()["enrolment"]["currentWeek"] == expected_week


@pytest.mark.parametrize(
    ("answers", "expected_carb_g"),
    [
        ({"sex": "female"}, 160),
        ({"sex": "male"}, 200),
        ({"sex": "other"}, 180),
        ({"maternityStatus": "pregnant"}, 175),
        ({"maternityStatus": "breastfeeding"}, 210),
        ({"dailyCarbG": 130}, 130),
    ],
)
def test_onboarding_sets_carb_target(new_client, answers, expected_carb_g):
    assert new_client.patch("/me", ANSWERS | answers).json()["dailyCarbG"] == expected_carb_g


def test_pregnancy_raises_carb_target(member_client):
    assert member_client.patch("/me", {"maternityStatus": "pregnant"}).json()["dailyCarbG"] == 175


def test_patch_keeps_concurrent_change_to_other_field(member):
    User.objects.filter(id=member.id).update(step_goal=9000)

    update_profile(user=member, changes={"large_text": True})

    assert User.objects.get(id=member.id).step_goal == 9000


def test_patch_ignores_read_only_fields(member_client, coach):
    expected = member_client.get("/me").json()
    changes = {"role": "coach", "tier": "premium", "coachId": str(coach.id), "isStaff": True}

    assert member_client.patch("/me", {**changes, "coachGoalWeightKg": 70}).json() == expected


@pytest.mark.parametrize("name", NUMBER_FIELDS)
@pytest.mark.parametrize(
    ("bound", "offset", "expected_status"),
    [("min", -1, 400), ("min", 0, 200), ("max", 0, 200), ("max", 1, 400)],
)
def test_number_limits_match_contract(member_client, name, bound, offset, expected_status):
    response = member_client.patch("/me", {name: LIMITS[name][bound] + offset})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("birthYear", 2010),
        ("birthYear", 1899),
        ("condition", None),
        ("condition", ""),
        ("condition", "type1"),
        ("country", "Singapore"),
        ("displayName", "x" * (LIMITS["displayNameLength"]["max"] + 1)),
        ("displayName", "a\x00b"),
        ("emergencyNumber", "call 911"),
        ("heightCm", "NaN"),
        ("startWeightKg", None),
        ("timeZone", "../UTC"),
        ("tipTime", "25:00"),
    ],
)
def test_patch_names_invalid_field(member_client, name, value):
    response = member_client.patch("/me", {name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [name])


def test_patch_accepts_member_who_turns_18_this_year(member_client):
    assert member_client.patch("/me", {"birthYear": 2009}).status_code == 200


def test_invalid_patch_saves_nothing(member_client):
    member_client.patch("/me", {"displayName": "Ana", "stepGoal": 1})

    assert member_client.get("/me").json()["displayName"] == ""


def test_database_rejects_weight_out_of_range(member):
    with pytest.raises(IntegrityError):
        User.objects.filter(id=member.id).update(start_weight_kg=301)


def test_coach_profile_has_same_fields_as_member(coach_client, member_client):
    assert coach_client.get("/me").json().keys() == member_client.get("/me").json().keys()


def test_new_member_has_the_default_activity_goals(member_client):
    profile = member_client.get("/me").json()

    assert (profile["stepGoal"], profile["weeklyActivityMinutes"]) == (7000, 150)
