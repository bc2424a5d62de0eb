from dev.settings import *  # noqa: F403
from dev.settings import CACHES

CLOCK = "django.utils.timezone.now"
RATE_LIMIT_MULTIPLIER = 1
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
WHITENOISE_AUTOREFRESH = True

CACHES = {
    **CACHES,
    "shared": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache", "LOCATION": "shared"},
}

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
