from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from billing.errors import InvalidReceiptError


@dataclass(frozen=True)
class VerifiedReceipt:
    # The store's id of the subscription. Every renewal has the same one.
    provider_id: str
    current_period_end: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        """Raise InvalidReceiptError for a bad receipt, UnavailableError if the store is down."""


class RefusingReceiptVerifier:
    """The production default. Without a store adapter no receipt can be verified."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        raise InvalidReceiptError


def create_receipt_verifier() -> ReceiptVerifier:
    return import_string(settings.RECEIPT_VERIFIER)()
