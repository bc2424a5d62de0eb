import pytest

from billing.tests.factories import create_active_coach, create_premium_member
from tests.support import JSONClient, create_client


@pytest.fixture
def coach(db):
    return create_active_coach()


@pytest.fixture
def member(coach):
    """A premium member of `coach`. Sequence 1 of the thread is the notice about the coach."""
    return create_premium_member(coach)


@pytest.fixture
def users_by_role(member, coach):
    other_coach = create_active_coach("Sam Okafor")
    return {
        "anonymous": None,
        "owner": member,
        "other_member": create_premium_member(other_coach),
        "assigned_coach": coach,
        "other_coach": other_coach,
    }


@pytest.fixture
def clients_by_role(users_by_role):
    return {
        role: create_client(user) if user else JSONClient() for role, user in users_by_role.items()
    }
