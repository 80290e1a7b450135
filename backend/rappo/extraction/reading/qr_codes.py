"""Finds the Swiss QR code in an image."""

import cv2
import zxingcpp
from cv2.typing import MatLike

from rappo.extraction.parsing.qr_bill import parse_qr_bill
from rappo.extraction.proposal import Proposal
from rappo.extraction.reading.preparation import sharpen_image


def read_qr_bill(image: MatLike) -> Proposal:
    """Return the fields of the first Swiss QR code, or none. Other QR codes are ignored."""
    barcodes = zxingcpp.read_barcodes(
        image,
        formats=zxingcpp.BarcodeFormats(zxingcpp.BarcodeFormat.QRCodeModel2),
        try_rotate=False,
        try_invert=False,
        text_mode=zxingcpp.TextMode.Plain,
    )
    return next(filter(None, (parse_qr_bill(barcode.text) for barcode in barcodes)), {})


def read_qr_bill_from_photo(photo: MatLike) -> Proposal:
    """Like `read_qr_bill`, with a second attempt for a code that is out of focus."""
    gray = cv2.cvtColor(photo, cv2.COLOR_RGB2GRAY)
    return read_qr_bill(gray) or read_qr_bill(sharpen_image(gray))
