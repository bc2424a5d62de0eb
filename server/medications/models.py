from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.validators import validate_time_zone
from common.constraints import build_choice_constraint
from common.limits import validate_not_future
from medications.choices import DoseLogStatus, DoseUnit, DrugClass, InjectionSite, MedicationKind
from medications.limits import MAX_NAME_LENGTH, MAX_TIME_COUNT, build_amount_constraint
from sync.models import MAX_ID_LENGTH, Record, TimeSeriesRecord

ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]


class Medication(Record):
    """The fields from dose_amount to stopped_at are the latest schedule."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    ndc = models.CharField(max_length=20, blank=True)
    kind = models.CharField(max_length=16, choices=MedicationKind)
    drug_classes = ArrayField(models.CharField(max_length=32, choices=DrugClass))
    dose_amount = models.FloatField()
    dose_unit = models.CharField(max_length=8, choices=DoseUnit)
    # Empty for an as-needed medication.
    times = ArrayField(models.TimeField())
    # ISO weekdays: 1 is Monday.
    weekdays = ArrayField(models.SmallIntegerField())
    time_zone = models.CharField(max_length=64, validators=[validate_time_zone])
    start_date = models.DateField()
    # The times that yield a dose on start_date.
    first_day_times = ArrayField(models.TimeField())
    stopped_at = models.DateTimeField(null=True)
    # Oldest first, in the wire format of ScheduleSerializer.
    previous_schedules = models.JSONField()
    active = models.BooleanField(default=True)
    # Deleted from the member's list, but kept for dose history and reports.
    is_archived = models.BooleanField(default=False)

    class Meta(Record.Meta):
        constraints = [
            build_choice_constraint("kind", MedicationKind.values),
            build_amount_constraint("dose_amount"),
            models.CheckConstraint(condition=~models.Q(name=""), name="medication_name_present"),
            models.CheckConstraint(
                condition=models.Q(times__len__lte=MAX_TIME_COUNT), name="medication_time_count"
            ),
            models.CheckConstraint(
                condition=models.Q(weekdays__len__gte=1, weekdays__contained_by=ALL_WEEKDAYS),
                name="medication_weekdays_valid",
            ),
            models.CheckConstraint(
                condition=models.Q(active=True, stopped_at__isnull=True, is_archived=False)
                | models.Q(active=False, stopped_at__isnull=False),
                name="medication_active_matches_stop",
            ),
        ]


class DoseLog(TimeSeriesRecord):
    """A marked dose. For a scheduled one, local_date is the schedule date."""

    medication_id = models.CharField(max_length=MAX_ID_LENGTH)
    # The name, kind and unit are copies, so that editing the medication never changes the log.
    medication_name = models.CharField(max_length=MAX_NAME_LENGTH)
    kind = models.CharField(max_length=16, choices=MedicationKind)
    dose_unit = models.CharField(max_length=8, choices=DoseUnit)
    # Equal to taken_at for an unscheduled dose.
    scheduled_at = models.DateTimeField()
    # Null for an unscheduled dose.
    schedule_time = models.TimeField(null=True)
    status = models.CharField(max_length=8, choices=DoseLogStatus)
    taken_at = models.DateTimeField(null=True, validators=[validate_not_future])
    amount = models.FloatField(null=True)
    injection_site = models.CharField(max_length=16, choices=InjectionSite, blank=True)

    class Meta(TimeSeriesRecord.Meta):
        constraints = [
            *TimeSeriesRecord.Meta.constraints,
            build_choice_constraint("kind", MedicationKind.values),
            build_choice_constraint("status", DoseLogStatus.values),
            build_amount_constraint("amount"),
        ]
