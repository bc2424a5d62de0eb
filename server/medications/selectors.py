from datetime import date

from accounts.models import User
from medications.choices import DoseLogStatus
from medications.models import DoseLog, Medication


def get_active_drug_classes(member: User) -> set[str]:
    """Return the DrugClass values of the medications that member has not stopped."""
    class_lists = Medication.objects.filter(member_id=member.id, active=True).values_list(
        "drug_classes", flat=True
    )
    return {drug_class for class_list in class_lists for drug_class in class_list}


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
