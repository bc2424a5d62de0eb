"""Glucose rules. The app's copy runs the same cases from contracts/glucose_cases.json."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from math import inf

from glucose.choices import GlucoseContext, GlucoseFeedback, OffScaleDisplay

SEVERE_LOW_BELOW_MGDL = 54
LOW_BELOW_MGDL = 70
PRE_MEAL_MAX_MGDL = 130
POST_MEAL_MAX_MGDL = 180
HIGH_MAX_MGDL = 250
PRE_MEAL_CONTEXTS = (GlucoseContext.FASTING, GlucoseContext.BEFORE_MEAL)
LOW_EPISODE_MAX_GAP = timedelta(minutes=60)
# LO and HI have no value. These order them outside every measured value, and cannot be averaged.
OFF_SCALE_COMPARABLE_MGDL: dict[str, float] = {OffScaleDisplay.LO: -inf, OffScaleDisplay.HI: inf}


def classify_glucose(value_mgdl: float, context: str) -> GlucoseFeedback:
    if value_mgdl < SEVERE_LOW_BELOW_MGDL:
        return GlucoseFeedback.SEVERE_LOW
    if value_mgdl < LOW_BELOW_MGDL:
        return GlucoseFeedback.LOW
    if value_mgdl <= (PRE_MEAL_MAX_MGDL if context in PRE_MEAL_CONTEXTS else POST_MEAL_MAX_MGDL):
        return GlucoseFeedback.IN_RANGE
    if value_mgdl <= HIGH_MAX_MGDL:
        return GlucoseFeedback.HIGH
    return GlucoseFeedback.VERY_HIGH


def list_low_episode_starts(readings: Iterable[tuple[datetime, float]]) -> list[datetime]:
    """Return the start of each low episode in (taken_at, value_mgdl) readings.

    Lows at most 60 minutes apart with no recovery between them are one episode.
    """
    episode_starts = []
    previous_low_at = None
    for taken_at, value_mgdl in sorted(readings):
        if value_mgdl >= LOW_BELOW_MGDL:
            previous_low_at = None
            continue
        if previous_low_at is None or taken_at - previous_low_at > LOW_EPISODE_MAX_GAP:
            episode_starts.append(taken_at)
        previous_low_at = taken_at
    return episode_starts
