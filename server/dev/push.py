"""A push sender that keeps its calls in Redis, where the API process can read the worker's."""

from uuid import UUID

from django.core.cache import caches

from chat.push import PushMessage

MAX_PUSH_COUNT = 20
RETENTION_SECONDS = 24 * 60 * 60


class RecordingPushSender:
    def send_push(self, message: PushMessage) -> None:
        pushes = [message, *list_pushes(message.user_id)][:MAX_PUSH_COUNT]
        caches["shared"].set(f"dev:pushes:{message.user_id}", pushes, RETENTION_SECONDS)
        print(f"Push to {message.user_id}: {message.body}", flush=True)


def list_pushes(user_id: UUID) -> list[PushMessage]:
    """Return the pushes sent to the user, newest first."""
    return caches["shared"].get(f"dev:pushes:{user_id}", [])
