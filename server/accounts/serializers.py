from typing import Any

from rest_framework import serializers

from accounts.limits import MAX_DEVICE_NAME_LENGTH
from accounts.models import DeviceSession, Enrolment, User
from accounts.rules import normalize_email
from common.serializers import ModelSerializer, Serializer


class NormalizedEmailField(serializers.EmailField):
    default_error_messages = {"invalid": "Enter an e-mail address such as name@example.com."}

    def to_internal_value(self, data: Any) -> str:
        return normalize_email(super().to_internal_value(data))


class LoginCodeSerializer(Serializer):
    email = NormalizedEmailField(max_length=254)


class VerificationSerializer(LoginCodeSerializer):
    code = serializers.CharField(max_length=32)
    device_name = serializers.CharField(max_length=1000, allow_blank=True, required=False)

    def validate_code(self, code: str) -> str:
        return "".join(code.split())

    def validate_device_name(self, device_name: str) -> str:
        # The phone supplies the name, so the member could not correct a refusal.
        return device_name[:MAX_DEVICE_NAME_LENGTH]


class TokenSerializer(Serializer):
    token = serializers.CharField()


class EnrolmentSerializer(ModelSerializer):
    current_week = serializers.IntegerField(read_only=True)

    class Meta:
        model = Enrolment
        fields = ["start_date", "current_week"]


ONBOARDING_FIELDS = ["condition", "birth_year", "sex", "height_cm", "start_weight_kg"]


class ProfileSerializer(ModelSerializer):
    coach_id = serializers.UUIDField(read_only=True, allow_null=True)
    is_onboarded = serializers.BooleanField(read_only=True)
    enrolment = EnrolmentSerializer(read_only=True, allow_null=True)
    goal_weight_kg = serializers.FloatField(read_only=True, allow_null=True)

    class Meta:
        model = User
        read_only_fields = ["id", "role", "email", "tier", "created_at", "coach_goal_weight_kg"]
        fields = [
            *read_only_fields,
            "coach_id",
            "is_onboarded",
            "enrolment",
            "goal_weight_kg",
            *ONBOARDING_FIELDS,
            "display_name",
            "glucose_unit",
            "weight_unit",
            "height_unit",
            "hba1c_unit",
            "region",
            "diet",
            "has_meter",
            "maternity_status",
            "time_zone",
            "country",
            "emergency_number",
            "privacy_accepted",
            "step_goal",
            "daily_carb_g",
            "weekly_activity_minutes",
            "tip_time",
            "tip_reminders_enabled",
            "dose_reminders_enabled",
            "reply_alerts_enabled",
            "notification_details_enabled",
            "large_text",
        ]
        extra_kwargs = {"condition": {"allow_blank": False}, "sex": {"allow_blank": False}}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        cleared_fields = [name for name in ONBOARDING_FIELDS if attrs.get(name, True) is None]
        if cleared_fields:
            raise serializers.ValidationError(dict.fromkeys(cleared_fields, "This can't be empty."))
        return attrs


class DeviceSerializer(ModelSerializer):
    is_current = serializers.SerializerMethodField()

    class Meta:
        model = DeviceSession
        fields = ["id", "device_name", "created_at", "last_used_at", "is_current"]

    def get_is_current(self, session: DeviceSession) -> bool:
        return session == self.context["request"].auth
