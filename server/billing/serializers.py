from rest_framework import serializers

from accounts.choices import Tier
from billing.models import SubscriptionSource, SubscriptionStatus
from common.fields import InstantField
from common.serializers import Serializer

MAX_RECEIPT_LENGTH = 100_000


class AssignedCoachSerializer(Serializer):
    id = serializers.UUIDField(source="user_id")
    name = serializers.CharField()
    credentials = serializers.CharField()


class SubscriptionSerializer(Serializer):
    """The subscription's fields are null for a member who has never had premium."""

    tier = serializers.ChoiceField(Tier.choices)
    coach = AssignedCoachSerializer(allow_null=True)
    has_coach_capacity = serializers.BooleanField()
    status = serializers.ChoiceField(
        SubscriptionStatus.choices, source="subscription.status", allow_null=True
    )
    provided_by = serializers.ChoiceField(
        SubscriptionSource.choices, source="subscription.source", allow_null=True
    )
    current_period_end = InstantField(source="subscription.current_period_end", allow_null=True)


class ReceiptSerializer(Serializer):
    receipt = serializers.CharField(max_length=MAX_RECEIPT_LENGTH)
