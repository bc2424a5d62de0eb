import logging
from datetime import timedelta
from functools import partial
from uuid import UUID

from django.contrib.admin.models import LogEntry
from django.db import transaction

from accounts.models import DeletedAccountToken, LoginCode, User
from accounts.services.sessions import revoke_sessions
from accounts.signals import account_deletion_requested
from common.clock import get_current_time

logger = logging.getLogger(__name__)

DELETED_TOKEN_LIFETIME = timedelta(days=2 * 365)


@transaction.atomic
def request_account_deletion(*, user: User) -> None:
    """End user's sessions, free the address and mark the account for purge_account."""
    now = get_current_time()
    user = User.objects.select_for_update(no_key=True).get(id=user.id)
    DeletedAccountToken.objects.bulk_create(
        DeletedAccountToken(token_digest=token_digest, expires_at=now + DELETED_TOKEN_LIFETIME)
        for token_digest in user.device_sessions.values_list("token_digest", flat=True)
    )
    revoke_sessions(user.device_sessions.all())
    LoginCode.objects.filter(email=user.email).delete()

    user.email = f"{user.id}@deleted.invalid"
    user.is_active = False
    user.deletion_requested_at = now
    user.save(update_fields=["email", "is_active", "deletion_requested_at"])
    account_deletion_requested.send(User, user=user)
    # The only trace outside the database, from which a deletion is repeated after a restore.
    transaction.on_commit(partial(logger.info, "Account deleted: %s", user.id))


def list_deleted_user_ids() -> list[UUID]:
    return list(User.objects.exclude(deletion_requested_at=None).values_list("id", flat=True))


@transaction.atomic
def purge_account(*, user_id: UUID | str) -> None:
    """Delete a marked account with every row and file that belongs to it. Idempotent."""
    user = (
        User.objects.select_for_update()
        .filter(id=user_id, deletion_requested_at__isnull=False)
        .first()
    )
    if user is not None:
        # The admin's log holds a copy of the object's name, with no foreign key to the object.
        LogEntry.objects.filter(object_id=str(user.id)).delete()
        user.delete()
