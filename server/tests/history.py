"""Generates a member's history from the example of each record type."""

import re
from datetime import date, timedelta
from random import Random

from glucose.choices import GlucoseContext
from glucose.records import GLUCOSE
from sync.registry import list_record_types
from sync.services import save_records
from tests.support import get_record_example

DATE_PATTERN = re.compile(r"^\d{4}-\d\d-\d\d")


def build_readings(count, *, end_time, interval=timedelta(hours=4), seed=0):
    """Return count random glucose readings in wire format, the newest at end_time."""
    random = Random(seed)
    return [
        {
            "valueMgdl": min(max(round(random.gauss(140, 45)), 20), 600),
            "context": random.choice(GlucoseContext.values),
            "takenAt": (end_time - index * interval).isoformat(),
            "note": random.choice(["", "", "", "After a walk", "Felt tired this morning"]),
        }
        for index in range(count)
    ]


def create_history(member, day_count, seed=0):
    """Save one record of each time series and six glucose readings a day, up to yesterday."""
    now = member.get_local_time()
    readings = build_readings(6 * day_count, end_time=now - timedelta(days=1), seed=seed)
    save_records(member=member, record_type=GLUCOSE, items=readings)
    for record_type in list_record_types():
        if record_type is GLUCOSE:
            continue
        example = get_record_example(record_type.collection)
        items = [example]
        if record_type.is_time_series:
            dates = [now.date() - timedelta(days=days) for days in range(1, day_count + 1)]
            items = [_move_to_date(example, local_date) for local_date in dates]
        save_records(member=member, record_type=record_type, items=items)


def _move_to_date(example, local_date: date):
    return {
        name: DATE_PATTERN.sub(local_date.isoformat(), value) if isinstance(value, str) else value
        for name, value in example.items()
        if name != "id"
    }
