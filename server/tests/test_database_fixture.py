import json
from datetime import datetime

import pytest
from django.contrib.contenttypes.models import ContentType
from django.core.management import call_command
from django.db import connection

from accounts.models import User
from tests.database_fixture import EMAIL, FIXTURE_DIRECTORY
from tests.support import create_client


def select_expected_keys(actual, expected):
    """Drop from actual the properties that were added after expected was stored."""
    if isinstance(expected, dict):
        return {key: select_expected_keys(actual[key], value) for key, value in expected.items()}
    if isinstance(expected, list):
        return [select_expected_keys(*pair) for pair in zip(actual, expected, strict=True)]
    return actual


@pytest.fixture(
    params=sorted(FIXTURE_DIRECTORY.glob("database_v*.sql")), ids=lambda path: path.stem
)
def restored_fixture(request, db):
    """Replace the schema with a dump's. The test's transaction rolls this back."""
    with connection.cursor() as cursor:
        cursor.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        cursor.execute(request.param.read_text())
    yield json.loads(request.param.with_suffix(".json").read_text())
    ContentType.objects.clear_cache()


def test_stored_database_gives_same_responses_after_migration(restored_fixture, time_machine):
    time_machine.move_to(datetime.fromisoformat(restored_fixture["now"]))
    expected = restored_fixture["responses"]

    call_command("migrate", verbosity=0)

    client = create_client(User.objects.get(email=EMAIL))
    actual = {path: client.get(path).json() for path in expected}
    assert select_expected_keys(actual, expected) == expected
