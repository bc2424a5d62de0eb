from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from chat.services.automatic import AutomaticMessage


def encode_image(size=(40, 30), image_format="JPEG", mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def post_upload(client, content=None, **fields):
    file = SimpleUploadedFile("photo.jpg", encode_image() if content is None else content)
    return client.post("/uploads", {"file": file, **fields}, format="multipart")


def build_automatic_message(member, **fields):
    defaults = {
        "member_id": member.id,
        "rule": "weekly_review",
        "idempotency_key": "weekly_review:1",
        "title": "Your week",
        "text": "You walked on 5 of 7 days.",
    }
    return AutomaticMessage(**{**defaults, **fields})
