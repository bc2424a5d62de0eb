import pytest

from billing.tests.factories import create_active_coach, create_premium_member
from chat.models import SocketConnection
from chat.tests.sockets import RecordingSocket
from tests.processes import AsgiProcess, build_production_environment, wait_until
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


@pytest.fixture(scope="module")
def api_processes(django_db_setup):
    """Two production-configured server processes that share the test database and Redis."""
    environment = build_production_environment()
    with AsgiProcess(environment) as first_process, AsgiProcess(environment) as second_process:
        yield first_process, second_process


@pytest.fixture
def connect_socket(api_processes, transactional_db):
    """Connects members to one process and coaches to the other, so events pass through Redis."""
    sockets = []

    def connect_user(user):
        process = api_processes[user.role == "coach"]
        sockets.append(RecordingSocket.create_for_user(process.url, user).open_connection())
        return sockets[-1]

    yield connect_user
    for socket in sockets:
        socket.client.disconnect()
    # A server's deletion of its rows could deadlock with the truncation that follows this test.
    sids = [socket.sid for socket in sockets]
    wait_until(lambda: not SocketConnection.objects.filter(sid__in=sids), "closing of the sockets")
