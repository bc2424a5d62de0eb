from collections.abc import Collection
from dataclasses import dataclass, field
from typing import Any


@dataclass(frozen=True)
class Finding:
    """What a rule found, as the input of one message in content/messages.yaml."""

    message_name: str
    # The values of the message's placeholders.
    values: dict[str, Any] = field(default_factory=dict)
    # The names of the message's optional sentences that apply.
    details: Collection[str] = ()
    # Ids of the events behind the finding. If there are any, one must be new since the last post.
    event_ids: Collection[str] = ()
