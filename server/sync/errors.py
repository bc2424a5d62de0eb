from common.errors import ApiError


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"
    default_detail = "This was changed on another device. Check which version is right."


class EpochChangedError(ApiError):
    status_code = 409
    default_code = "epoch_changed"
    default_detail = "The server was restored from a backup. Upload all records and pull again."
