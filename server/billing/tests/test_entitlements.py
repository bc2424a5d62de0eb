from datetime import timedelta

import pytest

from accounts.models import User
from billing.errors import AssignmentError
from billing.models import Subscription
from billing.selectors import can_access_member, is_premium
from billing.services.coaches import assign_coach, deactivate_coach
from billing.services.subscriptions import expire_subscription, grant_premium
from billing.tasks import sweep_subscriptions
from billing.tests.factories import PREMIUM_DURATION, create_active_coach, create_premium_member
from common.clock import get_current_time
from tests.support import create_client

pytestmark = pytest.mark.django_db


def get_entitlement(member):
    return User.objects.values_list("tier", "coach_id").get(id=member.id)


@pytest.fixture
def coach():
    return create_active_coach()


@pytest.fixture
def member(coach):
    return create_premium_member(coach)


@pytest.mark.parametrize(("offset_seconds", "expected_access"), [(-1, True), (0, False)])
def test_coach_access_ends_with_the_period(
    time_machine, coach, member, offset_seconds, expected_access
):
    period_end = member.subscription.current_period_end
    time_machine.move_to(period_end + timedelta(seconds=offset_seconds), tick=False)

    assert can_access_member(coach=coach, member_id=member.id) is expected_access


def test_other_coach_has_no_access(member):
    assert not can_access_member(coach=create_active_coach(), member_id=member.id)


def test_sweep_ends_an_expired_subscription(time_machine, member):
    time_machine.move_to(get_current_time() + PREMIUM_DURATION)

    sweep_subscriptions()

    assert get_entitlement(member) == ("free", None)
    assert Subscription.objects.get().status == "canceled"


def test_expiry_spares_a_renewed_subscription(member):
    expire_subscription(member_id=member.id)

    assert is_premium(member.id)


def test_sweep_assigns_a_waiting_member():
    member = create_premium_member()
    coach = create_active_coach()

    sweep_subscriptions()

    assert get_entitlement(member) == ("premium", coach.id)


def test_extension_keeps_the_coach(coach, member):
    create_active_coach("Less loaded")

    grant_premium(member=member, until=get_current_time() + 2 * PREMIUM_DURATION)

    assert get_entitlement(member) == ("premium", coach.id)


def test_grant_refuses_a_past_date(other_member):
    with pytest.raises(AssignmentError, match="until must be in the future"):
        grant_premium(member=other_member, until=get_current_time())


def test_grant_refuses_a_coach(coach):
    with pytest.raises(AssignmentError, match="not an active member"):
        grant_premium(member=coach, until=get_current_time() + PREMIUM_DURATION)


def test_reassignment_moves_access_to_the_new_coach(coach, member):
    new_coach = create_active_coach()

    assign_coach(member=member, coach=new_coach)

    assert can_access_member(coach=new_coach, member_id=member.id)
    assert not can_access_member(coach=coach, member_id=member.id)


@pytest.mark.parametrize("profile_fields", [{"capacity": 0}, {"is_active": False}])
def test_reassignment_refuses_an_unavailable_coach(member, profile_fields):
    with pytest.raises(AssignmentError, match="inactive or at capacity"):
        assign_coach(member=member, coach=create_active_coach(**profile_fields))


def test_reassignment_refuses_a_free_member(coach, other_member):
    with pytest.raises(AssignmentError, match="not premium"):
        assign_coach(member=other_member, coach=coach)


def test_deactivation_moves_members_to_another_coach(coach, member):
    new_coach = create_active_coach()

    deactivate_coach(coach=coach)

    assert get_entitlement(member) == ("premium", new_coach.id)


def test_deactivation_signs_the_coach_out(coach):
    client = create_client(coach)

    deactivate_coach(coach=coach)

    assert client.get("/me").status_code == 401


def test_account_deletion_cancels_the_subscription(member):
    create_client(member).delete("/me")

    assert Subscription.objects.get().status == "canceled"
    assert get_entitlement(member) == ("free", None)
