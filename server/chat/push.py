from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string


@dataclass(frozen=True)
class PushMessage:
    user_id: UUID
    title: str
    body: str
    # The route of the app that a tap opens.
    route: str


class PushSender(Protocol):
    def send_push(self, message: PushMessage) -> None:
        """Deliver message to the user's phones. Raise OSError to have it sent again later."""


class DisabledPushSender:
    """The production default. The app's background fetch and the e-mail carry the alert."""

    def send_push(self, message: PushMessage) -> None:
        pass


def create_push_sender() -> PushSender:
    return import_string(settings.PUSH_SENDER)()
