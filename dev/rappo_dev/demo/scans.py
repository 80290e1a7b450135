"""Generated scans. As a command, it prints one of today's date in base64, for testScans.js."""

import base64
import os
import sys

from rappo.core.dates import get_today
from tests.support.scans import build_invoice_pdf, build_receipt_photo

__all__ = ["build_invoice_pdf", "build_receipt_photo"]

RECEIPT_ITEMS = [("Schrauben 4x40", "24.90"), ("Dübel 8 mm", "12.80"), ("Werkzeugkoffer", "49.50")]


def build_test_scan(kind: str) -> bytes:
    if kind == "receipt":
        return build_receipt_photo("Baumarkt Keller AG", get_today(), RECEIPT_ITEMS)
    return build_invoice_pdf(os.environ["SUPPLIER"], os.environ["NUMBER"], get_today(), "729.20")


if __name__ == "__main__":
    print(base64.b64encode(build_test_scan(sys.argv[1])).decode())
