from typing import Any

from rest_framework.exceptions import ValidationError

from common.limits import Range
from sync.record_serializer import RecordSerializer
from vitals.choices import VitalType
from vitals.limits import DIASTOLIC_MMHG, VALUE1_RANGES
from vitals.models import Activity, VitalReading

UNIT_LABELS = {
    VitalType.WEIGHT: "kg",
    VitalType.HBA1C: "%",
    VitalType.BP: "mmHg",
    VitalType.STEPS: "steps",
}
INTEGER_TYPES = {VitalType.BP, VitalType.STEPS}


def _check_value(
    field_name: str, value: float | None, limits: Range, vital_type: VitalType
) -> None:
    range_text = f"from {limits.minimum:,} to {limits.maximum:,} {UNIT_LABELS[vital_type]}"
    if value is None or not limits.minimum <= value <= limits.maximum:
        raise ValidationError({field_name: f"Enter a number {range_text}."})
    if vital_type in INTEGER_TYPES and not value.is_integer():
        raise ValidationError({field_name: f"Enter a whole number {range_text}."})


class VitalReadingSerializer(RecordSerializer):
    class Meta:
        model = VitalReading
        fields = ["type", "value1", "value2", "recorded_at", "source"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        vital_type = attrs["type"]
        _check_value("value1", attrs["value1"], VALUE1_RANGES[vital_type], vital_type)
        if vital_type == VitalType.BP:
            _check_value("value2", attrs.get("value2"), DIASTOLIC_MMHG, vital_type)
            if attrs["value2"] >= attrs["value1"]:
                message = "The bottom number must be smaller than the top number."
                raise ValidationError({"value2": message})
        elif attrs.get("value2") is not None:
            raise ValidationError({"value2": "Only blood pressure has a second number."})
        return attrs


class ActivitySerializer(RecordSerializer):
    class Meta:
        model = Activity
        fields = ["kind", "minutes", "performed_at"]
