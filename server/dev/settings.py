"""Development settings: production's, with local defaults and stand-ins."""

import os

for name, value in {
    "SECRET_KEY": "development-only-" * 4,
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres://postgres@127.0.0.1:5432/steadyleaf",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_HOST": "localhost",
    "DEFAULT_FROM_EMAIL": "Steadyleaf <no-reply@example.com>",
    "HTTP_THREAD_COUNT": "4",
    "RATE_LIMIT_MULTIPLIER": "1000",
}.items():
    os.environ.setdefault(name, value)

from corsheaders.defaults import default_headers  # noqa: E402

from config.settings import *  # noqa: E402, F403
from config.settings import BASE_DIR, INSTALLED_APPS, LOGGING, MIDDLEWARE  # noqa: E402

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev.urls"

CLOCK = "dev.clock.get_shifted_time"
EMAIL_BACKEND = "dev.mailbox.MailboxBackend"
RECEIPT_VERIFIER = "dev.billing.FakeReceiptVerifier"
PUSH_SENDER = "dev.push.RecordingPushSender"

# The browser preview of the app is served from another port.
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [*default_headers, "if-match", "if-none-match"]
CORS_EXPOSE_HEADERS = ["etag", "retry-after"]

CSRF_COOKIE_SECURE = False
SESSION_COOKIE_SECURE = False
SECURE_HSTS_SECONDS = 0
SECURE_SSL_REDIRECT = False

STATIC_ROOT = None
WHITENOISE_USE_FINDERS = True

CELERY_WORKER_POOL = "threads"
CELERY_WORKER_CONCURRENCY = 2
CELERY_BEAT_SCHEDULER = "celery.beat:Scheduler"

LOGGING["formatters"]["default"]["class"] = "logging.Formatter"

DEV_ACCOUNTS_PATH = BASE_DIR.parent / "dev" / "accounts.json"
