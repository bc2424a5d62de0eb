"""Single-range responses (RFC 9110, section 14), which iOS requires for video playback."""

import re
from collections.abc import Iterator

from django.db.models.fields.files import FieldFile
from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse

RANGE_PATTERN = re.compile(r"bytes=(?:([0-9]{1,18})-([0-9]{0,18})|-([0-9]{1,18}))")
CHUNK_BYTES = 64 * 1024
# A paused player stops reading, which would hold an HTTP thread until the end of the file.
MAX_OPEN_RANGE_BYTES = 2 * 1024 * 1024


def parse_byte_range(header: str, file_size: int) -> range | None:
    """Return the requested offsets (empty if unsatisfiable), or None to send the whole file."""
    match = RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    first, last, suffix_length = match.groups()
    if suffix_length:
        return range(max(file_size - int(suffix_length), 0), file_size)
    stop = int(last) + 1 if last else int(first) + MAX_OPEN_RANGE_BYTES
    return range(int(first), min(stop, file_size))


def build_range_response(
    file: FieldFile, *, range_header: str, content_type: str
) -> HttpResponseBase:
    file_size = file.size
    offsets = parse_byte_range(range_header, file_size)
    headers = {"Accept-Ranges": "bytes", "Cache-Control": "private"}
    if offsets is None:
        status, offsets = 200, range(file_size)
    elif offsets:
        status = 206
        headers["Content-Range"] = f"bytes {offsets.start}-{offsets.stop - 1}/{file_size}"
    else:
        return HttpResponse(status=416, headers={"Content-Range": f"bytes */{file_size}"})
    headers["Content-Length"] = str(len(offsets))
    return StreamingHttpResponse(
        _read_chunks(file, offsets), status=status, content_type=content_type, headers=headers
    )


def _read_chunks(file: FieldFile, offsets: range) -> Iterator[bytes]:
    with file.open("rb") as stream:
        stream.seek(offsets.start)
        for offset in offsets[::CHUNK_BYTES]:
            yield stream.read(min(CHUNK_BYTES, offsets.stop - offset))
