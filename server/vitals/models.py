from django.db import models
from django.db.models import F, Q

from common.constraints import build_choice_constraint
from common.limits import validate_not_future
from sync.models import TimeSeriesRecord
from vitals.choices import ActivityKind, VitalSource, VitalType
from vitals.limits import ACTIVITY_MINUTES, DIASTOLIC_MMHG, VALUE1_RANGES


class VitalReading(TimeSeriesRecord):
    type = models.CharField(max_length=8, choices=VitalType)
    value1 = models.FloatField()
    # The diastolic pressure. Null for every other type.
    value2 = models.FloatField(null=True, blank=True)
    recorded_at = models.DateTimeField(validators=[validate_not_future])
    source = models.CharField(max_length=8, choices=VitalSource, default=VitalSource.MANUAL)

    class Meta(TimeSeriesRecord.Meta):
        indexes = [
            *TimeSeriesRecord.Meta.indexes,
            models.Index(fields=["member", "type", "local_date"]),
        ]
        constraints = [
            *TimeSeriesRecord.Meta.constraints,
            build_choice_constraint("type", VitalType.values),
            build_choice_constraint("source", VitalSource.values),
            *(
                models.CheckConstraint(
                    condition=~Q(type=vital_type)
                    | Q(value1__range=(limits.minimum, limits.maximum)),
                    name=f"vitalreading_{vital_type}_range",
                )
                for vital_type, limits in VALUE1_RANGES.items()
            ),
            DIASTOLIC_MMHG.build_constraint("value2"),
            models.CheckConstraint(
                condition=Q(type=VitalType.BP, value2__isnull=False, value2__lt=F("value1"))
                | (~Q(type=VitalType.BP) & Q(value2__isnull=True)),
                name="vitalreading_diastolic_below_systolic",
            ),
            models.UniqueConstraint(
                fields=["member", "local_date"],
                condition=Q(type=VitalType.STEPS),
                name="vitalreading_one_steps_record_per_day",
            ),
        ]


class Activity(TimeSeriesRecord):
    kind = models.CharField(max_length=16, choices=ActivityKind)
    minutes = models.SmallIntegerField(validators=ACTIVITY_MINUTES.build_validators())
    performed_at = models.DateTimeField(validators=[validate_not_future])

    class Meta(TimeSeriesRecord.Meta):
        verbose_name_plural = "activities"
        constraints = [
            *TimeSeriesRecord.Meta.constraints,
            build_choice_constraint("kind", ActivityKind.values),
            ACTIVITY_MINUTES.build_constraint("minutes"),
        ]
