from chat.images import MAX_SOURCE_PIXELS
from chat.models import MAX_MESSAGE_LENGTH
from common.errors import ApiError


class NotPremiumError(ApiError):
    status_code = 403
    default_code = "not_premium"
    default_detail = "You need Premium to write to a coach."


class EmptyMessageError(ApiError):
    default_code = "empty_message"
    default_detail = "Write a message or add a photo."


class MessageTooLongError(ApiError):
    default_code = "message_too_long"
    default_detail = f"A message can have up to {MAX_MESSAGE_LENGTH:,} characters."


class InvalidImageUrlError(ApiError):
    default_code = "invalid_image_url"
    default_detail = "We could not find that photo."


class UnreadableImageError(ApiError):
    default_code = "invalid_image"
    default_detail = "That file is not a photo we can read. Use a JPEG, PNG or WebP photo."


class OversizedImageError(ApiError):
    default_code = "image_too_large"
    default_detail = (
        f"That photo is too large. The limit is {MAX_SOURCE_PIXELS // 10**6} megapixels."
    )


class UnknownEventError(ApiError):
    default_code = "unknown_event"
    default_detail = "The event must be join, message:send or message:read."
