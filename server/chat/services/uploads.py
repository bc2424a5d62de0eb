from datetime import timedelta
from typing import IO
from uuid import UUID

from django.core.files.base import ContentFile

from accounts.models import User
from chat.errors import OversizedImageError, UnreadableImageError
from chat.images import ImageTooLargeError, InvalidImageError, encode_photo
from chat.models import Upload
from chat.selectors import check_thread_access
from chat.services.threads import check_can_write, create_threads
from common.clock import get_current_time
from common.throttling import RateLimit

UPLOAD_LIMIT = RateLimit("upload", 30, timedelta(hours=1))
UNSENT_UPLOAD_LIFETIME = timedelta(days=1)


def create_upload(*, uploader: User, thread_id: UUID, file: IO[bytes]) -> Upload:
    check_thread_access(user=uploader, thread_id=thread_id)
    check_can_write(uploader)
    UPLOAD_LIMIT.consume(uploader.id)
    try:
        photo = encode_photo(file)
    except ImageTooLargeError as error:
        raise OversizedImageError from error
    except InvalidImageError as error:
        raise UnreadableImageError from error

    create_threads([thread_id])
    upload = Upload(thread_id=thread_id, uploader=uploader, width=photo.width, height=photo.height)
    upload.image = ContentFile(photo.image, name=f"{upload.id}.jpg")
    upload.thumbnail = ContentFile(photo.thumbnail, name=f"{upload.id}-thumbnail.jpg")
    upload.save(force_insert=True)
    return upload


def delete_upload_files(*, upload: Upload) -> None:
    """Delete the files, inside the transaction that deletes upload's row.

    A storage error thus keeps the row, and the next sweep tries again.
    """
    upload.image.delete(save=False)
    upload.thumbnail.delete(save=False)


def delete_unsent_uploads() -> None:
    cutoff = get_current_time() - UNSENT_UPLOAD_LIFETIME
    Upload.objects.filter(created_at__lt=cutoff, messages=None).delete()
