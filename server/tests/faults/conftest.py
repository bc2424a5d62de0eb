import pytest
from django.core.management import call_command

from tests.faults.stack import Stack


@pytest.fixture(scope="package")
def shared_stack(django_db_setup, django_db_blocker):
    with Stack() as stack:
        stack.start()
        yield stack
    with django_db_blocker.unblock():
        call_command("flush", interactive=False)


@pytest.fixture
def db(shared_stack, django_db_blocker):
    """Commit rows for the stack's processes to read, and keep them until those have stopped.

    A flush after each test could deadlock with a task that is still running.
    """
    with django_db_blocker.unblock():
        yield


@pytest.fixture
def stack(shared_stack, db):
    shared_stack.clear_faults()
    return shared_stack
