from datetime import datetime

from django.conf import settings
from django.utils.module_loading import import_string


def get_current_time() -> datetime:
    """Return the current UTC instant from settings.CLOCK."""
    return import_string(settings.CLOCK)()
