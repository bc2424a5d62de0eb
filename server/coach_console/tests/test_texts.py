from uuid import uuid4

import pytest

from accounts.services.deletion import purge_account, request_account_deletion
from billing.services.coaches import assign_coach
from coach_console.limits import MAX_SAVED_REPLY_COUNT
from coach_console.models import CoachNote, SavedReply
from tests.support import create_client

TEXT_ID = uuid4()


@pytest.fixture(params=["/members/{id}/notes", "/saved-replies"])
def path(request, member):
    return request.param.format(id=member.id)


def list_texts(client, path):
    return [row["text"] for row in client.get(path).json()["results"]]


def test_lists_newest_first(path, coach_client):
    for text in ["First", "Second"]:
        coach_client.put(f"{path}/{uuid4()}", {"text": text})

    assert list_texts(coach_client, path) == ["Second", "First"]


def test_same_id_replaces_text(path, coach_client):
    for text in ["First", "Edited"]:
        coach_client.put(f"{path}/{TEXT_ID}", {"text": text})

    assert list_texts(coach_client, path) == ["Edited"]


def test_deletes_text(path, coach_client):
    coach_client.put(f"{path}/{TEXT_ID}", {"text": "First"})

    coach_client.delete(f"{path}/{TEXT_ID}")

    assert list_texts(coach_client, path) == []


@pytest.mark.parametrize("text", ["", "  ", "a" * 2001, "a\x00", None])
def test_refuses_invalid_text(text, path, coach_client):
    response = coach_client.put(f"{path}/{TEXT_ID}", {"text": text})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["text"])


def test_next_coach_reads_nothing(path, member, coach_client, other_coach):
    coach_client.put(f"{path}/{TEXT_ID}", {"text": "Private"})

    assign_coach(member=member, coach=other_coach)

    assert list_texts(create_client(other_coach), path) == []


def test_other_coach_cannot_overwrite_reply(coach_client, other_coach):
    coach_client.put(f"/saved-replies/{TEXT_ID}", {"text": "Mine"})

    create_client(other_coach).put(f"/saved-replies/{TEXT_ID}", {"text": "Theirs"})

    assert list_texts(coach_client, "/saved-replies") == ["Mine"]


def test_refuses_reply_past_limit(coach, coach_client):
    SavedReply.objects.bulk_create(
        SavedReply(coach=coach, id=uuid4(), text="Reply") for _ in range(MAX_SAVED_REPLY_COUNT)
    )

    response = coach_client.put(f"/saved-replies/{TEXT_ID}", {"text": "One more"})

    assert response.json()["code"] == "limit_reached"


def test_account_deletion_removes_notes(member, coach_client):
    coach_client.put(f"/members/{member.id}/notes/{TEXT_ID}", {"text": "Private"})

    request_account_deletion(user=member)
    purge_account(user_id=member.id)

    assert not CoachNote.objects.exists()
