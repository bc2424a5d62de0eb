from typing import Any

from rest_framework.exceptions import ValidationError

from reports.models import Report
from sync.record_serializer import RecordSerializer

MAX_RANGE_DAY_COUNT = 90


class ReportSerializer(RecordSerializer):
    class Meta:
        model = Report
        fields = ["range_start", "range_end", "created_at", "file_uri", "questions"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not 0 <= (attrs["range_end"] - attrs["range_start"]).days <= MAX_RANGE_DAY_COUNT:
            message = (
                f"The end date must be within {MAX_RANGE_DAY_COUNT} days after the start date."
            )
            raise ValidationError({"rangeEnd": message})
        return attrs
