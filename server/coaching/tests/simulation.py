"""Sixteen weeks of records for one member of each condition, coached day by day."""

from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta
from random import Random

from coaching.services import LOCAL_RUN_TIME, coach_members
from lessons.catalog import load_lessons
from sync.registry import get_record_type
from sync.services import save_records
from tests.support import create_member, get_record_example

START_DATE = date(2026, 1, 7)
DAY_COUNT = 115


@dataclass(frozen=True)
class Scenario:
    profile: dict
    weight_loss_kg: float
    activity_probability: float
    dinner_carbs_g: int
    last_lesson_week: int
    # The mean fasting reading on the first and last day. None without a meter.
    fasting_mgdl: tuple | None = None
    medications: list = field(default_factory=list)
    absent_days: range = range(0)
    unmarked_days: range = range(0)
    # Days with a weight 1.5 kg under the trend.
    illness_days: range = range(0)
    # Programme day -> readings 15 minutes apart.
    events: dict = field(default_factory=dict)


SCENARIOS = {
    "prediabetes": Scenario(
        profile={"has_meter": False, "start_weight_kg": 78.0},
        weight_loss_kg=6,
        activity_probability=0.7,
        dinner_carbs_g=52,
        last_lesson_week=16,
    ),
    "type2": Scenario(
        profile={"glucose_unit": "mmol", "start_weight_kg": 92.0},
        weight_loss_kg=2,
        activity_probability=0.25,
        dinner_carbs_g=85,
        last_lesson_week=4,
        fasting_mgdl=(165, 135),
        medications=[
            {"name": "Gliclazide", "kind": "oral", "doseUnit": "mg"},
            {"name": "Empagliflozin", "kind": "oral", "doseUnit": "mg"},
        ],
        absent_days=range(40, 62),
        unmarked_days=range(80, 90),
        events={20: [265], 22: [310], 100: [64, 90]},
    ),
    "insulin_start": Scenario(
        profile={"weight_unit": "lb", "sex": "male", "height_cm": 178.0},
        weight_loss_kg=4,
        activity_probability=0.5,
        dinner_carbs_g=65,
        last_lesson_week=12,
        fasting_mgdl=(190, 100),
        medications=[{"name": "Insulin glargine"}],
        absent_days=range(70, 75),
        illness_days=range(5, 12),
        events={2: [280], 4: [262], 6: [270], 50: [62, 66, 95], 53: [65, 88], 90: [51, 63, 90]},
    ),
}


def get_instant(day, hour, minute=0):
    return datetime.combine(START_DATE + timedelta(days=day), time(hour, minute), UTC)


def simulate_programme(condition):
    """Return the member's messages, oldest first."""
    scenario = SCENARIOS[condition]
    member = create_member(condition=condition, **scenario.profile)
    member.enrolment.start_date = START_DATE
    member.enrolment.save()
    random = Random(condition)
    records = [
        ("medications", {**fields, "id": f"drug:{index}", "startDate": START_DATE.isoformat()})
        for index, fields in enumerate(scenario.medications)
    ]
    for day in range(DAY_COUNT):
        if day not in scenario.absent_days:
            records += _build_day_records(scenario, member, day, random)
    for collection in dict(records):
        example = get_record_example(collection)
        items = [{**example, **fields} for name, fields in records if name == collection]
        save_records(member=member, record_type=get_record_type(collection), items=items)
    return [
        message
        for day in range(DAY_COUNT)
        for message in coach_members(
            member_ids=[member.id], now=get_instant(day, LOCAL_RUN_TIME.hour)
        )
    ]


def _build_day_records(scenario, member, day, random):
    progress = day / DAY_COUNT
    morning, evening = get_instant(day, 7), get_instant(day, 19)
    if random.random() < 0.6:
        mean_kg = member.start_weight_kg - scenario.weight_loss_kg * progress
        mean_kg -= 1.5 if day in scenario.illness_days else 0
        yield "vitals", {"value1": round(random.gauss(mean_kg, 0.3), 1), "recordedAt": morning}
    if random.random() < scenario.activity_probability:
        yield "activities", {"minutes": random.choice([20, 30, 45]), "performedAt": evening}
    if random.random() < 0.8:
        carbs_g = round(random.gauss(scenario.dinner_carbs_g, 12))
        yield "foodLogs", {"meal": "dinner", "carbsG": carbs_g, "loggedAt": evening}
    if scenario.fasting_mgdl and random.random() < 0.85:
        first_mgdl, last_mgdl = scenario.fasting_mgdl
        value_mgdl = round(random.gauss(first_mgdl + (last_mgdl - first_mgdl) * progress, 12))
        yield "glucose", {"valueMgdl": value_mgdl, "context": "fasting", "takenAt": morning}
    for index, value_mgdl in enumerate(scenario.events.get(day, [])):
        taken_at = get_instant(day, 16, 15 * index)
        yield "glucose", {"valueMgdl": value_mgdl, "context": "random", "takenAt": taken_at}
    if day not in scenario.unmarked_days:
        for index in range(len(scenario.medications)):
            times = {"scheduledAt": evening, "takenAt": evening}
            yield "doseLogs", {"medicationId": f"drug:{index}", **times}
    if day % 7 == 1 and day // 7 < scenario.last_lesson_week:
        question_count = len(load_lessons()[day // 7]["quiz"])
        score = {"quizScore": question_count, "questionCount": question_count}
        yield "progress", {"week": day // 7 + 1, "completedAt": evening, **score}
