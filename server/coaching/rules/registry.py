from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto

from coaching.rules import glucose, habits, programme, review, safety, weight
from coaching.rules.finding import Finding
from coaching.snapshot import Snapshot


class RuleKind(Enum):
    # Always posted, and outside the daily limit.
    SAFETY = auto()
    # Reports progress.
    UPDATE = auto()
    # Asks for something, so it backs off when it repeats.
    REMINDER = auto()


@dataclass(frozen=True)
class Rule:
    name: str
    kind: RuleKind
    evaluate: Callable[[Snapshot], Finding | None]
    cooldown_day_count: int = 0
    # A rule whose finding this rule's message includes. That rule then counts as posted too.
    supersedes: str = ""


SAFETY, UPDATE, REMINDER = RuleKind

# In order of priority.
RULES = [
    Rule("severe_low", SAFETY, safety.find_severe_low, supersedes="repeated_lows"),
    Rule("repeated_lows", SAFETY, safety.find_repeated_lows, 3),
    Rule(
        "weight_loss_with_highs",
        SAFETY,
        safety.find_weight_loss_with_highs,
        14,
        supersedes="repeated_very_highs",
    ),
    Rule("repeated_very_highs", SAFETY, safety.find_repeated_very_highs, 3),
    Rule("welcome", UPDATE, programme.find_new_member),
    Rule("return_after_gap", UPDATE, programme.find_return, 7),
    Rule("programme_end", UPDATE, programme.find_programme_end, supersedes="weekly_review"),
    Rule("weight_milestone", UPDATE, weight.find_weight_milestone, supersedes="weight_change"),
    Rule("weekly_review", UPDATE, review.find_weekly_review, 4),
    Rule("unmarked_doses", REMINDER, habits.find_unmarked_doses, 7),
    Rule("persistent_highs", REMINDER, glucose.find_persistent_highs, 28),
    Rule("glucose_gap", REMINDER, glucose.find_glucose_gap, 7),
    Rule("weight_change", UPDATE, weight.find_weight_change, 7),
    Rule("fasting_trend", UPDATE, glucose.find_fasting_trend, 14),
    Rule("activity_goal_met", UPDATE, habits.find_activity_goal_met, 14),
    Rule("activity_behind", REMINDER, habits.find_activity_shortfall, 14),
    Rule("lesson_waiting", REMINDER, programme.find_waiting_lesson, 7),
    Rule("meal_carbs", REMINDER, habits.find_meal_carbs, 14),
]
RULES_BY_NAME = {rule.name: rule for rule in RULES}
