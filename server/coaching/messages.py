"""Turns a finding into a message, with the words of content/messages.yaml."""

from functools import cache
from pathlib import Path
from typing import Any

import yaml

from chat.services.automatic import AutomaticMessage
from coaching.rules.finding import Finding
from coaching.rules.registry import Rule, RuleKind
from coaching.snapshot import Snapshot

CONTENT_PATH = Path(__file__).parent / "content" / "messages.yaml"


@cache
def load_templates() -> dict[str, dict[str, Any]]:
    return yaml.safe_load(CONTENT_PATH.read_text(encoding="utf-8"))


def render_message(
    rule: Rule, finding: Finding, snapshot: Snapshot, post_index: int
) -> AutomaticMessage:
    """post_index is the number of earlier posts of this message. Wordings are used in turn."""
    template = load_templates()[finding.message_name]

    def render_text(wordings: str | list[str]) -> str:
        wording = wordings if isinstance(wordings, str) else wordings[post_index % len(wordings)]
        return wording.format_map(finding.values)

    details = [
        text for name, text in template.get("details", {}).items() if name in finding.details
    ]
    cautions = [
        text for tag, text in template.get("cautions", {}).items() if tag in snapshot.audience
    ]
    paragraphs = [[template["text"], *details], cautions]
    return AutomaticMessage(
        member_id=snapshot.member.id,
        rule=rule.name,
        idempotency_key=f"{finding.message_name}:{post_index}",
        title=template["title"],
        text="\n\n".join(" ".join(map(render_text, texts)) for texts in paragraphs if texts),
        is_safety=rule.kind is RuleKind.SAFETY,
        action_label=render_text(template["button"]),
        action_route=render_text(template["opens"]),
    )
