from django.db import models

from common.constraints import build_choice_constraint
from common.limits import Range, validate_not_future
from glucose.choices import GlucoseContext, GlucoseFeedback, LowCause, OffScaleDisplay
from sync.models import TimeSeriesRecord

VALUE_MGDL = Range(20, 600)
MAX_NOTE_LENGTH = 500


class GlucoseReading(TimeSeriesRecord):
    value_mgdl = models.SmallIntegerField(validators=VALUE_MGDL.build_validators())
    context = models.CharField(max_length=16, choices=GlucoseContext)
    taken_at = models.DateTimeField(validators=[validate_not_future])
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    low_cause = models.CharField(max_length=16, choices=LowCause, blank=True)
    feedback = models.CharField(max_length=16, choices=GlucoseFeedback)

    class Meta(TimeSeriesRecord.Meta):
        constraints = [
            *TimeSeriesRecord.Meta.constraints,
            VALUE_MGDL.build_constraint("value_mgdl"),
            build_choice_constraint("context", GlucoseContext.values),
        ]


class OffScaleReading(TimeSeriesRecord):
    """A result outside the meter's measuring range. The meter displays LO or HI and no value."""

    display = models.CharField(max_length=2, choices=OffScaleDisplay)
    taken_at = models.DateTimeField(validators=[validate_not_future])
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    low_cause = models.CharField(max_length=16, choices=LowCause, blank=True)

    class Meta(TimeSeriesRecord.Meta):
        constraints = [
            *TimeSeriesRecord.Meta.constraints,
            build_choice_constraint("display", OffScaleDisplay.values),
        ]
