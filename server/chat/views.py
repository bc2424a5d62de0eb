from uuid import UUID

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsMember
from chat import serializers
from chat.models import Thread
from chat.selectors import get_accessible_upload, get_message_page
from chat.services.messages import send_message
from chat.services.recovery import recover_messages
from chat.services.uploads import create_upload
from chat.signals import thread_opened
from common.serializers import validate_input


def build_page_response(request: Request, thread_id: UUID) -> Response:
    query = validate_input(serializers.MessageQuerySerializer, request.query_params)
    user = get_request_user(request)
    page = get_message_page(user=user, thread_id=thread_id, **query)
    thread_opened.send(Thread, user=user, thread_id=thread_id)
    return Response(
        serializers.MessagePageSerializer(page).data, headers={"Cache-Control": "no-store"}
    )


class ThreadMessagesView(APIView):
    @extend_schema(
        operation_id="listThreadMessages",
        parameters=[serializers.MessageQuerySerializer],
        responses=serializers.MessagePageSerializer,
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Return a page of messages, oldest first. A thread's id is its member's id."""
        return build_page_response(request, id)


class MessagesView(APIView):
    @extend_schema(
        operation_id="listMessages",
        parameters=[serializers.MessageQuerySerializer],
        responses=serializers.MessagePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """Return a page of the member's own thread."""
        return build_page_response(request, get_request_user(request).id)

    @extend_schema(
        operation_id="sendMessage",
        request=serializers.NewMessageSerializer,
        responses={201: serializers.MessageSerializer},
    )
    def post(self, request: Request) -> Response:
        """Do what the socket event message:send does."""
        user = get_request_user(request)
        fields = validate_input(serializers.NewMessageSerializer, request.data)
        message = send_message(sender=user, **{"thread_id": user.id, **fields})
        return Response(serializers.serialize_message(message), status=201)


class RecoveryView(APIView):
    permission_classes = [IsMember]

    @extend_schema(
        operation_id="recoverMessages",
        request=serializers.RecoverySerializer,
        responses=serializers.RecoveryResultSerializer,
    )
    def post(self, request: Request) -> Response:
        """Put back the signed messages that the member's thread lost in a database restore."""
        copies = validate_input(serializers.RecoverySerializer, request.data)["messages"]
        count = recover_messages(member=get_request_user(request), copies=copies)
        return Response(serializers.RecoveryResultSerializer({"recovered_count": count}).data)


class UploadsView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="createUpload",
        request=serializers.PhotoSerializer,
        responses={201: serializers.UploadSerializer},
    )
    def post(self, request: Request) -> Response:
        """Store a photo without its metadata. Its url goes into a message as imageUrl."""
        user = get_request_user(request)
        fields = validate_input(serializers.PhotoSerializer, request.data)
        upload = create_upload(uploader=user, **{"thread_id": user.id, **fields})
        return Response(serializers.UploadSerializer(upload).data, status=201)


class UploadView(APIView):
    @extend_schema(
        operation_id="getUpload",
        parameters=[serializers.PhotoQuerySerializer],
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, id: UUID) -> FileResponse:
        size = validate_input(serializers.PhotoQuerySerializer, request.query_params)["size"]
        user = get_request_user(request)
        upload = get_accessible_upload(user=user, upload_id=id)
        thread_opened.send(Thread, user=user, thread_id=upload.thread_id)
        file = upload.thumbnail if size == "thumbnail" else upload.image
        # `no-store` keeps a member's photo out of the HTTP cache of a coach's phone.
        return FileResponse(
            file.open("rb"), content_type="image/jpeg", headers={"Cache-Control": "no-store"}
        )

    def perform_content_negotiation(self, request: Request, force: bool = False) -> tuple:
        """Accept `image/*` too. The negotiated JSON renderer serves errors only."""
        return super().perform_content_negotiation(request, force=True)
