"""Generated receipts and invoices, for the tests and the demo. They need no installed font."""

import ctypes
from decimal import Decimal
from io import BytesIO
from zlib import crc32

import pypdfium2
import zxingcpp
from PIL import Image, ImageChops, ImageDraw, ImageOps
from stdnum import iban
from stdnum.ch import esr

from rappo.core.money import calculate_included_vat
from tests.support.creditors import QR_IBAN, QR_REFERENCE
from tests.support.images import encode_image

STANDARD_VAT_RATE = Decimal("8.1")


class PdfCanvas:
    """A PDF of one page. Positions are in points from the top left corner."""

    def __init__(self, width=595, height=842, font="Helvetica"):
        self.pdf = pypdfium2.PdfDocument.new()
        self.page = self.pdf.new_page(width, height)
        self.font = font

    def draw_text(self, text, x, y, *, size=10, is_bold=False, anchor=0.0):
        """`anchor` is the share of the text's width that lies to the left of `x`."""
        font = f"{self.font}-Bold" if is_bold else self.font
        handle = pypdfium2.raw.FPDFPageObj_NewTextObj(self.pdf, font.encode(), size)
        pypdfium2.raw.FPDFText_SetText(handle, (ctypes.c_ushort * (len(text) + 1))(*map(ord, text)))
        text_object = pypdfium2.PdfObject(handle, pdf=self.pdf)
        self.page.insert_obj(text_object)
        left = x - anchor * text_object.get_bounds()[2]
        text_object.transform(pypdfium2.PdfMatrix().translate(left, self.page.get_height() - y))

    def draw_block(self, heading, lines, x, y):
        self.draw_text(heading, x, y, is_bold=True)
        for index, line in enumerate(lines, start=1):
            self.draw_text(line, x, y + 13 * index)

    def draw_image(self, image, x, y, width, height):
        image_object = pypdfium2.PdfImage.new(self.pdf)
        image_object.set_bitmap(pypdfium2.PdfBitmap.from_pil(image))
        matrix = pypdfium2.PdfMatrix().scale(width, height)
        image_object.set_matrix(matrix.translate(x, self.page.get_height() - y - height))
        self.page.insert_obj(image_object)

    def draw_rule(self, x, y, width, height):
        self.draw_image(Image.new("L", (1, 1), 120), x, y, width, height)

    def build_pdf(self):
        self.page.gen_content()
        return save_pdf(self.pdf)


def save_pdf(pdf):
    buffer = BytesIO()
    with pdf:
        pdf.save(buffer)
    return buffer.getvalue()


def render_first_page(data, scale=3):
    with pypdfium2.PdfDocument(data) as pdf:
        return pdf[0].render(scale=scale).to_pil().convert("RGB")


def format_amount(amount):
    return f"{amount:,.2f}".replace(",", "'")


def build_receipt_scan(shop, day, items, vat_rate=STANDARD_VAT_RATE):
    """Return the image of a receipt. `items` holds pairs of a name and a price."""
    total = sum(Decimal(price) for _, price in items)
    canvas = PdfCanvas(230, 250 + 14 * len(items), font="Courier")
    canvas.draw_text(shop, 115, 34, size=min(13, 340 / len(shop)), is_bold=True, anchor=0.5)
    for index, line in enumerate(["Seestrasse 12", "8002 Zürich", "CHE-999.123.455 MWST"]):
        canvas.draw_text(line, 115, 50 + 12 * index, size=9, anchor=0.5)
    rows = [
        (f"Datum {day:%d.%m.%Y}", "10:42", 24),
        *((name, format_amount(Decimal(price)), 14) for name, price in items),
        ("-" * 31, "-", 16),
        ("Total CHF", format_amount(total), 16),
        ("Bar", format_amount(total), 24),
        (f"MwSt {vat_rate}%", format_amount(calculate_included_vat(total, Decimal(vat_rate))), 30),
    ]
    y = 102
    for label, value, line_height in rows:
        canvas.draw_text(label, 18, y, is_bold=label == "Total CHF")
        canvas.draw_text(value, 210, y, is_bold=label == "Total CHF", anchor=1)
        y += line_height
    canvas.draw_text("Vielen Dank für Ihren Einkauf", 115, y, size=9, anchor=0.5)
    return render_first_page(canvas.build_pdf())


def build_receipt_photo(shop, day, items, vat_rate=STANDARD_VAT_RATE):
    """Return a JPEG of a receipt that lies slightly tilted on a table, in uneven light."""
    table_color = "#8a6a4a"
    receipt = ImageOps.expand(build_receipt_scan(shop, day, items, vat_rate), 70, table_color)
    photo = receipt.rotate(1.5, Image.Resampling.BILINEAR, fillcolor=table_color)
    light = ImageOps.colorize(Image.linear_gradient("L"), "#fffdf8", "#dcd8d0").resize(photo.size)
    return encode_image(ImageChops.multiply(photo, light))


def build_qr_reference(number):
    digits = f"{crc32(str(number).encode()):026}"
    return digits + esr.calc_check_digit(digits)


def build_qr_payload(
    creditor=("S", "Alpina Getränke AG", "Industriestrasse", "8", "6005", "Luzern", "CH"),
    account=QR_IBAN,
    amount="729.20",
    reference=QR_REFERENCE,
    billing_information="",
):
    reference_type = "SCOR" if reference.startswith("RF") else "QRR" if reference else "NON"
    no_address = [""] * 7
    lines = ["SPC", "0200", "1", account, *creditor, *no_address, amount, "CHF", *no_address]
    return "\r\n".join([*lines, reference_type, reference, "", "EPD", billing_information]).strip()


def build_qr_image(payload):
    barcode = zxingcpp.create_barcode(payload, zxingcpp.BarcodeFormat.QRCode, ec_level="M")
    modules = Image.fromarray(barcode.to_image(add_quiet_zones=False))
    image = modules.resize((920, 920), Image.Resampling.NEAREST)
    swiss_cross = ImageDraw.Draw(image)
    swiss_cross.rectangle((390, 390, 530, 530), fill=0, outline=255, width=10)
    swiss_cross.rectangle((448, 421, 472, 499), fill=255)
    swiss_cross.rectangle((421, 448, 499, 472), fill=255)
    return image


def build_invoice_pdf(supplier, number, day, amount):
    """Return an invoice with a QR-bill. `amount` includes 8.1% VAT, and is due in 30 days."""
    amount = Decimal(amount)
    vat_amount = calculate_included_vat(amount, STANDARD_VAT_RATE)
    canvas = PdfCanvas()
    canvas.draw_text(supplier, 56, 76, size=20, is_bold=True)
    canvas.draw_text("Industriestrasse 8, 6005 Luzern", 56, 96)
    canvas.draw_text(f"Rechnung Nr. {number}", 56, 190, size=15, is_bold=True)
    canvas.draw_text(f"Rechnungsdatum: {day:%d.%m.%Y}", 56, 210)
    canvas.draw_rule(56, 250, 483, 0.6)
    canvas.draw_rule(56, 307, 483, 0.6)
    rows = [
        ("Waren und Leistungen gemäss Auftrag", amount - vat_amount),
        (f"MwSt {STANDARD_VAT_RATE}%", vat_amount),
        ("Total CHF", amount),
    ]
    for index, (label, value) in enumerate(rows):
        canvas.draw_text(label, 56, 272 + 26 * index, is_bold=index == 2)
        canvas.draw_text(format_amount(value), 539, 272 + 26 * index, is_bold=index == 2, anchor=1)
    canvas.draw_text("Zahlbar innert 30 Tagen. Vielen Dank für Ihren Auftrag.", 56, 380)
    _draw_payment_part(canvas, supplier, number, day, amount)
    return canvas.build_pdf()


def _draw_payment_part(canvas, supplier, number, day, amount):
    reference = build_qr_reference(number)
    escaped_number = str(number).replace("/", r"\/")
    payload = build_qr_payload(
        creditor=("S", supplier, "Industriestrasse", "8", "6005", "Luzern", "CH"),
        amount=f"{amount:.2f}",
        reference=reference,
        billing_information=f"//S1/10/{escaped_number}/11/{day:%y%m%d}/32/8.1/40/0:30",
    )
    canvas.draw_rule(0, 544, 595, 0.6)
    canvas.draw_rule(176, 544, 0.6, 298)
    canvas.draw_image(build_qr_image(payload), 190, 592, 130, 130)
    account_lines = [iban.format(QR_IBAN), supplier, "Industriestrasse 8", "6005 Luzern"]
    for title, x, details_x in (("Empfangsschein", 12, 12), ("Zahlteil", 190, 340)):
        canvas.draw_text(title, x, 570, size=11, is_bold=True)
        canvas.draw_block("Konto / Zahlbar an", account_lines, details_x, 600)
        canvas.draw_block("Referenz", [reference], details_x, 680)
        canvas.draw_block("Währung", ["CHF"], x, 750)
        canvas.draw_block("Betrag", [format_amount(amount)], x + 66, 750)
