from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from billing.serializers import AssignedCoachSerializer
from chat.models import Message, SenderKind, Upload
from chat.signatures import sign_message, verify_signature
from common.fields import InstantField
from common.serializers import ModelSerializer, Serializer

MAX_SEQUENCE = 2**31 - 1
# The number of messages that a phone stores.
MAX_COPY_COUNT = 300


class MessageActionSerializer(Serializer):
    label = serializers.CharField()  # type: ignore[assignment]
    route = serializers.CharField(help_text="A route of the app.")


class MessageSerializer(ModelSerializer):
    thread_id = serializers.UUIDField()
    client_id = serializers.SerializerMethodField()
    sender_id = serializers.UUIDField(allow_null=True)
    image_url = serializers.CharField(source="upload.url", allow_null=True)
    image_aspect_ratio = serializers.FloatField(source="upload.aspect_ratio", allow_null=True)
    action = serializers.SerializerMethodField()
    signature = serializers.CharField(
        read_only=True,
        allow_null=True,
        help_text="For POST /messages/recover. Null for an automatic message.",
    )

    class Meta:
        model = Message
        fields = [
            "id",
            "thread_id",
            "sequence",
            "client_id",
            "sender_id",
            "sender_kind",
            "sender_name",
            "text",
            "image_url",
            "image_aspect_ratio",
            "title",
            "rule",
            "is_safety",
            "action",
            "sent_at",
            "read_at",
            "signature",
        ]

    def to_representation(self, message: Message) -> dict[str, Any]:
        representation = super().to_representation(message)
        if message.sender_kind != SenderKind.AUTO:
            representation["signature"] = sign_message(representation)
        return representation

    def get_client_id(self, message: Message) -> str | None:
        return None if message.sender_kind == SenderKind.AUTO else message.idempotency_key

    @extend_schema_field(MessageActionSerializer(allow_null=True))
    def get_action(self, message: Message) -> dict[str, str] | None:
        if not message.action_route:
            return None
        return {"label": message.action_label, "route": message.action_route}


# One instance serves every event, because building its fields costs more than using them.
serialize_message = MessageSerializer().to_representation


class ThreadSerializer(Serializer):
    id = serializers.UUIDField(source="thread.pk", help_text="Equals the member's id.")
    coach = AssignedCoachSerializer(allow_null=True)
    can_send = serializers.BooleanField()
    has_lapsed = serializers.BooleanField()
    last_sequence = serializers.IntegerField(source="thread.last_sequence")
    waiting_since = InstantField(
        source="thread.waiting_since",
        allow_null=True,
        help_text="The time of the member's oldest message that awaits a reply.",
    )
    member_read_sequence = serializers.IntegerField(source="thread.member_read_sequence")
    coach_read_sequence = serializers.IntegerField(source="thread.coach_read_sequence")


class MessagePageSerializer(Serializer):
    results = MessageSerializer(many=True)
    next = serializers.IntegerField(allow_null=True)
    thread = ThreadSerializer()


class MessageQuerySerializer(Serializer):
    since = serializers.IntegerField(
        required=False,
        min_value=0,
        max_value=MAX_SEQUENCE,
        help_text="Return the messages after this sequence.",
    )
    before = serializers.IntegerField(
        required=False,
        min_value=1,
        max_value=MAX_SEQUENCE,
        help_text="Return the newest messages before this sequence.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) > 1:
            raise serializers.ValidationError("Give since or before, not both.")
        return attrs


class MessageCopySerializer(Serializer):
    """The signed fields of a message, as the server sent them."""

    id = serializers.UUIDField()
    thread_id = serializers.UUIDField()
    client_id = serializers.CharField(allow_null=True)
    sender_id = serializers.UUIDField(allow_null=True)
    sender_kind = serializers.ChoiceField(SenderKind.choices)
    sender_name = serializers.CharField(allow_blank=True, trim_whitespace=False)
    text = serializers.CharField(allow_blank=True, trim_whitespace=False)
    image_url = serializers.CharField(allow_null=True)
    sent_at = InstantField()
    signature = serializers.CharField(allow_null=True)


class RecoverySerializer(Serializer):
    messages = serializers.ListField(child=MessageCopySerializer(), max_length=MAX_COPY_COUNT)

    def validate_messages(self, copies: list[dict[str, Any]]) -> list[dict[str, Any]]:
        """Drop each copy with a wrong signature, as after a change of SECRET_KEY."""
        serialize_copy = MessageCopySerializer().to_representation
        return [copy for copy in copies if verify_signature(serialize_copy(copy))]


class RecoveryResultSerializer(Serializer):
    recovered_count = serializers.IntegerField()


class JoinSerializer(Serializer):
    thread_id = serializers.UUIDField()


class ThreadTargetSerializer(Serializer):
    thread_id = serializers.UUIDField(
        required=False, help_text="Defaults to the member's own thread."
    )


class NewMessageSerializer(ThreadTargetSerializer):
    client_id = serializers.CharField(
        required=False, max_length=64, help_text="A repeated id returns the stored message."
    )
    text = serializers.CharField(required=False, allow_blank=True)
    image_url = serializers.CharField(required=False, allow_null=True)


class ReadMarkSerializer(ThreadTargetSerializer):
    sequence = serializers.IntegerField(required=False, min_value=0, max_value=MAX_SEQUENCE)


class PhotoSerializer(ThreadTargetSerializer):
    file = serializers.FileField(allow_empty_file=True)


class PhotoQuerySerializer(Serializer):
    size = serializers.ChoiceField(["full", "thumbnail"], default="full")


class UploadSerializer(ModelSerializer):
    url = serializers.CharField()

    class Meta:
        model = Upload
        fields = ["url", "width", "height"]
