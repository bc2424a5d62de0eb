"""`pytest coaching/tests/test_simulation.py -s` prints each member's messages."""

import re
from collections import Counter
from functools import cache

import pytest

from coaching.rules.registry import RULES_BY_NAME, RuleKind
from coaching.tests.simulation import SCENARIOS, START_DATE, simulate_programme

pytestmark = pytest.mark.django_db

for_each_condition = pytest.mark.parametrize("condition", SCENARIOS)


@cache
def list_messages(condition):
    messages = simulate_programme(condition)
    print(f"\n{condition}: {len(messages)} messages")
    for message in messages:
        print(f"Day {get_day(message)}, {message.title}: {message.text} [{message.action_label}]")
    return messages


def get_day(message):
    return (message.sent_at.date() - START_DATE).days


def remove_figures(text):
    return re.sub(r"[\d.]+", "", text)


def test_every_rule_fires_in_some_scenario():
    rule_names = {message.rule for condition in SCENARIOS for message in list_messages(condition)}

    assert rule_names == RULES_BY_NAME.keys()


@for_each_condition
def test_at_most_one_routine_message_a_day(condition):
    days = [get_day(message) for message in list_messages(condition) if not message.is_safety]

    assert len(days) == len(set(days))


@for_each_condition
def test_at_most_two_reminders_a_week(condition):
    counts_by_week = Counter(
        get_day(message) // 7
        for message in list_messages(condition)
        if RULES_BY_NAME[message.rule].kind is RuleKind.REMINDER
    )

    assert max(counts_by_week.values(), default=0) <= 2


@for_each_condition
def test_no_wording_repeats_within_four_weeks(condition):
    messages = list_messages(condition)

    repeated_texts = [
        later.text
        for index, earlier in enumerate(messages)
        for later in messages[index + 1 :]
        if get_day(later) - get_day(earlier) < 28
        and remove_figures(later.text) == remove_figures(earlier.text)
    ]

    assert repeated_texts == []


def test_member_without_meter_reads_nothing_about_glucose():
    text = " ".join(message.text for message in list_messages("prediabetes"))

    assert re.search(r"reading|glucose|blood sugar|meter", text) is None


def test_absent_member_gets_no_message_after_two_weeks():
    absent_days = SCENARIOS["type2"].absent_days

    assert not {get_day(message) for message in list_messages("type2")} & set(absent_days[13:])
