from datetime import UTC, datetime, timedelta

import pytest

from accounts.models import User
from billing.models import CoachProfile
from billing.services.coaches import deactivate_coach
from billing.tests.factories import create_premium_member
from chat.models import Message, Thread
from chat.services.messages import send_message
from coach_console.admin import operator_site
from coach_console.models import AuditEvent
from tests.support import create_member

COACHES_PATH = "/admin/coach_console/coach/"
MEMBERS_PATH = "/admin/coach_console/member/"
COACH_VALUES = {"name": "Sam Okafor", "credentials": "Dietitian", "capacity": 20}


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-01-20T12:00:00Z")


def open_action(client, path, action, *users, **values):
    ids = [user.id for user in users]
    return client.post(path, {"action": action, "_selected_action": ids, **values})


def run_action(client, path, action, *users, **values):
    return open_action(client, path, action, *users, confirm="yes", **values)


def change_member(client, member, **values):
    response = client.post(f"{MEMBERS_PATH}{member.id}/change/", values)
    member.refresh_from_db()
    return response


def list_invalid_fields(response):
    return list(response.context["adminform"].form.errors)


def test_registers_no_model_of_health_records():
    names = {model.__name__ for model in operator_site._registry}

    assert names == {"AuditEvent", "Coach", "Food", "LessonVideo", "Member"}


@pytest.mark.parametrize("path", ["nutrition/food/", "lessons/lessonvideo/add/"])
def test_serves_content_admins(path, operator_client):
    assert operator_client.get(f"/admin/{path}").status_code == 200


@pytest.mark.parametrize("suffix", ["", "{id}/change/"])
def test_member_pages_show_no_health_profile(suffix, operator_client):
    member = create_member(condition="insulin_start", start_weight_kg=123.4, height_cm=187.6)

    page = operator_client.get(MEMBERS_PATH + suffix.format(id=member.id)).text

    assert member.email in page
    assert [text for text in ["insulin", "123.4", "187.6"] if text in page] == []


@pytest.mark.parametrize(
    "path",
    [
        f"{MEMBERS_PATH}?condition=type2",
        f"{MEMBERS_PATH}?start_weight_kg__gt=90",
        "/admin/coach_console/auditevent/?member__condition=type2",
    ],
)
def test_refuses_filter_by_health_profile(path, operator_client):
    assert operator_client.get(path).status_code == 400


def test_creates_coach(operator_client):
    operator_client.post(f"{COACHES_PATH}add/", {**COACH_VALUES, "email": "Sam@Example.com"})

    coach = User.objects.get(email="sam@example.com")
    assert (coach.role, coach.display_name, coach.coach_profile.capacity) == (
        "coach",
        "Sam Okafor",
        20,
    )


def test_new_coach_takes_waiting_members(operator_client):
    member = create_premium_member()

    operator_client.post(f"{COACHES_PATH}add/", {**COACH_VALUES, "email": "sam@example.com"})

    member.refresh_from_db()
    assert member.coach.email == "sam@example.com"


def test_refuses_coach_with_members_address(member, operator_client):
    response = operator_client.post(f"{COACHES_PATH}add/", {**COACH_VALUES, "email": member.email})

    assert list_invalid_fields(response) == ["email"]


@pytest.mark.parametrize(("capacity", "expected"), [(0, 0), (500, 500), (501, 50), (-1, 50)])
def test_sets_capacity_within_limits(capacity, expected, coach, operator_client):
    values = {**COACH_VALUES, "capacity": capacity}

    operator_client.post(f"{COACHES_PATH}{coach.id}/change/", values)

    assert CoachProfile.objects.get().capacity == expected


def test_deactivation_moves_members(coach, member, other_coach, operator_client):
    run_action(operator_client, COACHES_PATH, "deactivate_coaches", coach)

    member.refresh_from_db()
    assert member.coach == other_coach


def test_deactivation_signs_coach_out(coach, coach_client, operator_client):
    run_action(operator_client, COACHES_PATH, "deactivate_coaches", coach)

    assert coach_client.get("/members").status_code == 401


def test_reactivated_coach_takes_waiting_members(coach, member, operator_client):
    deactivate_coach(coach=coach)

    run_action(operator_client, COACHES_PATH, "reactivate_coaches", coach)

    member.refresh_from_db()
    assert member.coach == coach


def test_lists_members_of_one_coach(member, other_coach, operator_client):
    other_member = create_premium_member(other_coach)

    response = operator_client.get(MEMBERS_PATH, {"coach": other_coach.id})

    assert [row.id for row in response.context["cl"].result_list] == [other_member.id]


def test_reassigns_member(member, other_coach, operator_client):
    change_member(operator_client, member, new_coach=other_coach.id)

    assert member.coach == other_coach


def test_refuses_coach_without_room(member, other_coach, operator_client):
    CoachProfile.objects.filter(user=other_coach).update(capacity=0)

    response = change_member(operator_client, member, new_coach=other_coach.id)

    assert list_invalid_fields(response) == ["new_coach"]


def test_refuses_coach_for_free_member(coach, operator_client):
    response = change_member(operator_client, create_member(), new_coach=coach.id)

    assert list_invalid_fields(response) == ["new_coach"]


def test_grants_premium_to_end_of_members_day(coach, operator_client):
    member = create_member(time_zone="Asia/Singapore")

    change_member(operator_client, member, last_premium_date="2027-06-30")

    assert (member.tier, member.coach) == ("premium", coach)
    assert member.subscription.current_period_end == datetime(2027, 6, 30, 15, 59, 59, tzinfo=UTC)


@pytest.mark.parametrize("text", ["2027-01-19", "9999-12-31", "soon"])
def test_refuses_invalid_premium_date(text, operator_client):
    response = change_member(operator_client, create_member(), last_premium_date=text)

    assert list_invalid_fields(response) == ["last_premium_date"]


def test_ends_premium(member, operator_client):
    run_action(operator_client, MEMBERS_PATH, "end_premium", member)

    member.refresh_from_db()
    assert (member.tier, member.coach) == ("free", None)


@pytest.mark.parametrize(
    "action", ["grant_premium", "assign_coach", "end_premium", "delete_account"]
)
def test_member_action_asks_first(action, coach, member, other_coach, operator_client):
    page = open_action(operator_client, MEMBERS_PATH, action, member).text

    assert member.email in page
    assert User.objects.filter(id=member.id, tier="premium", coach=coach, is_active=True).exists()


def test_deactivation_first_states_members_and_room(coach, member, other_coach, operator_client):
    page = open_action(operator_client, COACHES_PATH, "deactivate_coaches", coach).text

    assert "Members to move: 1. Room with the other coaches: 50." in page
    assert CoachProfile.objects.get(user=coach).is_active


def test_grant_with_coach_announces_only_that_coach(coach, member, other_coach, operator_client):
    new_member = create_member()

    change_member(operator_client, new_member, last_premium_date="2027-06-30", new_coach=coach.id)

    assert Message.objects.get(thread=new_member.id).text.startswith("Priya Nair")


def test_grants_premium_to_several_members(coach, operator_client):
    members = [create_member(), create_member()]

    run_action(
        operator_client, MEMBERS_PATH, "grant_premium", *members, last_premium_date="2027-06-30"
    )

    assert set(coach.members.all()) == set(members)


def test_assigns_several_members_and_skips_free_ones(coach, member, other_coach, operator_client):
    premium_members = [member, create_premium_member(coach)]
    selection = [*premium_members, create_member()]

    run_action(operator_client, MEMBERS_PATH, "assign_coach", *selection, new_coach=other_coach.id)

    assert set(other_coach.members.all()) == set(premium_members)


def test_assigns_every_page_of_filtered_list(coach, member, other_coach, operator_client):
    create_premium_member(coach)
    path = f"{MEMBERS_PATH}?coach={coach.id}"
    page = open_action(operator_client, path, "assign_coach", member, select_across=1, index=0)

    operator_client.post(
        path, {**dict(page.context["selection"]), "confirm": "yes", "new_coach": other_coach.id}
    )

    assert other_coach.members.count() == 2


def test_assigns_nobody_beyond_capacity(coach, member, other_coach, operator_client):
    members = [member, create_premium_member(coach)]
    CoachProfile.objects.filter(user=other_coach).update(capacity=1)

    response = run_action(
        operator_client, MEMBERS_PATH, "assign_coach", *members, new_coach=other_coach.id
    )

    assert "has room for 1, not 2" in response.text
    assert other_coach.members.count() == 0


def test_deletes_member_and_records_it(member, member_client, operator_client):
    run_action(operator_client, MEMBERS_PATH, "delete_account", member, email=member.email)

    assert member_client.get("/me").json()["code"] == "account_deleted"
    assert AuditEvent.objects.filter(action="deleted_account").count() == 1


def test_deleting_coach_moves_members(coach, member, other_coach, operator_client):
    run_action(operator_client, COACHES_PATH, "delete_account", coach, email=coach.email)

    assert other_coach.members.get() == member


def test_deletion_requires_matching_address(member, operator_client):
    run_action(operator_client, MEMBERS_PATH, "delete_account", member, email="x@example.com")

    assert User.objects.get(id=member.id).is_active


def test_deletion_refuses_several_accounts(member, operator_client):
    members = [member, create_member()]

    run_action(operator_client, MEMBERS_PATH, "delete_account", *members, email=member.email)

    assert not User.objects.filter(is_active=False).exists()


@pytest.mark.parametrize(("minute_count", "expected_count"), [(24 * 60 - 1, 0), (24 * 60 + 1, 1)])
def test_counts_overdue_members_of_coach(minute_count, expected_count, member, operator_client):
    message = send_message(sender=member, thread_id=member.id, text="Hello")
    Thread.objects.update(waiting_since=message.sent_at - timedelta(minutes=minute_count))

    [row] = operator_client.get(COACHES_PATH).context["cl"].result_list

    assert (row.member_count, row.overdue_count) == (1, expected_count)


def test_home_page_counts_what_needs_attention(coach, member, operator_client):
    CoachProfile.objects.update(capacity=1)
    change_member(operator_client, create_member(), last_premium_date="2027-01-25")

    figures = operator_client.get("/admin/").context["figures"]

    assert {figure.label: figure.count for figure in figures} == {
        "Premium with no coach": 1,
        "No reply for over 24 hours": 0,
        "Grant ends within 14 days": 1,
        "Room with coaches": 0,
    }
