from django.db import models

from accounts.models import User


class SubscriptionStatus(models.TextChoices):
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"


class SubscriptionSource(models.TextChoices):
    STORE = "store"
    OPERATOR = "operator"


class Subscription(models.Model):
    member = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="subscription"
    )
    status = models.CharField(max_length=16, choices=SubscriptionStatus)
    source = models.CharField(max_length=16, choices=SubscriptionSource)
    current_period_end = models.DateTimeField()
    provider_id = models.CharField(max_length=255, blank=True)


class StorePurchase(models.Model):
    """Binds a store subscription to the first account that redeemed one of its receipts."""

    provider_id = models.CharField(primary_key=True, max_length=255)
    member = models.ForeignKey(User, on_delete=models.CASCADE, related_name="store_purchases")
    # A receipt whose period ends no later than this is a replay.
    redeemed_period_end = models.DateTimeField(null=True)


class CoachProfile(models.Model):
    """What members see of a coach, and how many of them the coach takes."""

    user = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="coach_profile"
    )
    name = models.CharField(max_length=80)
    credentials = models.CharField(max_length=120)
    capacity = models.PositiveSmallIntegerField(default=50)
    is_active = models.BooleanField(default=True)

    def __str__(self) -> str:
        return self.name
