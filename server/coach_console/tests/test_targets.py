import pytest

from billing.tests.factories import create_premium_member
from chat.models import Message
from coach_console.models import TargetChange


def patch_targets(client, member, **targets):
    return client.patch(f"/members/{member.id}/targets", targets)


def list_notices(member):
    notices = Message.objects.filter(thread=member.id, rule="target_changed")
    return list(notices.values_list("text", flat=True))


def test_targets_reach_members_profile(member, member_client, coach_client):
    expected = {
        "stepGoal": 8000,
        "dailyCarbG": 140,
        "weeklyActivityMinutes": 180,
        "coachGoalWeightKg": 90.5,
    }

    patch_targets(coach_client, member, **expected)

    assert member_client.get("/me").json().items() >= expected.items()


def test_change_appears_in_thread_in_members_unit(coach, coach_client):
    member = create_premium_member(coach, weight_unit="lb")

    patch_targets(coach_client, member, stepGoal=8000, coachGoalWeightKg=200 * 0.45359237)

    assert list_notices(member) == [
        "Priya Nair updated your plan.\n"
        "Steps a day: 8,000 (was 7,000)\n"
        "Goal weight: 200.0\u00a0lb (was the programme's goal)"
    ]


def test_detail_lists_changes_newest_first(member, coach_client):
    patch_targets(coach_client, member, dailyCarbG=150)
    patch_targets(coach_client, member, dailyCarbG=140)

    changes = coach_client.get(f"/members/{member.id}").json()["targetChanges"]

    assert [(change["coachName"], change["description"]) for change in changes] == [
        ("Priya Nair", "Carbs a day: 140 g (was 150 g)"),
        ("Priya Nair", "Carbs a day: 150 g (was 160 g)"),
    ]


def test_repeated_request_records_one_change(member, coach_client):
    patch_targets(coach_client, member, stepGoal=8000)
    patch_targets(coach_client, member, stepGoal=8000)

    assert (TargetChange.objects.count(), len(list_notices(member))) == (1, 1)


def test_null_restores_programmes_goal_weight(member, coach_client):
    patch_targets(coach_client, member, coachGoalWeightKg=90)

    response = patch_targets(coach_client, member, coachGoalWeightKg=None)

    assert response.json()["coachGoalWeightKg"] is None


@pytest.mark.parametrize(
    ("profile", "field_name", "value"),
    [
        ({}, "stepGoal", 999),
        ({}, "stepGoal", 30_001),
        ({}, "stepGoal", None),
        ({}, "dailyCarbG", 49),
        ({}, "weeklyActivityMinutes", "many"),
        ({}, "coachGoalWeightKg", "NaN"),
        ({"height_cm": 170}, "coachGoalWeightKg", 57.7),
        ({"maternity_status": "pregnant"}, "coachGoalWeightKg", 90),
        ({"maternity_status": "pregnant"}, "dailyCarbG", 174),
        ({"maternity_status": "breastfeeding"}, "dailyCarbG", 209),
        ({}, "glucoseUnit", "mmol"),
        ({}, "tier", "free"),
    ],
)
def test_refuses_invalid_target(profile, field_name, value, coach, coach_client):
    member = create_premium_member(coach, **profile)

    response = patch_targets(coach_client, member, **{field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])


def test_accepts_goal_weight_at_bmi_20(coach, coach_client):
    member = create_premium_member(coach, height_cm=170)

    assert patch_targets(coach_client, member, coachGoalWeightKg=57.8).status_code == 200


def test_one_invalid_target_saves_none(member, coach_client):
    patch_targets(coach_client, member, stepGoal=9000, coachGoalWeightKg=40)

    member.refresh_from_db()
    assert member.step_goal == 7000
