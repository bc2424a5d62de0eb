from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection

from accounts.models import User
from billing.models import Subscription
from billing.services.subscriptions import end_premium, grant_premium, redeem_receipt
from billing.tests.factories import create_active_coach, create_premium_member
from common.clock import get_current_time
from common.formats import format_instant
from dev.billing import build_fake_receipt
from tests.support import create_client, create_member

pytestmark = pytest.mark.django_db


def build_receipt(purchase_id="purchase-1", day_count=30):
    return build_fake_receipt(purchase_id, get_current_time() + timedelta(days=day_count))


def post_receipt(client, receipt):
    return client.post("/subscription", {"receipt": receipt})


def test_free_member_has_no_subscription(member_client):
    create_active_coach()

    assert member_client.get("/subscription").json() == {
        "tier": "free",
        "coach": None,
        "hasCoachCapacity": True,
        "status": None,
        "providedBy": None,
        "currentPeriodEnd": None,
    }


@pytest.mark.parametrize("profile_fields", [{"capacity": 0}, {"is_active": False}])
def test_reports_no_capacity_without_an_available_coach(member_client, profile_fields):
    create_active_coach(**profile_fields)

    assert member_client.get("/subscription").json()["hasCoachCapacity"] is False


def test_receipt_sets_the_tier_and_assigns_a_coach(member_client):
    coach = create_active_coach()

    post_receipt(member_client, build_receipt())

    profile = member_client.get("/me").json()
    assert (profile["tier"], profile["coachId"]) == ("premium", str(coach.id))


def test_receipt_assigns_the_least_loaded_coach_with_room(member_client):
    busy_coach = create_active_coach("Busy")
    create_premium_member(busy_coach)
    create_active_coach("Full", capacity=0)
    create_active_coach("Inactive", is_active=False)
    create_active_coach("Available")

    response = post_receipt(member_client, build_receipt())

    assert response.json()["coach"]["name"] == "Available"


def test_paid_receipt_is_honoured_when_no_coach_has_room(member_client):
    body = post_receipt(member_client, build_receipt()).json()

    assert (body["tier"], body["coach"]) == ("premium", None)


def test_replay_changes_nothing(member, member_client):
    create_active_coach()
    receipt = build_receipt()
    first_body = post_receipt(member_client, receipt).json()

    second_body = post_receipt(member_client, receipt).json()

    assert second_body == first_body
    assert member.thread.messages.count() == 1


def test_replay_does_not_undo_a_cancellation(member, member_client):
    receipt = build_receipt()
    post_receipt(member_client, receipt)
    end_premium(member=member)

    assert post_receipt(member_client, receipt).json()["tier"] == "free"


def test_renewal_extends_the_period(member_client):
    post_receipt(member_client, build_receipt())
    renewal_end = get_current_time() + timedelta(days=60)

    response = post_receipt(member_client, build_fake_receipt("purchase-1", renewal_end))

    assert response.json()["currentPeriodEnd"] == format_instant(renewal_end)


def test_receipt_does_not_shorten_a_longer_grant(member, member_client):
    grant_end = get_current_time() + timedelta(days=365)
    grant_premium(member=member, until=grant_end)

    response = post_receipt(member_client, build_receipt())

    assert response.json()["currentPeriodEnd"] == format_instant(grant_end)


@pytest.mark.parametrize("day_count", [30, 60])
def test_purchase_works_for_one_account(member_client, other_member_client, day_count):
    post_receipt(member_client, build_receipt())

    response = post_receipt(other_member_client, build_receipt(day_count=day_count))

    assert (response.status_code, response.json()["code"]) == (409, "receipt_in_use")
    assert other_member_client.get("/me").json()["tier"] == "free"


@pytest.mark.parametrize(
    ("receipt", "expected_code"),
    [
        ("", "invalid"),
        (None, "invalid"),
        ({"paid": True}, "invalid"),
        ("x" * 100_001, "invalid"),
        ("paid", "invalid_receipt"),
        ("fake|purchase-1|tomorrow", "invalid_receipt"),
        ("fake|purchase-1|2001-01-01T00:00:00.000Z", "receipt_expired"),
    ],
    ids=lambda value: str(value)[:24],
)
def test_refuses_bad_receipt(member_client, receipt, expected_code):
    response = post_receipt(member_client, receipt)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)
    assert not Subscription.objects.exists()


@pytest.mark.parametrize("method", ["get", "post"])
def test_refuses_anonymous_request(anonymous_client, method):
    assert getattr(anonymous_client, method)("/subscription").status_code == 401


@pytest.mark.parametrize("method", ["get", "post"])
@pytest.mark.parametrize("coach_index", [0, 1], ids=["assigned_coach", "other_coach"])
def test_refuses_coach(method, coach_index):
    coaches = [create_active_coach(), create_active_coach()]
    create_premium_member(coaches[0])

    response = getattr(create_client(coaches[coach_index]), method)("/subscription")

    assert response.status_code == 403


def test_member_sees_only_their_own_subscription(other_member_client):
    create_premium_member(create_active_coach())

    assert other_member_client.get("/subscription").json()["status"] is None


@pytest.mark.django_db(transaction=True)
def test_concurrent_purchases_do_not_exceed_capacity():
    coach = create_active_coach(capacity=2)
    members = [create_member() for _ in range(6)]

    def redeem_own_receipt(member):
        redeem_receipt(member=member, receipt=build_receipt(member.id.hex))
        connection.close()

    with ThreadPoolExecutor(len(members)) as executor:
        list(executor.map(redeem_own_receipt, members))

    assert User.objects.filter(coach=coach).count() == 2
