"""Account deletion across every app."""

from datetime import timedelta

import pytest
from django.contrib.admin.models import CHANGE, LogEntry
from django.core.management import call_command
from django.db import models

from accounts import tasks
from accounts.models import User
from accounts.services.deletion import request_account_deletion
from accounts.services.login import create_login_code
from billing.models import Subscription
from billing.tests.factories import create_active_coach, create_premium_member
from chat.tests.factories import post_upload
from dev.accounts import get_demo_user
from sync.registry import list_record_types
from sync.services import delete_record
from tests.database import count_rows_by_model, list_models, list_models_containing
from tests.support import create_client, create_record, create_user

# Every model that deleting a user does not cascade to, with the reason why it need not.
MODELS_WITHOUT_OWNER = {
    "accounts.DeletedAccountToken": "a digest with no link to its former owner",
    "accounts.LoginCode": "deleted by address when the deletion is requested",
    "auth.Group": "operator permissions",
    "auth.Group_permissions": "operator permissions",
    "auth.Permission": "operator permissions",
    "coach_console.AuditEvent": "kept for the operator, with its links to both accounts cleared",
    "contenttypes.ContentType": "the model registry",
    "lessons.LessonVideo": "content",
    "nutrition.Food": "content",
    "recipes.Recipe": "content",
    "sessions.Session": "operators' admin sessions",
}


def is_deleted_with_user(model):
    return model is User or any(
        field.remote_field.on_delete is models.CASCADE and is_deleted_with_user(field.related_model)
        for field in model._meta.concrete_fields
        if field.is_relation and field.related_model is not model
    )


def list_files(settings):
    return [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


def add_member_data(member):
    """Give member a row of every record type, a tombstone, a photo, a code and an admin entry."""
    for record_type in list_record_types():
        create_record(member, record_type.collection)
        delete_record(member=member, record_type=record_type, record_id="deleted")
    client = create_client(member)
    client.post("/messages", {"imageUrl": post_upload(client).json()["url"]})
    create_login_code(email=member.email)
    LogEntry.objects.log_actions(create_user(is_staff=True).id, [member], CHANGE)


@pytest.fixture
def member(db):
    return create_premium_member(create_active_coach())


@pytest.fixture
def delete_account(django_capture_on_commit_callbacks):
    def delete(user):
        with django_capture_on_commit_callbacks(execute=True):
            assert create_client(user).delete("/me").status_code == 204

    return delete


def test_every_model_is_deleted_with_its_user_or_has_no_owner():
    labels = {model._meta.label for model in list_models() if not is_deleted_with_user(model)}

    assert labels == set(MODELS_WITHOUT_OWNER)


def test_deletion_leaves_no_row_that_names_member(demo_data, delete_account):
    member = get_demo_user("premium")
    add_member_data(member)
    identifiers = [str(member.id), member.email]
    assert len(list_models_containing(identifiers)) > len(list_record_types())

    delete_account(member)

    assert list_models_containing(identifiers) == []


def test_deletion_leaves_no_file(member, delete_account, settings):
    add_member_data(member)
    assert list_files(settings)

    delete_account(member)

    assert list_files(settings) == []


def test_deletion_keeps_rows_and_files_of_other_member(member, delete_account, settings):
    add_member_data(member)
    other_member = create_premium_member(member.coach)
    expected_models = list_models_containing([str(member.id)])
    expected_files = list_files(settings)
    add_member_data(other_member)

    delete_account(other_member)

    assert list_models_containing([str(member.id)]) == expected_models
    assert list_files(settings) == expected_files


def test_deleting_coach_keeps_member_data(member, delete_account):
    add_member_data(member)
    coach = member.coach

    delete_account(coach)

    assert list_models_containing([str(coach.id), coach.email]) == []
    assert count_rows_by_model()["glucose.GlucoseReading"] == 1


def test_other_phone_learns_of_deletion_before_purge(member, member_client):
    request_account_deletion(user=member)

    response = member_client.get("/sync")

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_other_phone_learns_of_deletion_a_year_after_purge(
    member, member_client, delete_account, time_machine
):
    time_machine.move_to(member.created_at)
    delete_account(member)
    time_machine.shift(timedelta(days=365))
    tasks.delete_expired_sessions()

    assert member_client.get("/sync").json()["code"] == "account_deleted"


def test_request_cancels_subscription_before_purge(member):
    request_account_deletion(user=member)

    assert Subscription.objects.get(member=member).status == "canceled"


def test_request_frees_address_before_purge(member):
    request_account_deletion(user=member)

    assert create_user(email=member.email).id != member.id


def test_sweep_purges_account_whose_task_was_lost(member):
    request_account_deletion(user=member)

    tasks.sweep_deleted_accounts()

    assert not User.objects.filter(id=member.id).exists()


def test_purge_ignores_account_without_deletion_request(member):
    tasks.purge_account(str(member.id))

    assert User.objects.filter(id=member.id).exists()


def test_deletion_is_logged_by_id(member, delete_account, caplog):
    delete_account(member)

    assert f"Account deleted: {member.id}" in caplog.messages


def test_command_deletes_named_account_only(member):
    call_command("delete_accounts", str(member.id))

    assert list(User.objects.all()) == [member.coach]
