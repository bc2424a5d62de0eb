import pytest

from accounts.services.deletion import purge_account, request_account_deletion
from chat.models import SocketConnection
from chat.socket_handlers import handle_event
from chat.tests.factories import post_upload
from coach_console.limits import AUDIT_READ_WINDOW
from coach_console.models import AuditEvent
from coach_console.tests.support import OPERATOR_EMAIL
from common.clock import get_current_time
from tests.support import create_client

LOG_PATH = "/admin/coach_console/auditevent/"


def list_events():
    return list(
        AuditEvent.objects.order_by("id").values_list("actor__email", "member_id", "action")
    )


@pytest.mark.parametrize("suffix", ["", "/records", "/changes", "/notes"])
def test_records_coach_read(suffix, coach, member, coach_client):
    coach_client.get(f"/members/{member.id}{suffix}")

    assert list_events() == [(coach.email, member.id, "opened_member")]


def test_list_reads_within_window_are_one_event(coach, member, coach_client):
    coach_client.get("/members")
    coach_client.get("/members")

    assert list_events() == [(coach.email, None, "listed_members")]


def test_list_event_is_not_shown_as_deleted_account(coach_client, operator_client):
    coach_client.get("/members")

    assert "Deleted account" not in operator_client.get(LOG_PATH).text


def test_records_operator_list_read(operator_client):
    operator_client.get("/admin/coach_console/member/")

    assert list_events() == [(OPERATOR_EMAIL, None, "listed_accounts")]


def test_records_resolution(coach, member, coach_client):
    coach_client.put(f"/members/{member.id}/resolution", {"sequence": 1})

    assert (coach.email, member.id, "resolved_messages") in list_events()


def test_records_thread_download(coach, member, coach_client):
    coach_client.get(f"/threads/{member.id}/messages")

    assert list_events() == [(coach.email, member.id, "opened_member")]


def test_records_thread_join(coach, member, coach_client):
    SocketConnection.objects.create(sid="socket-1", session=coach.device_sessions.get())

    handle_event(sid="socket-1", event="join", payload={"threadId": str(member.id)})

    assert list_events() == [(coach.email, member.id, "opened_member")]


def test_records_photo_download(coach, member, coach_client):
    member_client = create_client(member)
    image_url = post_upload(member_client).json()["url"]
    member_client.post("/messages", {"imageUrl": image_url})

    coach_client.get(image_url)

    assert list_events() == [(coach.email, member.id, "opened_member")]


def test_member_read_of_own_thread_is_not_recorded(member):
    create_client(member).get("/messages")

    assert list_events() == []


def test_reads_within_window_are_one_event(member, coach_client):
    coach_client.get(f"/members/{member.id}")
    coach_client.get(f"/members/{member.id}/records")

    assert len(list_events()) == 1


def test_read_after_window_is_another_event(member, coach_client, time_machine):
    coach_client.get(f"/members/{member.id}")
    time_machine.move_to(get_current_time() + AUDIT_READ_WINDOW)

    coach_client.get(f"/members/{member.id}")

    assert len(list_events()) == 2


def test_refused_read_is_not_an_opening(member, other_coach):
    create_client(other_coach).get(f"/members/{member.id}")

    assert list_events() == []


def test_records_target_change(coach, member, coach_client):
    coach_client.patch(f"/members/{member.id}/targets", {"stepGoal": 8000})

    assert (coach.email, member.id, "changed_targets") in list_events()


def test_records_operator_read(member, operator_client):
    operator_client.get(f"/admin/coach_console/member/{member.id}/change/")

    assert list_events() == [(OPERATOR_EMAIL, member.id, "opened_account")]


def test_event_outlives_member_without_naming_them(coach, member, coach_client):
    coach_client.get(f"/members/{member.id}")

    request_account_deletion(user=member)
    purge_account(user_id=member.id)

    assert list_events() == [(coach.email, None, "opened_member")]


def test_event_keeps_name_of_deleted_coach(coach, member, coach_client):
    coach_client.get(f"/members/{member.id}")

    request_account_deletion(user=coach)
    purge_account(user_id=coach.id)

    assert AuditEvent.objects.get().actor_name == "Priya Nair"


def test_operator_reads_log_of_one_member(coach, member, coach_client, operator_client):
    coach_client.get(f"/members/{member.id}")

    page = operator_client.get(LOG_PATH, {"member__id__exact": member.id}).text

    assert coach.email in page
    assert member.email in page


@pytest.mark.parametrize("action", ["change", "delete"])
def test_operator_cannot_alter_log(action, member, coach_client, operator_client):
    coach_client.get(f"/members/{member.id}")

    response = operator_client.post(f"{LOG_PATH}{AuditEvent.objects.get().id}/{action}/")

    assert response.status_code == 403
