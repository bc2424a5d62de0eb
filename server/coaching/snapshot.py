"""The input of the rules: one member's recent records at one instant, with no database access."""

from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from functools import cached_property
from statistics import fmean
from typing import NamedTuple

from accounts.choices import Condition, MaternityStatus
from accounts.models import User
from glucose.choices import GlucoseContext
from glucose.rules import HIGH_MAX_MGDL, list_low_episode_starts
from medications.choices import DrugClass

HISTORY_DAY_COUNT = 15
WEIGHT_HISTORY_DAY_COUNT = 28
LOW_RISK_CLASSES = {DrugClass.INSULIN, DrugClass.SULFONYLUREA, DrugClass.MEGLITINIDE}


class Reading(NamedTuple):
    taken_at: datetime
    local_date: date
    # Infinite for a meter's LO or HI: see OFF_SCALE_COMPARABLE_MGDL.
    value_mgdl: float
    context: str = GlucoseContext.RANDOM


class DailyValue(NamedTuple):
    local_date: date
    value: float


class FoodEntry(NamedTuple):
    local_date: date
    meal: str
    carbs_g: float
    is_low_treatment: bool


class DoseMark(NamedTuple):
    local_date: date
    medication_id: str


class ActiveMedication(NamedTuple):
    id: str
    name: str
    drug_classes: list[str]
    is_scheduled: bool
    # ISO weekdays: 1 is Monday.
    weekdays: list[int]
    start_date: date


@dataclass
class Snapshot:
    """Every list is oldest first and holds nothing later than `now`."""

    member: User
    now: datetime
    start_date: date
    readings: list[Reading] = field(default_factory=list)
    weights_kg: list[DailyValue] = field(default_factory=list)
    step_counts: list[DailyValue] = field(default_factory=list)
    activity_minutes: list[DailyValue] = field(default_factory=list)
    food_entries: list[FoodEntry] = field(default_factory=list)
    dose_marks: list[DoseMark] = field(default_factory=list)
    medications: list[ActiveMedication] = field(default_factory=list)
    # The lesson's week -> the time of its completion.
    completed_lessons: dict[int, datetime] = field(default_factory=dict)

    @cached_property
    def today(self) -> date:
        return self.member.get_local_date(self.now)

    @property
    def programme_day(self) -> int:
        """0 on the day of enrolment."""
        return max(self.count_days_since(self.start_date), 0)

    @property
    def is_pregnant(self) -> bool:
        return self.member.maternity_status == MaternityStatus.PREGNANT

    @cached_property
    def audience(self) -> set[str]:
        """The tags that select a message's cautions: drug classes, `low_risk` and `pregnant`."""
        tags = {name for medication in self.medications for name in medication.drug_classes}
        # A member who is starting insulin may not have listed it yet.
        if self.member.condition == Condition.INSULIN_START:
            tags.add(DrugClass.INSULIN.value)
        if tags & LOW_RISK_CLASSES:
            tags.add("low_risk")
        if self.is_pregnant:
            tags.add("pregnant")
        return tags

    @cached_property
    def entry_dates(self) -> list[date]:
        """The dates with a record that the member made. Steps arrive unattended and are omitted."""
        collections = (
            self.readings,
            self.weights_kg,
            self.activity_minutes,
            self.food_entries,
            self.dose_marks,
        )
        dates = {record.local_date for records in collections for record in records}
        dates.update(map(self.member.get_local_date, self.completed_lessons.values()))
        return sorted(day for day in dates if self.count_days_since(day) <= HISTORY_DAY_COUNT)

    @cached_property
    def low_episode_starts(self) -> list[datetime]:
        return list_low_episode_starts((row.taken_at, row.value_mgdl) for row in self.readings)

    @cached_property
    def has_safety_event(self) -> bool:
        """Whether the last 7 days hold a low or a very high reading."""
        return bool(self.list_recent_low_starts() or self.list_very_high_readings())

    def count_days_since(self, local_date: date) -> int:
        return (self.today - local_date).days

    def is_recent(self, instant: datetime, day_count: int) -> bool:
        return self.now - instant <= timedelta(days=day_count)

    def list_recent_low_starts(self, day_count: int = 7) -> list[datetime]:
        return [start for start in self.low_episode_starts if self.is_recent(start, day_count)]

    def list_very_high_readings(self, day_count: int = 7) -> list[Reading]:
        return [
            reading
            for reading in self.readings
            if reading.value_mgdl > HIGH_MAX_MGDL and self.is_recent(reading.taken_at, day_count)
        ]

    def list_week_values(self, series: list[DailyValue], weeks_ago: int = 0) -> list[float]:
        """Return the values of the 7 days that end weeks_ago weeks before today."""
        return [
            value
            for local_date, value in series
            if max(self.count_days_since(local_date), 0) // 7 == weeks_ago
        ]

    def calculate_mean_weight_kg(self, weeks_ago: int = 0) -> float | None:
        weights_kg = self.list_week_values(self.weights_kg, weeks_ago)
        return fmean(weights_kg) if weights_kg else None
