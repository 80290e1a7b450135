from io import BytesIO

import pytest
from PIL import Image

from rappo.core.storage import StorageUnavailableError
from rappo.documents import jobs, previews
from rappo.documents.decoding import IMAGE_FORMATS
from tests.support.api import get_body
from tests.support.documents import build_pdf, upload_document
from tests.support.images import build_sideways_photo, encode_image

# The empty password does not match /U, so a reader must ask for one.
ENCRYPTION = f"/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <{'1' * 64}> /U <{'2' * 64}> >>"
PROTECTED_PDF = build_pdf(["Secret"]).replace(b"/Root", f"{ENCRYPTION} /Root".encode())


@pytest.fixture
def preview_size():
    """Keep the real size, by overriding the fixture of conftest.py."""


def reload_document(client, document):
    return get_body(client.get(f"/documents/{document['id']}"))


def fetch_image(client, document, path="pages/1"):
    response = client.get(f"/documents/{document['id']}/{path}")
    return Image.open(BytesIO(response.data)).convert("L")


def raise_storage_error(_document):
    raise StorageUnavailableError


@pytest.mark.parametrize(("path", "expected_height"), [("pages/1", 2200), ("thumbnail", 240)])
def test_pdf_is_rendered(company, path, expected_height):
    image = fetch_image(company.admin, upload_document(company.admin), path)

    darkest_sample, _ = image.getextrema()
    assert image.height == expected_height
    assert darkest_sample < 200


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_sideways_photo_is_rendered_upright(company, image_format):
    document = upload_document(company.admin, data=build_sideways_photo(image_format))

    image = fetch_image(company.admin, document)

    assert image.size == (64, 128)
    assert image.getpixel((32, 16)) < 128 < image.getpixel((32, 112))


@pytest.mark.parametrize(
    ("mode", "color", "expected_sample"), [("RGBA", (0, 0, 0, 0), 255), ("I;16", 32768, 128)]
)
def test_png_keeps_its_brightness_on_white(company, mode, color, expected_sample):
    data = encode_image(Image.new(mode, (8, 8), color), "PNG")

    image = fetch_image(company.admin, upload_document(company.admin, data=data))

    assert image.getpixel((4, 4)) == expected_sample


@pytest.mark.parametrize(
    ("data", "expected_status"),
    [
        pytest.param(PROTECTED_PDF, "password_protected", id="protected"),
        pytest.param(b"%PDF-1.7\ntruncated", "damaged", id="truncated_pdf"),
        pytest.param(build_sideways_photo("JPEG")[:200], "damaged", id="truncated_jpeg"),
        pytest.param(encode_image(Image.new("1", (8000, 6500)), "PNG"), "too_large", id="52_mp"),
    ],
)
def test_unreadable_file_is_kept_with_the_reason(company, data, expected_status):
    document = upload_document(company.admin, data=data)

    assert reload_document(company.admin, document)["preview_status"] == expected_status
    assert company.admin.get(f"/documents/{document['id']}/file").data == data


def test_preview_ends_at_the_page_limit(company, monkeypatch):
    monkeypatch.setattr(previews, "PAGE_EDGE_PIXELS", 20)
    page = Image.new("RGB", (8, 8))
    data = encode_image(page, "PDF", save_all=True, append_images=[page] * 50)

    document = reload_document(company.admin, upload_document(company.admin, data=data))

    assert (document["page_count"], document["preview_page_count"]) == (51, 50)
    assert company.admin.get(f"/documents/{document['id']}/pages/50").status_code == 200
    assert company.admin.get(f"/documents/{document['id']}/pages/51").status_code == 404


def test_periodic_job_retries_a_failed_attempt(company, clock, monkeypatch):
    monkeypatch.setattr(jobs, "write_preview", raise_storage_error)
    document = upload_document(company.admin)
    monkeypatch.undo()
    clock.shift(jobs.PREVIEW_RETRY_DELAY)

    jobs.enqueue_due_previews()

    assert reload_document(company.admin, document)["preview_status"] == "ready"


def test_preview_fails_after_the_last_attempt(company, clock, monkeypatch):
    monkeypatch.setattr(jobs, "write_preview", raise_storage_error)
    document = upload_document(company.admin)

    for _ in range(jobs.MAX_PREVIEW_ATTEMPT_COUNT):
        clock.shift(jobs.PREVIEW_RETRY_DELAY)
        jobs.enqueue_due_previews()

    assert reload_document(company.admin, document)["preview_status"] == "failed"
