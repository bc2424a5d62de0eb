from django.db import models


class GlucoseContext(models.TextChoices):
    FASTING = "fasting"
    BEFORE_MEAL = "before_meal"
    AFTER_MEAL = "after_meal"
    BEDTIME = "bedtime"
    RANDOM = "random"


class GlucoseFeedback(models.TextChoices):
    SEVERE_LOW = "severe_low"
    LOW = "low"
    IN_RANGE = "in_range"
    HIGH = "high"
    VERY_HIGH = "very_high"


class OffScaleDisplay(models.TextChoices):
    LO = "lo"
    HI = "hi"


class LowCause(models.TextChoices):
    LATE_MEAL = "late_meal"
    ACTIVITY = "activity"
    MEDICINE = "medicine"
    ALCOHOL = "alcohol"
    ILLNESS = "illness"
    UNSURE = "unsure"
