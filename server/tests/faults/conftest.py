import pytest

from tests.faults.stack import Stack


@pytest.fixture(scope="package")
def shared_stack(django_db_setup):
    with Stack() as stack:
        stack.start()
        yield stack


@pytest.fixture
def stack(shared_stack, transactional_db):
    shared_stack.recover()
    return shared_stack
