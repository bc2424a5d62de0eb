from datetime import time
from typing import Any

from rest_framework import serializers

from accounts.validators import validate_time_zone
from common.fields import InstantField, TimeOfDayField
from common.serializers import Serializer
from medications.choices import INSULIN_KINDS, DoseUnit, DrugClass, MedicationKind
from medications.limits import MAX_PREVIOUS_SCHEDULE_COUNT, MAX_TIME_COUNT, find_amount_error
from medications.models import DoseLog, Medication
from sync.record_serializer import RecordSerializer


class TimesField(serializers.ListField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(child=TimeOfDayField(), max_length=MAX_TIME_COUNT, **kwargs)

    def to_internal_value(self, data: Any) -> list[time]:
        times = super().to_internal_value(data)
        if len(set(times)) < len(times):
            raise serializers.ValidationError("A time is there twice. Change or remove one.")
        return sorted(times)


class WeekdaysField(serializers.ListField):
    default_error_messages = {"empty": "Choose at least one day."}

    def __init__(self, **kwargs: Any) -> None:
        child = serializers.IntegerField(min_value=1, max_value=7)
        super().__init__(child=child, allow_empty=False, **kwargs)

    def to_internal_value(self, data: Any) -> list[int]:
        return sorted(set(super().to_internal_value(data)))


def check_dose_amount(attrs: dict[str, Any]) -> dict[str, Any]:
    if message := find_amount_error(
        amount=attrs["dose_amount"],
        dose_unit=attrs["dose_unit"],
        is_insulin=attrs.get("kind") in INSULIN_KINDS,
    ):
        raise serializers.ValidationError({"dose_amount": message})
    return attrs


class ScheduleSerializer(Serializer):
    """An amount and its timing, in force from startDate until the next schedule or stoppedAt."""

    dose_amount = serializers.FloatField()
    dose_unit = serializers.ChoiceField(DoseUnit.choices)
    times = TimesField()
    weekdays = WeekdaysField()
    time_zone = serializers.CharField(validators=[validate_time_zone])
    start_date = serializers.DateField()
    first_day_times = TimesField()
    stopped_at = InstantField(allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return check_dose_amount(attrs)


class MedicationSerializer(RecordSerializer):
    """A request without startDate leaves the schedule history to the server."""

    times = TimesField()
    weekdays = WeekdaysField(required=False)
    first_day_times = TimesField(required=False)
    previous_schedules = serializers.ListField(
        child=ScheduleSerializer(), max_length=MAX_PREVIOUS_SCHEDULE_COUNT, required=False
    )
    drug_classes = serializers.ListField(
        child=serializers.ChoiceField(DrugClass.choices), max_length=len(DrugClass), required=False
    )

    class Meta:
        model = Medication
        fields = [
            "name",
            "ndc",
            "kind",
            "drug_classes",
            "dose_amount",
            "dose_unit",
            "times",
            "weekdays",
            "time_zone",
            "start_date",
            "first_day_times",
            "stopped_at",
            "previous_schedules",
            "active",
            "is_archived",
        ]
        extra_kwargs = {
            "name": {"error_messages": {"blank": "Enter the name on the box or label."}},
            "time_zone": {"required": False},
            "start_date": {"required": False},
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return check_dose_amount(attrs)


class DoseLogSerializer(RecordSerializer):
    """Without medicationName, kind and doseUnit, the stored medication supplies them."""

    class Meta:
        model = DoseLog
        fields = [
            "medication_id",
            "medication_name",
            "kind",
            "dose_unit",
            "scheduled_at",
            "schedule_time",
            "status",
            "taken_at",
            "amount",
            "injection_site",
        ]
        extra_kwargs = {
            name: {"required": False} for name in ["medication_name", "kind", "dose_unit"]
        }


class DrugNameSerializer(Serializer):
    name = serializers.CharField()
    ingredients = serializers.ListField(child=serializers.CharField())
    drug_classes = serializers.ListField(child=serializers.ChoiceField(DrugClass.choices))
    kind = serializers.ChoiceField(MedicationKind.choices)
    is_weekly = serializers.BooleanField()


class DrugNameListSerializer(Serializer):
    drugs = DrugNameSerializer(many=True)
