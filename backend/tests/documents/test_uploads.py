import hashlib
import unicodedata
from dataclasses import replace
from uuid import uuid4

import pytest
from werkzeug.http import parse_options_header

from rappo.documents.uploads import MAX_FILE_BYTES
from tests.support.api import get_error, get_field_errors, get_items
from tests.support.documents import build_pdf, build_upload_options, post_document, upload_document
from tests.support.images import build_sideways_photo

PDF = build_pdf(["Example"])


def test_download_returns_the_original_bytes(company):
    document = upload_document(company.admin, data=PDF)

    response = company.admin.get(f"/documents/{document['id']}/file")

    assert (response.data, response.mimetype) == (PDF, "application/pdf")
    assert document["sha256"] == hashlib.sha256(PDF).hexdigest()


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        (unicodedata.normalize("NFD", "März Zürich.pdf"), "März Zürich.pdf"),
        ('Offer "final"; 100%.pdf', 'Offer "final"; 100%.pdf'),
        ("Two\r\nlines.pdf", "Two lines.pdf"),
        ("a" * 300 + ".pdf", "a" * 196 + ".pdf"),
    ],
)
def test_download_has_the_normalized_name(company, name, expected_name):
    options = build_upload_options()
    document = company.admin.request("POST", "/documents", query_string={"name": name}, **options)

    response = company.admin.get(f"/documents/{document.json['id']}/file")

    _, parameters = parse_options_header(response.headers["Content-Disposition"])
    assert parameters["filename"] == expected_name


def test_name_is_not_part_of_the_storage_key(company):
    assert "lease" not in upload_document(company.admin, "../lease.pdf")["storage_key"]


@pytest.mark.parametrize(
    ("image_format", "expected_mime"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("HEIF", "image/heic")],
)
def test_upload_detects_the_type_from_the_content(company, image_format, expected_mime):
    document = upload_document(company.admin, "photo.pdf", build_sideways_photo(image_format))

    assert document["mime"] == expected_mime


@pytest.mark.parametrize("data", [b"", b"plain text", b"<html></html>", b"GIF89a\x01\x00\x01\x00"])
def test_upload_rejects_other_content(company, data):
    assert get_error(post_document(company.admin, data=data)) == (415, "unsupported_file_type")


def test_upload_accepts_the_maximum_size(company):
    document = upload_document(company.admin, data=PDF.ljust(MAX_FILE_BYTES))

    assert document["size_bytes"] == MAX_FILE_BYTES


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
def test_upload_rejects_a_larger_file(company, excess_bytes):
    response = post_document(company.admin, data=PDF.ljust(MAX_FILE_BYTES + excess_bytes))

    assert get_error(response) == (413, "file_too_large")


def test_upload_requires_a_file(company):
    assert get_field_errors(company.admin.post("/documents")) == {"file": "required"}


def test_repeated_upload_creates_one_document(company):
    document_id = str(uuid4())

    upload_document(company.admin, id=document_id)
    upload_document(company.admin, id=document_id)

    assert [item["id"] for item in get_items(company.admin.get("/documents"))] == [document_id]


@pytest.mark.parametrize("visible_roles", ["trustee,employee", ["trustee", "employee"]])
def test_upload_accepts_both_list_formats(company, visible_roles):
    document = upload_document(company.admin, visible_roles=visible_roles)

    assert document["visible_roles"] == ["trustee", "employee"]


def test_upload_to_unwritable_storage_creates_no_row(app, company, monkeypatch, tmp_path):
    regular_file = tmp_path / "file"
    regular_file.touch()
    settings = replace(app.extensions["settings"], storage_url=str(regular_file))
    monkeypatch.setitem(app.extensions, "settings", settings)

    assert get_error(post_document(company.admin)) == (503, "service_unavailable")
    assert get_items(company.admin.get("/documents")) == []
