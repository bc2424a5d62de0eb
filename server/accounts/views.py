from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.exceptions import NotFound
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import serializers, tasks
from accounts.authentication import get_request_session, get_request_user
from accounts.models import DeviceSession
from accounts.services.deletion import request_account_deletion
from accounts.services.login import create_login_code, verify_login_code
from accounts.services.profiles import update_profile
from accounts.services.sessions import revoke_sessions
from common.jobs import enqueue_after_commit
from common.serializers import validate_input
from common.throttling import RateLimit, get_client_address

HOURLY_ADDRESS_LIMIT = RateLimit("code-address-hour", 8, timedelta(hours=1), is_shared=True)
DAILY_ADDRESS_LIMIT = RateLimit("code-address-day", 20, timedelta(days=1), is_shared=True)
# A clinic or a mobile carrier puts many members behind one client address.
CODE_CLIENT_LIMIT = RateLimit("code-client", 60, timedelta(hours=1), is_shared=True)
VERIFY_CLIENT_LIMIT = RateLimit("verify-client", 120, timedelta(hours=1), is_shared=True)


class RequestCodeView(APIView):
    authentication_classes: Any = []
    permission_classes: Any = []

    @extend_schema(
        operation_id="requestCode", request=serializers.LoginCodeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Mail a sign-in code. The response is the same whether or not an account exists."""
        email = validate_input(serializers.LoginCodeSerializer, request.data)["email"]
        CODE_CLIENT_LIMIT.consume(get_client_address(request))
        HOURLY_ADDRESS_LIMIT.consume(email)
        DAILY_ADDRESS_LIMIT.consume(email)
        enqueue_after_commit(tasks.send_login_code, create_login_code(email=email).id)
        return Response(status=204)


class VerifyCodeView(APIView):
    authentication_classes: Any = []
    permission_classes: Any = []

    @extend_schema(
        operation_id="verifyCode",
        request=serializers.VerificationSerializer,
        responses=serializers.TokenSerializer,
    )
    def post(self, request: Request) -> Response:
        verification = validate_input(serializers.VerificationSerializer, request.data)
        VERIFY_CLIENT_LIMIT.consume(get_client_address(request))
        return Response({"token": verify_login_code(**verification)})


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_sessions(DeviceSession.objects.filter(id=get_request_session(request).id))
        return Response(status=204)


class ProfileView(APIView):
    serializer_class = serializers.ProfileSerializer

    @extend_schema(operation_id="getProfile")
    def get(self, request: Request) -> Response:
        return Response(self.serializer_class(request.user).data)

    @extend_schema(operation_id="updateProfile")
    def patch(self, request: Request) -> Response:
        serializer = self.serializer_class(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        user = update_profile(user=get_request_user(request), changes=serializer.validated_data)
        return Response(serializer.to_representation(user))

    @extend_schema(operation_id="deleteAccount")
    def delete(self, request: Request) -> Response:
        user = get_request_user(request)
        request_account_deletion(user=user)
        enqueue_after_commit(tasks.purge_account, str(user.id))
        return Response(status=204)


@extend_schema_view(get=extend_schema(operation_id="listDevices"))
class DeviceListView(ListAPIView):
    serializer_class = serializers.DeviceSerializer
    queryset = DeviceSession.objects.none()
    ordering = ["-created_at"]

    def get_queryset(self) -> QuerySet[DeviceSession]:
        return get_request_user(self.request).device_sessions.all()


class DeviceView(APIView):
    @extend_schema(operation_id="deleteDevice", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        if not revoke_sessions(get_request_user(request).device_sessions.filter(id=id)):
            raise NotFound
        return Response(status=204)
