from django.dispatch import Signal

# Sent inside the transaction that changed a member's tier or coach.
# Arguments: member (with the new values), previous_coach_id (UUID or None).
entitlement_changed = Signal()
