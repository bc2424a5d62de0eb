from rest_framework.exceptions import ValidationError

from sync.registry import RecordType, register_record_type
from vitals.choices import VitalSource, VitalType
from vitals.models import Activity, VitalReading
from vitals.serializers import ActivitySerializer, VitalReadingSerializer

STEPS_ID_PREFIX = "steps:"


def build_vital_id(vital: VitalReading) -> str | None:
    """A day's steps have one id, so that every phone writes the same record."""
    if vital.type != VitalType.STEPS:
        return None
    return f"{STEPS_ID_PREFIX}{vital.local_date.isoformat()}"


def validate_vital_id(vital: VitalReading) -> None:
    if vital.type != VitalType.STEPS and vital.id.startswith(STEPS_ID_PREFIX):
        raise ValidationError({"id": f"id {vital.id} requires type steps, got {vital.type}."})


def merge_vitals(older: VitalReading, newer: VitalReading) -> VitalReading:
    """Keep the newer record, unless it is a device count and the older is manual or greater."""
    if newer.type != VitalType.STEPS or newer.source == VitalSource.MANUAL:
        return newer
    is_older_kept = older.source == VitalSource.MANUAL or older.value1 > newer.value1
    return older if is_older_kept else newer


VITALS = register_record_type(
    RecordType(
        collection="vitals",
        path="vitals",
        model=VitalReading,
        serializer_class=VitalReadingSerializer,
        time_field="recorded_at",
        series_field="type",
        build_id=build_vital_id,
        validate=validate_vital_id,
        merge=merge_vitals,
    )
)

ACTIVITIES = register_record_type(
    RecordType(
        collection="activities",
        path="activities",
        model=Activity,
        serializer_class=ActivitySerializer,
        time_field="performed_at",
    )
)
