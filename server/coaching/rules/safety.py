"""Rules that refer the member to a doctor. They apply with or without a meter."""

from bisect import bisect_right
from datetime import datetime, timedelta

from coaching.formats import format_date, format_glucose
from coaching.rules.finding import Finding
from coaching.snapshot import Reading, Snapshot
from glucose.rules import HIGH_MAX_MGDL, LOW_BELOW_MGDL, SEVERE_LOW_BELOW_MGDL
from vitals.units import format_weight

MIN_LOW_EPISODE_COUNT = 2
URGENT_HIGH_MGDL = 300
# Very high readings this close together are one reading and its recheck.
RECHECK_WINDOW = timedelta(minutes=60)
VERY_HIGH_WEIGHT_DAY_COUNT = 14
MIN_REFERRED_LOSS_KG = 1.0


def find_severe_low(snapshot: Snapshot) -> Finding | None:
    episode_starts = snapshot.low_episode_starts
    recent_starts = snapshot.list_recent_low_starts()
    lowest_by_start: dict[datetime, Reading] = {}
    for reading in snapshot.readings:
        if reading.value_mgdl >= SEVERE_LOW_BELOW_MGDL:
            continue
        start = episode_starts[bisect_right(episode_starts, reading.taken_at) - 1]
        if start in recent_starts:
            lowest_by_start[start] = min(
                lowest_by_start.get(start, reading), reading, key=_get_value
            )
    if not lowest_by_start:
        return None
    latest = lowest_by_start[max(lowest_by_start)]
    return Finding(
        "severe_low",
        {
            "reading": format_glucose(latest.value_mgdl, snapshot.member),
            "date": format_date(latest.local_date),
            "low_count": len(recent_starts),
        },
        details=["other_lows"] if len(recent_starts) >= MIN_LOW_EPISODE_COUNT else [],
        event_ids=[start.isoformat() for start in lowest_by_start],
    )


def find_repeated_lows(snapshot: Snapshot) -> Finding | None:
    starts = snapshot.list_recent_low_starts()
    if len(starts) < MIN_LOW_EPISODE_COUNT:
        return None
    lowest_mgdl = min(row.value_mgdl for row in snapshot.readings if row.taken_at >= starts[0])
    return Finding(
        "repeated_lows",
        {
            "low_count": len(starts),
            "lowest": format_glucose(lowest_mgdl, snapshot.member),
            "threshold": format_glucose(LOW_BELOW_MGDL, snapshot.member),
        },
        event_ids=[start.isoformat() for start in starts],
    )


def find_repeated_very_highs(snapshot: Snapshot) -> Finding | None:
    return _describe_very_highs(snapshot, "repeated_very_highs", day_count=7)


def find_weight_loss_with_highs(snapshot: Snapshot) -> Finding | None:
    current_kg = snapshot.calculate_mean_weight_kg()
    earlier_means_kg = [snapshot.calculate_mean_weight_kg(weeks_ago) for weeks_ago in (1, 2, 3)]
    if current_kg is None or not any(earlier_means_kg):
        return None
    loss_kg = round(max(filter(None, earlier_means_kg)) - current_kg, 1)
    if loss_kg < MIN_REFERRED_LOSS_KG:
        return None
    return _describe_very_highs(
        snapshot,
        "weight_loss_with_highs",
        day_count=VERY_HIGH_WEIGHT_DAY_COUNT,
        loss=format_weight(loss_kg, snapshot.member),
    )


def _describe_very_highs(
    snapshot: Snapshot, message_name: str, *, day_count: int, **values: str
) -> Finding | None:
    readings = snapshot.list_very_high_readings(day_count)
    if not readings or readings[-1].taken_at - readings[0].taken_at <= RECHECK_WINDOW:
        return None
    highest_mgdl = max(map(_get_value, readings))
    return Finding(
        message_name,
        {
            **values,
            "reading_count": len(readings),
            "highest": format_glucose(highest_mgdl, snapshot.member),
            "threshold": format_glucose(HIGH_MAX_MGDL, snapshot.member),
            "urgent_threshold": format_glucose(URGENT_HIGH_MGDL, snapshot.member),
        },
        details=["urgent", "danger_signs"]
        if highest_mgdl >= URGENT_HIGH_MGDL
        else ["danger_signs"],
        event_ids=[reading.taken_at.isoformat() for reading in readings],
    )


def _get_value(reading: Reading) -> float:
    return reading.value_mgdl
