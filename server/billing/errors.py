from common.errors import ApiError


class InvalidReceiptError(ApiError):
    default_code = "invalid_receipt"
    default_detail = "We could not confirm that purchase with the store."


class ExpiredReceiptError(ApiError):
    default_code = "receipt_expired"
    default_detail = "That subscription has ended. Choose a plan to start again."


class ReceiptInUseError(ApiError):
    status_code = 409
    default_code = "receipt_in_use"
    default_detail = "That purchase belongs to another Steadyleaf account. Sign in with that one."


class AssignmentError(ValueError):
    """An operator's change cannot be applied. The message is written for the operator."""
