"""Signals that other apps receive in their receivers.py."""

from django.dispatch import Signal

# Sent after commit on sign-out, device removal, expiry and account deletion.
# Arguments: user_id (UUID), session_ids (list of UUID).
sessions_revoked = Signal()

# Sent inside the transaction of DELETE /me. Arguments: user.
account_deletion_requested = Signal()

# Sent inside the purge transaction, before the user's row and its cascade are deleted.
# Arguments: user.
account_purge_started = Signal()
