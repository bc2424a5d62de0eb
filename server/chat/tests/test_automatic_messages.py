from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.services.deletion import request_account_deletion
from billing.services.coaches import assign_coach
from billing.tests.factories import create_active_coach
from chat.models import Thread
from chat.services.automatic import post_automatic_messages, post_target_change
from chat.tests.factories import build_automatic_message
from tests.support import create_member


def get_newest_message(client):
    return client.get("/messages").json()["results"][-1]


def test_free_member_receives_an_automatic_message(other_member, other_member_client):
    draft = build_automatic_message(
        other_member, is_safety=True, action_label="Read the guide", action_route="/guides/lows"
    )

    post_automatic_messages([draft])

    expected_fields = {
        "senderKind": "auto",
        "senderId": None,
        "title": "Your week",
        "isSafety": True,
        "action": {"label": "Read the guide", "route": "/guides/lows"},
    }
    assert expected_fields.items() <= get_newest_message(other_member_client).items()


def test_rerun_posts_nothing(member):
    post_automatic_messages([build_automatic_message(member)])

    assert post_automatic_messages([build_automatic_message(member)]) == []


def test_repeated_key_in_one_batch_posts_once(member):
    assert len(post_automatic_messages([build_automatic_message(member)] * 2)) == 1


def test_key_is_scoped_to_the_member(member, other_member):
    post_automatic_messages([build_automatic_message(member)])
    drafts = [build_automatic_message(member), build_automatic_message(other_member)]

    assert [message.thread_id for message in post_automatic_messages(drafts)] == [other_member.id]


def test_batch_advances_the_thread(member):
    post_automatic_messages([build_automatic_message(member, idempotency_key=key) for key in "ab"])

    assert Thread.objects.get().last_sequence == 3


def test_skips_a_deleted_account(member):
    request_account_deletion(user=member)

    assert post_automatic_messages([build_automatic_message(member)]) == []


def test_query_count_does_not_grow_with_the_batch(db, django_capture_on_commit_callbacks):
    def count_queries(member_count):
        drafts = [build_automatic_message(create_member()) for _ in range(member_count)]
        with (
            CaptureQueriesContext(connection) as queries,
            django_capture_on_commit_callbacks(execute=True),
        ):
            post_automatic_messages(drafts)
        return len(queries)

    assert count_queries(30) == count_queries(1)


def test_target_change_appears_in_the_thread(member, member_client):
    post_target_change(member=member, text="Your step goal is now 8,000.")

    assert get_newest_message(member_client)["text"] == "Your step goal is now 8,000."


def test_reassignment_introduces_the_new_coach(member, member_client):
    assign_coach(member=member, coach=create_active_coach("Sam Okafor"))

    assert get_newest_message(member_client)["text"].startswith("Sam Okafor is now your coach")
