"""The WSGI entry point of the API process, which Granian serves. It has no sockets."""

import gc

from django.conf import settings
from django.core.wsgi import get_wsgi_application
from granian.utils.proxies import wrap_wsgi_with_proxy_headers

application = wrap_wsgi_with_proxy_headers(get_wsgi_application(), settings.FORWARDED_ALLOW_IPS)
# Objects from start-up live as long as the process, so garbage collections need not scan them.
gc.freeze()
