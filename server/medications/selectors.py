from datetime import date

from accounts.models import User
from medications.choices import DoseLogStatus
from medications.models import DoseLog, Medication


def find_medication(*, member: User, medication_id: str) -> Medication | None:
    return Medication.objects.filter(member_id=member.id, id=medication_id).first()


def has_marked_dose(medication: Medication, *, local_date: date) -> bool:
    return DoseLog.objects.filter(
        member_id=medication.member_id,
        local_date=local_date,
        medication_id=medication.id,
        schedule_time__isnull=False,
        status__in=[DoseLogStatus.TAKEN, DoseLogStatus.SKIPPED],
    ).exists()
