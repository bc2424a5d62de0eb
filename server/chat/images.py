from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

MAX_SOURCE_PIXELS = 25_000_000
MAX_EDGE_PIXELS = 2048
THUMBNAIL_EDGE_PIXELS = 720
SOURCE_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 82


class InvalidImageError(ValueError):
    pass


class ImageTooLargeError(ValueError):
    pass


@dataclass(frozen=True)
class EncodedPhoto:
    image: bytes
    thumbnail: bytes
    width: int
    height: int


def encode_photo(source: IO[bytes]) -> EncodedPhoto:
    """Re-encode `source` as an upright JPEG and its thumbnail, both without metadata."""
    image = _decode_image(source)
    # Pasting onto a new image drops EXIF, XMP and comments, and flattens transparency.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    thumbnail = canvas.copy()
    thumbnail.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return EncodedPhoto(_encode_jpeg(canvas), _encode_jpeg(thumbnail), canvas.width, canvas.height)


def _decode_image(source: IO[bytes]) -> Image.Image:
    try:
        with Image.open(source, formats=SOURCE_FORMATS) as opened:
            # `open` reads only the header, so this check precedes any allocation of pixels.
            if opened.width * opened.height > MAX_SOURCE_PIXELS:
                raise Image.DecompressionBombError(f"size {opened.size} exceeds the pixel limit")
            image = ImageOps.exif_transpose(opened).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"source exceeds {MAX_SOURCE_PIXELS} pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(f"source is not a complete image in {SOURCE_FORMATS}") from error
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
