from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.choices import Tier
from accounts.permissions import IsMember
from billing.models import Subscription
from billing.selectors import find_member_coach, is_premium, select_coaches_with_room
from billing.serializers import ReceiptSerializer, SubscriptionSerializer
from billing.services.subscriptions import redeem_receipt
from common.serializers import validate_input
from common.throttling import RateLimit

RECEIPT_LIMIT = RateLimit("receipt", 30, timedelta(hours=1))


class SubscriptionView(APIView):
    permission_classes = [IsMember]

    @extend_schema(operation_id="getSubscription", responses=SubscriptionSerializer)
    def get(self, request: Request) -> Response:
        """Return the member's tier and coach, and whether a coach has room for a new member."""
        member_id = get_request_user(request).id
        summary = {
            "tier": Tier.PREMIUM if is_premium(member_id) else Tier.FREE,
            "coach": find_member_coach(member_id),
            "has_coach_capacity": select_coaches_with_room().exists(),
            "subscription": Subscription.objects.filter(member=member_id).first(),
        }
        return Response(SubscriptionSerializer(summary).data)

    @extend_schema(
        operation_id="redeemReceipt", request=ReceiptSerializer, responses=SubscriptionSerializer
    )
    def post(self, request: Request) -> Response:
        """Verify a store receipt, set the tier and assign the least-loaded coach with room."""
        member = get_request_user(request)
        receipt = validate_input(ReceiptSerializer, request.data)["receipt"]
        RECEIPT_LIMIT.consume(member.id)
        redeem_receipt(member=member, receipt=receipt)
        return self.get(request)
