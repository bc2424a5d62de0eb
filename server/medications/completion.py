"""Fills in the fields that a request may omit, and checks what depends on them.

The app sends every field. These defaults serve REST clients that send the basic fields only.
"""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from rest_framework.exceptions import ValidationError

from common.clock import get_current_time
from medications.choices import INSULIN_KINDS, DoseLogStatus, DrugClass
from medications.drug_list import resolve_drug_classes
from medications.limits import find_amount_error
from medications.models import ALL_WEEKDAYS, DoseLog, Medication
from medications.selectors import find_medication, has_marked_dose
from medications.serializers import ScheduleSerializer

REGIMEN_COLUMNS = ["dose_amount", "dose_unit", "times", "weekdays", "time_zone"]
MISSED_AFTER = timedelta(hours=2)


def complete_medication(medication: Medication) -> None:
    stored = None
    if medication.start_date is None:
        stored = find_medication(member=medication.member, medication_id=medication.id)
    medication.weekdays = medication.weekdays or (stored.weekdays if stored else ALL_WEEKDAYS)
    medication.time_zone = medication.time_zone or (stored or medication.member).time_zone
    if medication.start_date is None:
        _continue_history(medication, stored)
    if medication.first_day_times is None:
        medication.first_day_times = medication.times
    if medication.previous_schedules is None:
        medication.previous_schedules = []
    if medication.drug_classes is None:
        medication.drug_classes = resolve_drug_classes(name=medication.name, kind=medication.kind)

    if medication.active:
        medication.stopped_at = None
        medication.is_archived = False
    elif medication.stopped_at is None:
        medication.stopped_at = (stored and stored.stopped_at) or get_current_time()

    if DrugClass.INSULIN in medication.drug_classes and medication.kind not in INSULIN_KINDS:
        raise ValidationError({"kind": "This is an insulin. Choose which type of insulin it is."})


def _continue_history(medication: Medication, stored: Medication | None) -> None:
    """Start a new schedule if the regimen changed, so that earlier days keep theirs."""
    if stored and not _starts_new_schedule(medication, stored):
        medication.start_date = stored.start_date
        medication.first_day_times = stored.first_day_times
        medication.previous_schedules = stored.previous_schedules
        return

    today = get_current_time().astimezone(ZoneInfo(medication.time_zone)).date()
    if stored:
        medication.previous_schedules = [
            *stored.previous_schedules,
            dict(ScheduleSerializer(stored).data),
        ]
    if stored and (stored.start_date > today or has_marked_dose(stored, local_date=today)):
        medication.start_date = today + timedelta(days=1)
        medication.first_day_times = medication.times
        return
    medication.start_date = today
    medication.first_day_times = _list_first_day_times(
        medication, existing_times=_list_dose_times(stored, today) if stored else []
    )


def _get_dose_instant(medication: Medication, local_date: date, dose_time: time) -> datetime:
    return datetime.combine(local_date, dose_time, ZoneInfo(medication.time_zone)).astimezone(UTC)


def _list_dose_times(medication: Medication, local_date: date) -> list[time]:
    """Return the times at which the latest schedule of medication has a dose on local_date."""
    if local_date.isoweekday() not in medication.weekdays:
        return []
    times = medication.first_day_times if medication.start_date == local_date else medication.times
    return [
        dose_time
        for dose_time in times
        if medication.stopped_at is None
        or _get_dose_instant(medication, local_date, dose_time) <= medication.stopped_at
    ]


def _list_first_day_times(medication: Medication, *, existing_times: list[time]) -> list[time]:
    """Apply the app's rule; both sides run contracts/schedule_edit_cases.json.

    A past time yields a dose only if existing_times has it, or if it is still due and replaces
    one of existing_times.
    """
    now = get_current_time()
    kept_times, due_times = [], []
    for dose_time in sorted(medication.times):
        elapsed = now - _get_dose_instant(medication, medication.start_date, dose_time)
        if dose_time in existing_times or elapsed < timedelta(minutes=1):
            kept_times.append(dose_time)
        elif elapsed < MISSED_AFTER:
            due_times.append(dose_time)
    replaced_count = max(0, len(existing_times) - len(kept_times))
    return sorted(kept_times + due_times[:replaced_count])


def _starts_new_schedule(medication: Medication, stored: Medication) -> bool:
    is_restarted = medication.active and not stored.active
    return is_restarted or any(
        getattr(medication, column) != getattr(stored, column) for column in REGIMEN_COLUMNS
    )


def complete_dose_log(dose_log: DoseLog) -> None:
    if not (dose_log.medication_name and dose_log.kind and dose_log.dose_unit):
        _copy_medication_fields(dose_log)
    if dose_log.status == DoseLogStatus.TAKEN:
        dose_log.taken_at = dose_log.taken_at or dose_log.scheduled_at
    else:
        dose_log.taken_at = None
    if dose_log.amount is not None and (
        message := find_amount_error(
            amount=dose_log.amount,
            dose_unit=dose_log.dose_unit,
            is_insulin=dose_log.kind in INSULIN_KINDS,
        )
    ):
        raise ValidationError({"amount": message})


def _copy_medication_fields(dose_log: DoseLog) -> None:
    medication = find_medication(member=dose_log.member, medication_id=dose_log.medication_id)
    if medication is None:
        raise ValidationError({"medication_id": "Add this medication before you log a dose of it."})
    dose_log.medication_name = medication.name
    dose_log.kind = medication.kind
    dose_log.dose_unit = medication.dose_unit
    scheduled_at = dose_log.scheduled_at.astimezone(ZoneInfo(medication.time_zone))
    if dose_log.schedule_time is None and scheduled_at.time() in medication.times:
        dose_log.schedule_time = scheduled_at.time()
        dose_log.local_date = scheduled_at.date()
