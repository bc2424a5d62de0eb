from common.formats import format_time_of_day
from medications.completion import complete_dose_log, complete_medication
from medications.models import DoseLog, Medication
from medications.serializers import DoseLogSerializer, MedicationSerializer
from sync.registry import RecordType, register_record_type


def build_dose_log_id(dose_log: DoseLog) -> str | None:
    """A scheduled dose has one id on every phone. An unscheduled dose can have any id."""
    if dose_log.schedule_time is None:
        return None
    schedule_time = format_time_of_day(dose_log.schedule_time)
    return f"{dose_log.medication_id}:{dose_log.local_date.isoformat()}:{schedule_time}"


def is_same_dose_outcome(stored: DoseLog, incoming: DoseLog) -> bool:
    """Two phones that mark one dose agree on everything but the minute."""
    return (stored.status, stored.amount, stored.dose_unit) == (
        incoming.status,
        incoming.amount,
        incoming.dose_unit,
    )


MEDICATIONS = register_record_type(
    RecordType(
        collection="medications",
        path="medications",
        model=Medication,
        serializer_class=MedicationSerializer,
        validate=complete_medication,
        is_strict=True,
    )
)

DOSE_LOGS = register_record_type(
    RecordType(
        collection="doseLogs",
        path="dose-logs",
        model=DoseLog,
        serializer_class=DoseLogSerializer,
        time_field="scheduled_at",
        build_id=build_dose_log_id,
        validate=complete_dose_log,
        is_strict=True,
        is_equivalent=is_same_dose_outcome,
    )
)
