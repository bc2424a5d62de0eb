import pytest
from django.test import Client
from django_otp import DEVICE_ID_SESSION_KEY

from billing.tests.factories import create_active_coach, create_premium_member
from coach_console.services.operations import enrol_operator
from coach_console.tests.support import OPERATOR_EMAIL, OPERATOR_PASSWORD


@pytest.fixture
def coach(db):
    return create_active_coach()


@pytest.fixture
def other_coach(member):
    return create_active_coach("Sam Okafor")


@pytest.fixture
def member(coach):
    return create_premium_member(coach)


@pytest.fixture
def operator_device(db):
    return enrol_operator(email=OPERATOR_EMAIL, password=OPERATOR_PASSWORD)


@pytest.fixture
def operator_client(operator_device):
    client = Client()
    client.force_login(operator_device.user)
    session = client.session
    session[DEVICE_ID_SESSION_KEY] = operator_device.persistent_id
    session.save()
    return client
