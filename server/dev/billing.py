from datetime import datetime

from billing.errors import InvalidReceiptError
from billing.verifiers import VerifiedReceipt
from common.formats import format_instant


def build_fake_receipt(purchase_id: str, current_period_end: datetime) -> str:
    return f"fake|{purchase_id}|{format_instant(current_period_end)}"


class FakeReceiptVerifier:
    """Accepts the receipts of the app's dev/services/createFakeBilling.ts."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        try:
            prefix, purchase_id, period_end_text = receipt.split("|")
            current_period_end = datetime.strptime(period_end_text, "%Y-%m-%dT%H:%M:%S.%f%z")
        except ValueError as error:
            raise InvalidReceiptError from error
        if prefix != "fake" or not 0 < len(purchase_id) <= 64:
            raise InvalidReceiptError
        return VerifiedReceipt(f"fake:{purchase_id}", current_period_end)
