from django.dispatch import Signal

# Sent inside the transaction of DELETE /me. Arguments: user.
account_deletion_requested = Signal()
