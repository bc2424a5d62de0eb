from datetime import date, timedelta
from random import Random
from typing import Any

from common.clock import get_current_time
from dev.accounts import DemoAccount
from medications.choices import INSULIN_KINDS, InjectionSite
from medications.models import ALL_WEEKDAYS
from medications.records import DOSE_LOGS, MEDICATIONS
from sync.services import save_records

# (name, kind, unit, times, {days before today on which the amount starts: amount}).
REGIMENS: dict[str, list[tuple[str, str, str, list[str], dict[int, float]]]] = {
    "member": [("Amlodipine", "oral", "mg", ["08:00"], {365: 5})],
    "premium": [
        ("Metformin", "oral", "mg", ["08:00", "19:00"], {365: 1000}),
        ("Insulin glargine", "insulin_basal", "units", ["21:00"], {365: 10, 62: 12, 24: 14}),
        ("Atorvastatin", "oral", "mg", ["21:00"], {365: 20}),
    ],
}
TAKEN_PROBABILITY = 0.94
# Later doses stay unmarked, so that there is one to mark.
MARKING_DELAY = timedelta(hours=2)


def load_demo_data(account: DemoAccount) -> None:
    for name, kind, dose_unit, times, amounts in REGIMENS.get(account.name, []):
        schedules = [
            _build_schedule(account, dose_unit, times, days_ago, amount)
            for days_ago, amount in amounts.items()
        ]
        medication = {
            **schedules[-1],
            "id": name.lower().replace(" ", "-"),
            "name": name,
            "kind": kind,
            "previousSchedules": schedules[:-1],
        }
        save_records(member=account.user, record_type=MEDICATIONS, items=[medication])
        if dose_logs := _build_dose_logs(account, medication, schedules):
            save_records(member=account.user, record_type=DOSE_LOGS, items=dose_logs)


def _build_schedule(
    account: DemoAccount, dose_unit: str, times: list[str], days_ago: int, amount: float
) -> dict[str, Any]:
    age = timedelta(days=min(days_ago, account.history_day_count))
    return {
        "doseAmount": amount,
        "doseUnit": dose_unit,
        "times": times,
        "weekdays": ALL_WEEKDAYS,
        "timeZone": account.user.time_zone,
        "startDate": account.user.get_local_date() - age,
        "firstDayTimes": times,
        "stoppedAt": None,
    }


def _get_amount(schedules: list[dict[str, Any]], local_date: date) -> float:
    return [item["doseAmount"] for item in schedules if item["startDate"] <= local_date][-1]


def _build_dose_logs(
    account: DemoAccount, medication: dict[str, Any], schedules: list[dict[str, Any]]
) -> list[dict[str, Any]]:
    random = Random(medication["name"])
    dose_logs = []
    for day_index, local_date in enumerate(account.list_history_dates()):
        for time in medication["times"]:
            scheduled_at = account.build_instant(local_date, int(time[:2]), int(time[3:]))
            is_taken = random.random() < TAKEN_PROBABILITY
            if not is_taken or scheduled_at + MARKING_DELAY > get_current_time():
                continue
            site = InjectionSite.values[day_index % 4]
            dose_logs.append(
                {
                    "medicationId": medication["id"],
                    "medicationName": medication["name"],
                    "kind": medication["kind"],
                    "doseUnit": medication["doseUnit"],
                    "scheduledAt": scheduled_at,
                    "scheduleTime": time,
                    "status": "taken",
                    "takenAt": scheduled_at + timedelta(minutes=random.randrange(25)),
                    "amount": _get_amount(schedules, local_date),
                    "injectionSite": site if medication["kind"] in INSULIN_KINDS else "",
                }
            )
    return dose_logs
