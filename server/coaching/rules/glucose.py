from datetime import timedelta
from math import isfinite
from statistics import fmean

from coaching.formats import format_count, format_glucose
from coaching.rules.finding import Finding
from coaching.rules.safety import find_repeated_very_highs
from coaching.snapshot import DailyValue, Snapshot
from glucose.choices import GlucoseContext, GlucoseFeedback
from glucose.rules import PRE_MEAL_MAX_MGDL, classify_glucose

MIN_GAP_DAY_COUNT = 3
MAX_GAP_DAY_COUNT = 14
MIN_FASTING_DAY_COUNT = 3
# 0.5 mmol/L.
MIN_FASTING_CHANGE_MGDL = 9
NEAR_LOW_BELOW_MGDL = 90
MIN_HIGH_DAY_COUNT = 8
MIN_HIGH_SHARE = 0.75
HIGH_FEEDBACKS = (GlucoseFeedback.HIGH, GlucoseFeedback.VERY_HIGH)


def find_glucose_gap(snapshot: Snapshot) -> Finding | None:
    if not snapshot.member.has_meter:
        return None
    if snapshot.readings:
        day_count = (snapshot.now - snapshot.readings[-1].taken_at) // timedelta(days=1)
    else:
        day_count = snapshot.programme_day
    if not MIN_GAP_DAY_COUNT <= day_count <= MAX_GAP_DAY_COUNT:
        return None
    return Finding(
        "glucose_gap" if snapshot.readings else "first_reading", {"day_count": day_count}
    )


def find_persistent_highs(snapshot: Snapshot) -> Finding | None:
    if not snapshot.member.has_meter or find_repeated_very_highs(snapshot):
        return None
    readings = [
        reading for reading in snapshot.readings if snapshot.is_recent(reading.taken_at, 14)
    ]
    highs = [
        row for row in readings if classify_glucose(row.value_mgdl, row.context) in HIGH_FEEDBACKS
    ]
    day_count = len({reading.local_date for reading in highs})
    if day_count < MIN_HIGH_DAY_COUNT or len(highs) < MIN_HIGH_SHARE * len(readings):
        return None
    values_mgdl = [reading.value_mgdl for reading in readings if isfinite(reading.value_mgdl)]
    if not values_mgdl:
        return None
    low_count = len(snapshot.list_recent_low_starts(14))
    return Finding(
        "persistent_highs",
        {
            "mean": format_glucose(fmean(values_mgdl), snapshot.member),
            "lows": format_count(low_count, "low"),
        },
        details=["lows"] if low_count else [],
    )


def find_fasting_trend(snapshot: Snapshot) -> Finding | None:
    # One low or very high reading distorts the mean, and a fall into a low is not good news.
    if not snapshot.member.has_meter or snapshot.has_safety_event:
        return None
    # The first fasting reading of each day, so that rechecks add no weight.
    values_by_date = {
        reading.local_date: reading.value_mgdl
        for reading in reversed(snapshot.readings)
        if reading.context == GlucoseContext.FASTING
    }
    series = [DailyValue(*item) for item in values_by_date.items()]
    weeks = [snapshot.list_week_values(series, weeks_ago) for weeks_ago in (0, 1)]
    if min(map(len, weeks)) < MIN_FASTING_DAY_COUNT:
        return None
    current_mgdl, previous_mgdl = (round(fmean(values)) for values in weeks)
    if abs(current_mgdl - previous_mgdl) < MIN_FASTING_CHANGE_MGDL:
        return None

    values = {
        "current": format_glucose(current_mgdl, snapshot.member),
        "previous": format_glucose(previous_mgdl, snapshot.member),
    }
    if current_mgdl > previous_mgdl:
        is_high = current_mgdl > PRE_MEAL_MAX_MGDL or snapshot.is_pregnant
        return Finding("fasting_up", values, details=["tell_doctor"] if is_high else [])
    if current_mgdl < NEAR_LOW_BELOW_MGDL and "low_risk" in snapshot.audience:
        return Finding("fasting_near_low", values)
    is_high = current_mgdl > PRE_MEAL_MAX_MGDL and not snapshot.is_pregnant
    return Finding("fasting_down", values, details=["still_high"] if is_high else [])
