from django.db import models

from accounts.models import User
from common.clock import get_current_time


class CoachingState(models.Model):
    """A member's schedule and what the rules have posted.

    A run holds this row's lock and updates it in the transaction that posts the messages, so
    neither a rerun nor a concurrent run posts a message twice.
    """

    member = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="coaching_state"
    )
    next_run_at = models.DateTimeField(default=get_current_time)
    # Rule name -> coaching.engine.RulePost. Its size does not grow with the member's history.
    last_posts = models.JSONField(default=dict)
    # Message name -> number of posts, which selects the next wording.
    message_counts = models.JSONField(default=dict)
