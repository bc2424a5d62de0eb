from django.db import models


class Role(models.TextChoices):
    MEMBER = "member"
    COACH = "coach"


class Tier(models.TextChoices):
    FREE = "free"
    PREMIUM = "premium"


class Condition(models.TextChoices):
    PREDIABETES = "prediabetes"
    TYPE2 = "type2", "Type 2"
    INSULIN_START = "insulin_start", "Starting insulin"


class Sex(models.TextChoices):
    FEMALE = "female"
    MALE = "male"
    OTHER = "other"


class GlucoseUnit(models.TextChoices):
    MGDL = "mgdl", "mg/dL"
    MMOL = "mmol", "mmol/L"


class WeightUnit(models.TextChoices):
    KG = "kg", "kg"
    LB = "lb", "lb"


class HeightUnit(models.TextChoices):
    CM = "cm", "cm"
    FTIN = "ftin", "ft and in"


class Hba1cUnit(models.TextChoices):
    PERCENT = "percent", "%"
    MMOLMOL = "mmolmol", "mmol/mol"


class Region(models.TextChoices):
    US = "us", "US"
    INTL = "intl", "International"
    SOUTH_ASIA = "south_asia"
    SINGAPORE = "singapore"


class Diet(models.TextChoices):
    NONE = "none", "No restriction"
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"
    HALAL = "halal"


class MaternityStatus(models.TextChoices):
    NONE = "none"
    PREGNANT = "pregnant"
    BREASTFEEDING = "breastfeeding"
