"""Chooses a member's messages for one day. It has no side effects."""

from collections import Counter
from dataclasses import dataclass
from datetime import date
from typing import TypedDict

from chat.services.automatic import AutomaticMessage
from coaching.messages import render_message
from coaching.rules.finding import Finding
from coaching.rules.registry import RULES, RULES_BY_NAME, Rule, RuleKind
from coaching.snapshot import Snapshot

# A member with no entry for this long gets safety messages only, until they return.
INACTIVE_DAY_COUNT = 14
REMINDER_SPACING_DAY_COUNT = 3
MAX_BACKOFF_FACTOR = 4


class RulePost(TypedDict):
    """The last post of one rule."""

    local_date: str
    event_ids: list[str]
    cooldown_day_count: int


@dataclass
class Plan:
    """The messages to post, with the values of CoachingState after they are posted."""

    messages: list[AutomaticMessage]
    last_posts: dict[str, RulePost]
    message_counts: Counter[str]


def plan_messages(
    snapshot: Snapshot, last_posts: dict[str, RulePost], message_counts: dict[str, int]
) -> Plan:
    """Return every due safety message, then at most one other message for the local date."""
    plan = Plan([], dict(last_posts), Counter(message_counts))
    for rule in RULES:
        if not _is_allowed(rule, snapshot, plan.last_posts):
            continue
        finding = rule.evaluate(snapshot)
        if finding is None or not _has_new_event(finding, plan.last_posts.get(rule.name)):
            continue
        post_index = plan.message_counts[finding.message_name]
        plan.messages.append(render_message(rule, finding, snapshot, post_index))
        plan.message_counts[finding.message_name] += 1
        _record_post(plan, rule, finding, snapshot)
        superseded_rule = RULES_BY_NAME.get(rule.supersedes)
        if superseded_rule and (superseded_finding := superseded_rule.evaluate(snapshot)):
            _record_post(plan, superseded_rule, superseded_finding, snapshot)
    return plan


def _is_allowed(rule: Rule, snapshot: Snapshot, last_posts: dict[str, RulePost]) -> bool:
    post = last_posts.get(rule.name)
    if post and _get_age_in_days(post, snapshot) < post["cooldown_day_count"]:
        return False
    if rule.kind is RuleKind.SAFETY:
        return True
    last_entry_date = max([snapshot.start_date, *snapshot.entry_dates])
    if snapshot.count_days_since(last_entry_date) >= INACTIVE_DAY_COUNT:
        return False
    return all(
        _get_age_in_days(last_posts[other.name], snapshot) >= _get_spacing_in_days(other, rule)
        for other in RULES
        if other.name in last_posts
    )


def _get_spacing_in_days(earlier_rule: Rule, rule: Rule) -> int:
    """Return the days that must pass between a post of earlier_rule and one of a routine rule."""
    if earlier_rule.kind is RuleKind.SAFETY:
        # A reminder would distract from the referral.
        return 1 if rule.kind is RuleKind.REMINDER else 0
    if rule.kind is RuleKind.REMINDER and (
        earlier_rule.kind is RuleKind.REMINDER or earlier_rule.name == "return_after_gap"
    ):
        return REMINDER_SPACING_DAY_COUNT
    return 1


def _has_new_event(finding: Finding, post: RulePost | None) -> bool:
    return not (post and finding.event_ids and set(finding.event_ids) <= set(post["event_ids"]))


def _record_post(plan: Plan, rule: Rule, finding: Finding, snapshot: Snapshot) -> None:
    """A reminder that repeats within twice its last cooldown doubles that cooldown."""
    cooldown_day_count = rule.cooldown_day_count
    post = plan.last_posts.get(rule.name)
    if post and rule.kind is RuleKind.REMINDER:
        doubled_day_count = 2 * post["cooldown_day_count"]
        if _get_age_in_days(post, snapshot) <= doubled_day_count:
            cooldown_day_count = min(doubled_day_count, MAX_BACKOFF_FACTOR * cooldown_day_count)
    plan.last_posts[rule.name] = RulePost(
        local_date=snapshot.today.isoformat(),
        event_ids=list(finding.event_ids),
        cooldown_day_count=cooldown_day_count,
    )


def _get_age_in_days(post: RulePost, snapshot: Snapshot) -> int:
    # Westward travel can put today before the date of the post.
    return max(snapshot.count_days_since(date.fromisoformat(post["local_date"])), 0)
