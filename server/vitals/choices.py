from django.db import models


class VitalType(models.TextChoices):
    WEIGHT = "weight"
    HBA1C = "hba1c"
    BP = "bp"
    STEPS = "steps"


class VitalSource(models.TextChoices):
    MANUAL = "manual"
    DEVICE = "device"


class ActivityKind(models.TextChoices):
    WALK = "walk"
    CYCLE = "cycle"
    SWIM = "swim"
    RUN = "run"
    YOGA = "yoga"
    TAI_CHI = "tai_chi"
    DANCE = "dance"
    STRENGTH = "strength"
    GARDENING = "gardening"
    SPORT = "sport"
    OTHER = "other"
