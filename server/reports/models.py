from django.db import models
from django.db.models import F, Q

from sync.models import Record

MAX_QUESTIONS_LENGTH = 500


class Report(Record):
    """Lists a PDF that a phone made. The file itself never reaches the server."""

    range_start = models.DateField()
    range_end = models.DateField()
    created_at = models.DateTimeField()
    # Valid only on the phone that made the file.
    file_uri = models.CharField(max_length=2000, blank=True)
    questions = models.CharField(max_length=MAX_QUESTIONS_LENGTH, blank=True)

    class Meta(Record.Meta):
        constraints = [
            models.CheckConstraint(
                condition=Q(range_start__lte=F("range_end")), name="report_range_order"
            )
        ]
