from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address
from time import time

from django.conf import settings
from django.core.cache import caches
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from common.errors import ThrottledError


@dataclass(frozen=True)
class RateLimit:
    """At most max_count events per identity in each fixed window.

    A shared limit counts in Redis across processes, and raises RedisError while Redis is down.
    Any other limit counts per process.
    """

    name: str
    max_count: int
    window: timedelta
    is_shared: bool = False

    def consume(self, identity: object) -> None:
        """Count one event for identity, or raise ThrottledError past the limit."""
        window_seconds = int(self.window.total_seconds())
        window_index, elapsed_seconds = divmod(time(), window_seconds)
        if self.is_shared:
            # Keeps e-mail addresses and client addresses out of Redis.
            identity = salted_hmac(self.name, str(identity), algorithm="sha256").hexdigest()
        key = f"rate:{self.name}:{identity}:{window_index:.0f}"
        cache = caches["shared" if self.is_shared else "default"]
        count = 1 if cache.add(key, 1, timeout=2 * window_seconds) else cache.incr(key)
        if count > self.max_count * settings.RATE_LIMIT_MULTIPLIER:
            raise ThrottledError(window_seconds - elapsed_seconds)


def get_client_address(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 /64 network, all of which one client holds."""
    try:
        address = ip_address(request.META.get("REMOTE_ADDR", ""))
    except ValueError:  # A Unix socket has no peer address.
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)


REQUEST_LIMIT = RateLimit("request", 600, timedelta(minutes=1))


class RequestThrottle(BaseThrottle):
    """Limits all API requests per user, or per client address before sign-in."""

    def allow_request(self, request: Request, view: object) -> bool:
        REQUEST_LIMIT.consume(request.user.pk or get_client_address(request))
        return True
