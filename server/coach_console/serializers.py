from typing import Any

from rest_framework import serializers

from accounts.choices import Condition
from accounts.models import User
from accounts.serializers import ProfileSerializer
from chat.models import SenderKind
from chat.serializers import MAX_SEQUENCE
from coach_console.models import CoachNote, SavedReply, TargetChange
from coach_console.rules import MemberRisk
from coach_console.services.targets import TARGET_NAMES, describe_change
from common.fields import InstantField
from common.serializers import ModelSerializer, Serializer


class MessagePreviewSerializer(Serializer):
    text = serializers.CharField(help_text="Empty for a photo without text.")
    sender_kind = serializers.ChoiceField(SenderKind.choices)
    sent_at = InstantField()


class MemberRowSerializer(Serializer):
    """Glucose counts cover the member's last 7 local dates."""

    id = serializers.UUIDField()
    display_name = serializers.CharField()
    email = serializers.EmailField()
    condition = serializers.ChoiceField(Condition.choices, allow_null=True)
    current_week = serializers.IntegerField(allow_null=True)
    waiting_since = InstantField(allow_null=True)
    is_new = serializers.BooleanField(help_text="This coach has not written to the member yet.")
    last_message = MessagePreviewSerializer(allow_null=True)
    reading_count = serializers.IntegerField()
    in_range_count = serializers.IntegerField()
    low_episode_count = serializers.IntegerField()
    has_severe_low = serializers.BooleanField()
    very_high_count = serializers.IntegerField()
    silent_day_count = serializers.IntegerField()
    weight_loss_percent = serializers.FloatField(allow_null=True)
    risks = serializers.ListField(child=serializers.ChoiceField(MemberRisk.choices))


class MemberListSerializer(Serializer):
    results = MemberRowSerializer(many=True)
    next = serializers.CharField(allow_null=True, help_text="Always null: the list is one page.")


class TargetChangeSerializer(ModelSerializer):
    description = serializers.SerializerMethodField()

    class Meta:
        model = TargetChange
        fields = ["id", "coach_name", "description", "changed_at"]

    def get_description(self, change: TargetChange) -> str:
        return describe_change(change)


class MemberDetailSerializer(Serializer):
    profile = ProfileSerializer()
    target_changes = TargetChangeSerializer(many=True)


class ResolutionSerializer(Serializer):
    sequence = serializers.IntegerField(min_value=0, max_value=MAX_SEQUENCE)
    previous_sequence = serializers.IntegerField(
        read_only=True, help_text="Send this as sequence to undo the request."
    )


class TargetsSerializer(ModelSerializer):
    class Meta:
        model = User
        fields = TARGET_NAMES

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if other_names := self.initial_data.keys() - self.fields.keys():
            message = "A coach can change only the four targets."
            raise serializers.ValidationError({min(other_names): message})
        return attrs


class CoachNoteSerializer(ModelSerializer):
    class Meta:
        model = CoachNote
        read_only_fields = ["id", "created_at"]
        fields = [*read_only_fields, "text"]


class SavedReplySerializer(ModelSerializer):
    class Meta:
        model = SavedReply
        read_only_fields = ["id", "created_at"]
        fields = [*read_only_fields, "text"]
