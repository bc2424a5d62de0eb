"""Snapshots for the rules' tests, which need no database."""

from datetime import UTC, datetime, timedelta

from accounts.models import User
from coaching.engine import plan_messages
from coaching.messages import render_message
from coaching.rules.registry import RULES_BY_NAME
from coaching.snapshot import ActiveMedication, DailyValue, FoodEntry, Reading, Snapshot
from tests.support import ONBOARDING_ANSWERS

# A Friday.
NOW = datetime(2026, 3, 13, 8, tzinfo=UTC)


def get_date(days_ago):
    return NOW.date() - timedelta(days=days_ago)


def build_snapshot(*, now=NOW, programme_day=40, profile=None, **records):
    member = User(**{**ONBOARDING_ANSWERS, "daily_carb_g": 160, **(profile or {})})
    return Snapshot(member, now, get_date(programme_day), **records)


def build_reading(value_mgdl, context="random", **age):
    taken_at = NOW - timedelta(**age)
    return Reading(taken_at, taken_at.date(), value_mgdl, context)


def build_series(values_by_days_ago):
    return sorted(DailyValue(get_date(days), value) for days, value in values_by_days_ago.items())


def build_meals(carbs_g, day_count=4, meal="dinner", is_low_treatment=False):
    return [
        FoodEntry(get_date(days), meal, carbs_g, is_low_treatment)
        for days in range(day_count, 0, -1)
    ]


def build_medication(drug_class="biguanide", **fields):
    medication = ActiveMedication(
        "tablet", "Metformin", [drug_class], True, [1, 2, 3, 4, 5, 6, 7], get_date(30)
    )
    return medication._replace(**fields)


def get_message_name(rule_name, **fields):
    """Return the name of the message that the rule chooses, or None."""
    finding = RULES_BY_NAME[rule_name].evaluate(build_snapshot(**fields))
    return finding and finding.message_name


def get_text(rule_name, **fields):
    rule, snapshot = RULES_BY_NAME[rule_name], build_snapshot(**fields)
    return render_message(rule, rule.evaluate(snapshot), snapshot, 0).text.replace("\u00a0", " ")


def list_posts(snapshots):
    """Run the engine on each snapshot in turn, and return (snapshot index, rule name) pairs."""
    posts, last_posts, message_counts = [], {}, {}
    for index, snapshot in enumerate(snapshots):
        plan = plan_messages(snapshot, last_posts, message_counts)
        last_posts, message_counts = plan.last_posts, plan.message_counts
        posts += [(index, message.rule) for message in plan.messages]
    return posts
