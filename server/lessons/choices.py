from django.db import models


class AudienceTag(models.TextChoices):
    """A trait of the reader. The app derives a member's tags in lib/lessons/audience.ts."""

    PREDIABETES = "prediabetes"
    TYPE2 = "type2"
    INSULIN_START = "insulin_start"
    US = "us"
    INTL = "intl"
    SOUTH_ASIA = "south_asia"
    SINGAPORE = "singapore"
    WEIGHT_LOSS = "weight_loss"
    KEEP_STEADY = "keep_steady"
    METER = "meter"
    NO_METER = "no_meter"
    LOW_RISK = "low_risk"
    SGLT2 = "sglt2"
    PREGNANT = "pregnant"


class ContentLink(models.TextChoices):
    """A screen that content can open. The app maps each to a route in lib/lessons/links.ts."""

    TODAY = "today"
    VITALS = "vitals"
    FOOD_DIARY = "food-diary"
    RECIPES = "recipes"
    MEDICATIONS = "medications"
    REPORTS = "reports"
    SUMMARY = "summary"
    LOG_GLUCOSE = "log-glucose"
    LOG_FOOD = "log-food"
    LOG_ACTIVITY = "log-activity"
    GUIDE_LOWS = "guide-lows"
    GUIDE_SICK_DAYS = "guide-sick-days"
    GUIDE_STARTING_INSULIN = "guide-starting-insulin"
    GUIDE_TRAVEL = "guide-travel"
    GUIDE_FASTING = "guide-fasting"
    GUIDE_YOUR_DAY = "guide-your-day"
    GUIDE_STEPS_AND_ACTIVITY = "guide-steps-and-activity"
    GUIDE_DOCTOR_REPORT = "guide-doctor-report"


class DiagramName(models.TextChoices):
    BREATH_WAVE = "breath-wave"
    CHAIN = "chain"
    CIRCLE = "circle"
    EFFORT_DIAL = "effort-dial"
    FORK = "fork"
    HABIT_LOOP = "habit-loop"
    HABIT_RISE = "habit-rise"
    INJECTION_SITES = "injection-sites"
    NOISY_TREND = "noisy-trend"
    PLATE = "plate"
    SLIP_PATH = "slip-path"
    STAIRCASE = "staircase"
    TWO_CURVES = "two-curves"


class GuideKind(models.TextChoices):
    HEALTH = "health"
    TUTORIAL = "tutorial"


class TipKind(models.TextChoices):
    TIP = "tip"
    NUDGE = "nudge"
    TUTORIAL = "tutorial"


class LessonStatus(models.TextChoices):
    """The status of a progress record. A locked lesson has none."""

    UNLOCKED = "unlocked"
    COMPLETED = "completed"
