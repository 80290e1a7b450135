"""The whole extractor, with Tesseract, on generated files."""

from datetime import date

import pypdfium2
import pytest
from PIL import Image

from benchmarks.extraction.degradations import DEGRADATIONS, degrade_file
from rappo.extraction.extractor import extract_proposal
from rappo.extraction.proposal import ExtractionError, SourceFile, serialize_proposal
from tests.support import scans
from tests.support.documents import build_pdf
from tests.support.images import encode_image

DAY = date(2027, 1, 9)
ITEMS = [("Schrauben 4x40", "37.70"), ("Werkzeugkoffer", "49.50")]
MAIN_FIELDS = ("87.20", "2027-01-09", "8.1")
PDF = "application/pdf"


@pytest.fixture(scope="module")
def receipt_photo():
    return scans.build_receipt_photo("Baumarkt Keller AG", DAY, ITEMS)


@pytest.fixture(scope="module")
def invoice_pdf():
    return scans.build_invoice_pdf("Alpina Getränke AG", "1001", DAY, "87.20")


def extract_file(data, mime="image/jpeg"):
    return serialize_proposal(extract_proposal(SourceFile("scan", mime, data)))


def get_main_fields(result):
    return result["amount"], result["date"], result["vat_rate"]


def get_failure_reason(data, mime="image/jpeg"):
    with pytest.raises(ExtractionError) as error_info:
        extract_file(data, mime)
    return error_info.value.reason


def join_pdfs(parts):
    pdf = pypdfium2.PdfDocument.new()
    for data in parts:
        with pypdfium2.PdfDocument(data) as part:
            pdf.import_pages(part)
    return scans.save_pdf(pdf)


def test_receipt_photo(receipt_photo):
    assert get_main_fields(extract_file(receipt_photo)) == MAIN_FIELDS


@pytest.mark.parametrize("degradation_name", DEGRADATIONS)
def test_degraded_receipt_photo(receipt_photo, degradation_name):
    file = degrade_file(SourceFile("scan", "image/jpeg", receipt_photo), degradation_name)

    assert get_main_fields(extract_file(file.data, file.mime)) == MAIN_FIELDS


def test_pdf_without_a_text_layer_is_read_by_ocr():
    canvas = scans.PdfCanvas()
    canvas.draw_image(scans.build_receipt_scan("Keller AG", DAY, ITEMS), 50, 50, 230, 278)

    assert get_main_fields(extract_file(canvas.build_pdf(), PDF)) == MAIN_FIELDS


def test_text_layer_is_read_in_printed_order():
    canvas = scans.PdfCanvas()
    for x, texts in ((400, ["1001", "87.20"]), (60, ["Rechnung Nr.", "Total"])):
        for index, text in enumerate(texts):
            canvas.draw_text(text, x, 100 + 20 * index)

    result = extract_file(canvas.build_pdf(), PDF)

    assert (result["invoice_no"], result["amount"]) == ("1001", "87.20")


def test_qr_code_on_a_middle_page(invoice_pdf):
    other_pages = [build_pdf(["Allgemeine Bedingungen"])] * 4

    result = extract_file(join_pdfs([*other_pages, invoice_pdf, *other_pages]), PDF)

    assert get_main_fields(result) == MAIN_FIELDS


def test_qr_code_in_a_tilted_photo(invoice_pdf):
    photo = DEGRADATIONS["tilted"](scans.render_first_page(invoice_pdf))

    result = extract_file(encode_image(photo))

    assert (result["supplier"], result["confidence"]["supplier"]) == ("Alpina Getränke AG", 1)


@pytest.mark.parametrize("size", [(1200, 1600), (1, 1), (4000, 2)])
def test_blank_image_fails(size):
    assert get_failure_reason(encode_image(Image.new("RGB", size, "white"))) == "nothing_found"


def test_picture_without_text_fails():
    picture = Image.effect_mandelbrot((1200, 900), (-0.8, 0.05, -0.7, 0.15), 200)

    assert get_failure_reason(encode_image(picture)) == "nothing_found"


def test_pdf_of_500_pages_fails():
    assert get_failure_reason(join_pdfs([build_pdf([])] * 500), PDF) == "too_many_pages"


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_image_of_over_100_megapixels_fails():
    data = encode_image(Image.new("1", (11_000, 10_000)), "PNG")

    assert get_failure_reason(data, "image/png") == "too_large"


def test_truncated_image_fails(receipt_photo):
    assert get_failure_reason(receipt_photo[:2000]) == "damaged"
