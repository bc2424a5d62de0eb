from typing import Any

from glucose.models import GlucoseReading, OffScaleReading
from glucose.rules import classify_glucose
from sync.record_serializer import RecordSerializer


class GlucoseReadingSerializer(RecordSerializer):
    class Meta:
        model = GlucoseReading
        fields = ["value_mgdl", "context", "taken_at", "note", "low_cause", "feedback"]
        read_only_fields = ["feedback"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {**attrs, "feedback": classify_glucose(attrs["value_mgdl"], attrs["context"])}


class OffScaleReadingSerializer(RecordSerializer):
    class Meta:
        model = OffScaleReading
        fields = ["display", "taken_at", "note", "low_cause"]
