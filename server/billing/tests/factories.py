from datetime import timedelta

from billing.models import CoachProfile
from billing.services.coaches import assign_coach
from billing.services.subscriptions import grant_premium
from common.clock import get_current_time
from tests.support import create_coach, create_member

PREMIUM_DURATION = timedelta(days=30)


def create_active_coach(name="Priya Nair", **profile_fields):
    """Create a coach with a profile, which makes them assignable."""
    coach = create_coach(display_name=name)
    CoachProfile.objects.create(user=coach, name=name, credentials="Dietitian", **profile_fields)
    return coach


def create_premium_member(coach=None, **fields):
    """Create a member with premium for PREMIUM_DURATION. The thread starts with one notice."""
    member = create_member(**fields)
    grant_premium(member=member, until=get_current_time() + PREMIUM_DURATION)
    if coach:
        assign_coach(member=member, coach=coach)
    member.refresh_from_db()
    return member
