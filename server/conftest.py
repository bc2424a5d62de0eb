import pytest
from django.core.cache import caches
from django.core.management import call_command

from tests.support import JSONClient, create_client, create_coach, create_member


@pytest.fixture(autouse=True)
def isolate_state(settings, tmp_path):
    """Give each test empty caches, rate limits and file storage."""
    settings.MEDIA_ROOT = tmp_path / "media"
    for cache in caches.all():
        cache.clear()


@pytest.fixture
def member(db):
    return create_member()


@pytest.fixture
def other_member(db):
    return create_member()


@pytest.fixture
def coach(db):
    return create_coach()


@pytest.fixture
def anonymous_client(db):
    return JSONClient()


@pytest.fixture
def member_client(member):
    return create_client(member)


@pytest.fixture
def other_member_client(other_member):
    return create_client(other_member)


@pytest.fixture
def coach_client(coach):
    return create_client(coach)


@pytest.fixture
def demo_data(db):
    call_command("load_content")
    call_command("load_demo_data")
