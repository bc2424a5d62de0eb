from typing import Any
from uuid import UUID

from django.db.models.signals import post_delete
from django.dispatch import receiver

from accounts.models import User
from billing.signals import entitlement_changed
from chat.events import close_socket
from chat.models import SocketConnection, Upload
from chat.services.access import apply_entitlement_change
from chat.services.uploads import delete_upload_files


@receiver(entitlement_changed)
def update_thread_access(member: User, previous_coach_id: UUID | None, **kwargs: Any) -> None:
    apply_entitlement_change(member=member, previous_coach_id=previous_coach_id)


# Both models are also deleted by cascade: a connection with its session, an upload with its member.


@receiver(post_delete, sender=SocketConnection)
def close_deleted_connection(instance: SocketConnection, **kwargs: Any) -> None:
    close_socket(instance.sid)


@receiver(post_delete, sender=Upload)
def remove_deleted_photo(instance: Upload, **kwargs: Any) -> None:
    delete_upload_files(upload=instance)
