"""Serves content that is the same for every member, with an ETag and gzip."""

import gzip
import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from threading import Lock
from typing import Any

from django.core.cache import cache
from django.http import HttpResponse, HttpResponseNotModified
from django.utils.http import parse_etags
from rest_framework.request import Request

from common.json import encode_json

# A running process serves the result of `manage.py load_content` after at most this delay.
CONTENT_CACHE_SECONDS = 300

_build_lock = Lock()


@dataclass(frozen=True)
class EncodedContent:
    etag: str
    gzip_body: bytes


def build_content_response(
    request: Request, *, cache_key: str, build_data: Callable[[], Any]
) -> HttpResponse:
    """Respond with build_data() as JSON, or with 304 if If-None-Match has its ETag.

    The encoded body is cached per process under cache_key, which must be built from validated
    parameters only.
    """
    content = _get_content(f"content:{cache_key}", build_data)
    headers = {
        "ETag": content.etag,
        "Cache-Control": "private, no-cache",
        "Vary": "Accept-Encoding",
    }
    if content.etag in parse_etags(request.headers.get("If-None-Match", "")):
        return HttpResponseNotModified(headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        body = content.gzip_body
        headers["Content-Encoding"] = "gzip"
    else:
        body = gzip.decompress(content.gzip_body)
    return HttpResponse(body, content_type="application/json", headers=headers)


def _get_content(cache_key: str, build_data: Callable[[], Any]) -> EncodedContent:
    if content := cache.get(cache_key):
        return content
    # One build at a time: concurrent builds of the food catalog would multiply its peak memory.
    with _build_lock:
        if (content := cache.get(cache_key)) is None:
            content = _encode_content(build_data())
            cache.set(cache_key, content, CONTENT_CACHE_SECONDS)
        return content


def _encode_content(data: Any) -> EncodedContent:
    body = encode_json(data)
    # The ETag is weak because the gzip and identity encodings share it.
    etag = f'W/"{hashlib.sha256(body).hexdigest()[:32]}"'
    return EncodedContent(etag=etag, gzip_body=gzip.compress(body, compresslevel=6))
