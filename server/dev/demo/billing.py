from datetime import timedelta

from accounts.choices import Tier
from accounts.models import User
from billing.models import CoachProfile, Subscription, SubscriptionSource, SubscriptionStatus
from common.clock import get_current_time
from dev.accounts import DemoAccount, get_demo_user

# Every member who upgrades in development or in an end-to-end test is assigned to this coach.
COACH_CAPACITY = 500


def load_demo_data(account: DemoAccount) -> None:
    coach = get_demo_user("coach")
    if account.name == "coach":
        CoachProfile.objects.create(
            user=coach,
            name=coach.display_name,
            credentials="Certified diabetes educator",
            capacity=COACH_CAPACITY,
        )
    if account.name == "premium":
        # Not `grant_premium`, which would date its notice today, ahead of the demo's older chat.
        User.objects.filter(id=account.user.id).update(tier=Tier.PREMIUM, coach=coach)
        Subscription.objects.create(
            member=account.user,
            status=SubscriptionStatus.ACTIVE,
            source=SubscriptionSource.OPERATOR,
            current_period_end=get_current_time() + timedelta(days=275),
        )
