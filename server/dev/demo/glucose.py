from datetime import timedelta
from random import Random
from typing import Any

from common.clock import get_current_time
from dev.accounts import DemoAccount
from glucose.records import GLUCOSE
from sync.services import save_records

# (context, hour, probability, mean on the first day, mean today, standard deviation) in mg/dL.
READING_PATTERNS = {
    "member": [("fasting", 7, 0.9, 114, 104, 6), ("after_meal", 14, 0.6, 158, 142, 18)],
    "premium": [
        ("fasting", 7, 0.97, 172, 114, 14),
        ("before_meal", 12, 0.5, 160, 116, 16),
        ("after_meal", 20, 0.8, 224, 158, 24),
        ("bedtime", 22, 0.6, 190, 142, 18),
    ],
}
# (days ago, value in mg/dL, cause), each followed by a recovery 15 minutes later.
PREMIUM_LOWS = [(41, 61, "late_meal"), (19, 66, "activity"), (4, 63, "late_meal")]


def load_demo_data(account: DemoAccount) -> None:
    readings = _build_routine_readings(account)
    if account.name == "premium":
        readings += _build_low_readings(account)
    now = get_current_time()
    past_readings = [reading for reading in readings if reading["takenAt"] <= now]
    if past_readings:
        save_records(member=account.user, record_type=GLUCOSE, items=past_readings)


def _build_routine_readings(account: DemoAccount) -> list[dict[str, Any]]:
    random = Random(account.name)
    readings = []
    for day_index, local_date in enumerate(account.list_history_dates()):
        for pattern in READING_PATTERNS.get(account.name, []):
            context, hour, probability, first_mean, last_mean, deviation = pattern
            if random.random() < probability:
                mean = first_mean + (last_mean - first_mean) * day_index / account.history_day_count
                readings.append(
                    {
                        "valueMgdl": max(round(random.gauss(mean, deviation)), 76),
                        "context": context,
                        "takenAt": account.build_instant(local_date, hour, random.randrange(40)),
                    }
                )
    return readings


def _build_low_readings(account: DemoAccount) -> list[dict[str, Any]]:
    readings: list[dict[str, Any]] = []
    for days_ago, value_mgdl, low_cause in PREMIUM_LOWS:
        local_date = account.user.get_local_date() - timedelta(days=days_ago)
        low_at = account.build_instant(local_date, 16, 20)
        readings += [
            {
                "valueMgdl": value_mgdl,
                "context": "random",
                "takenAt": low_at,
                "lowCause": low_cause,
            },
            {"valueMgdl": 92, "context": "random", "takenAt": low_at + timedelta(minutes=15)},
        ]
    return readings
