from datetime import timedelta
from random import Random
from typing import Any

from common.clock import get_current_time
from dev.accounts import DemoAccount
from sync.services import save_records
from vitals.records import ACTIVITIES, VITALS

WEIGHT_LOSS_KG = {"member": 1.1, "premium": 3.9}
# (days ago, percent)
HBA1C_RESULTS = {
    "member": [(205, 5.9), (24, 6.1)],
    "premium": [(370, 7.8), (280, 8.2), (185, 8.7), (94, 9.1), (9, 7.6)],
}
ACTIVITY_KINDS = {
    "member": ["walk", "walk", "tai_chi"],
    "premium": ["walk", "walk", "cycle", "gardening"],
}


def load_demo_data(account: DemoAccount) -> None:
    if account.name == "coach":
        return
    now = get_current_time()
    vitals = _build_daily_vitals(account) + _build_hba1c_results(account)
    save_records(
        member=account.user,
        record_type=VITALS,
        items=[vital for vital in vitals if vital["recordedAt"] <= now],
    )
    save_records(
        member=account.user,
        record_type=ACTIVITIES,
        items=[item for item in _build_activities(account) if item["performedAt"] <= now],
    )


def _build_daily_vitals(account: DemoAccount) -> list[dict[str, Any]]:
    random = Random(account.name)
    vitals: list[dict[str, Any]] = []
    for day_index, local_date in enumerate(account.list_history_dates()):
        progress = day_index / account.history_day_count
        morning = account.build_instant(local_date, 6, random.randrange(60))
        if random.random() < 0.7:
            mean_kg = (account.user.start_weight_kg or 0) - WEIGHT_LOSS_KG[account.name] * progress
            weight_kg = round(random.gauss(mean_kg, 0.3), 1)
            vitals.append({"type": "weight", "value1": weight_kg, "recordedAt": morning})
        if day_index % 3 == 0:
            vitals.append(
                {
                    "type": "bp",
                    "value1": round(random.gauss(138 - 10 * progress, 5)),
                    "value2": round(random.gauss(87 - 6 * progress, 3)),
                    "recordedAt": morning,
                }
            )
        step_count = max(900, round(random.gauss(5200 + 2200 * progress, 1500)))
        vitals.append(
            {
                "type": "steps",
                "value1": 4320 if progress == 1 else step_count,
                "source": "device",
                "recordedAt": account.build_instant(local_date, 0),
            }
        )
    return vitals


def _build_hba1c_results(account: DemoAccount) -> list[dict[str, Any]]:
    today = account.user.get_local_date()
    return [
        {
            "type": "hba1c",
            "value1": percent,
            "recordedAt": account.build_instant(today - timedelta(days=days_ago), 9),
        }
        for days_ago, percent in HBA1C_RESULTS[account.name]
    ]


def _build_activities(account: DemoAccount) -> list[dict[str, Any]]:
    random = Random(f"{account.name}:activities")
    return [
        {
            "kind": random.choice(ACTIVITY_KINDS[account.name]),
            "minutes": random.choice([15, 20, 30, 30, 45]),
            "performedAt": account.build_instant(local_date, 18, random.randrange(45)),
        }
        for local_date in account.list_history_dates()
        if random.random() < 0.65
    ]
