"""Signs people's messages, so that the server can trust a phone's copy after a database restore."""

import json
from collections.abc import Mapping
from typing import Any

from django.utils.crypto import constant_time_compare, salted_hmac

# Names in the API's representation of a message. `sequence` is absent: a recovery renumbers.
SIGNED_FIELD_NAMES = (
    "id",
    "threadId",
    "clientId",
    "senderId",
    "senderKind",
    "senderName",
    "text",
    "imageUrl",
    "sentAt",
)


def sign_message(representation: Mapping[str, Any]) -> str:
    payload = json.dumps([representation[name] for name in SIGNED_FIELD_NAMES])
    return salted_hmac("chat.message", payload, algorithm="sha256").hexdigest()


def verify_signature(representation: Mapping[str, Any]) -> bool:
    return constant_time_compare(sign_message(representation), representation["signature"])
