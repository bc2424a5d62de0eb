"""A mail backend that keeps messages in Redis, where the API process can read the worker's."""

import re
from collections.abc import Sequence
from urllib.parse import quote

from django.core.cache import caches
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

MAX_MESSAGE_COUNT = 20
MAILBOX_SECONDS = 24 * 60 * 60


class MailboxBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            for email in message.recipients():
                entry = {"subject": str(message.subject), "body": str(message.body)}
                entries = [entry, *list_messages(email)][:MAX_MESSAGE_COUNT]
                caches["shared"].set(_build_key(email), entries, MAILBOX_SECONDS)
                print(f"Mail to {email}: {message.subject}", flush=True)
        return len(email_messages)


def list_messages(email: str) -> list[dict[str, str]]:
    """Return the messages sent to email, newest first."""
    return caches["shared"].get(_build_key(email), [])


def find_newest_code(email: str) -> str | None:
    matches = (re.match(r"\d{6}", message["subject"]) for message in list_messages(email))
    return next((match[0] for match in matches if match), None)


def _build_key(email: str) -> str:
    return f"dev:mailbox:{quote(email)}"
