from functools import partial

from tests.support.api import get_body, get_error, run_concurrently
from tests.support.creditors import (
    IBAN,
    OTHER_IBAN,
    create_approved_invoice,
    create_invoice,
    post_invoice,
    post_transition,
    put_invoice,
)
from tests.support.documents import build_pdf, upload_document


def test_duplicate_matches_supplier_and_number_without_case_and_spacing(company):
    original = create_invoice(company.admin, supplier="Müller AG", invoice_no="R 1001")

    response = post_invoice(company.admin, supplier="MÜLLERAG", invoice_no="r1001")

    assert get_error(response) == (409, "duplicate_invoice")
    assert response.json["details"]["invoice_id"] == original["id"]


def test_duplicate_matches_file_hash(company):
    data = build_pdf(["Invoice"])
    create_invoice(company.admin, upload_document(company.admin, "a.pdf", data))

    response = post_invoice(
        company.admin, upload_document(company.admin, "b.pdf", data), supplier="Other AG"
    )

    assert get_error(response) == (409, "duplicate_invoice")


def test_empty_numbers_are_not_duplicates(company):
    create_invoice(company.admin, invoice_no="")

    assert create_invoice(company.admin, invoice_no=" ")["duplicate_of_id"] is None


def test_same_number_of_other_supplier_is_not_a_duplicate(company):
    create_invoice(company.admin, invoice_no="1001")

    assert post_invoice(company.admin, invoice_no="1001", supplier="Other AG").status_code == 201


def test_voided_invoice_is_not_matched(company):
    original = create_invoice(company.admin, invoice_no="1001")
    post_transition(company.admin, original, "void", comment="Wrong amount")

    assert create_invoice(company.admin, invoice_no="1001")["duplicate_of_id"] is None


def test_allowed_duplicate_stays_flagged_after_edit(company):
    original = create_invoice(company.admin, invoice_no="1001")
    duplicate = create_invoice(company.admin, invoice_no="1001", allow_duplicate=True)

    result = get_body(put_invoice(company.admin, duplicate, invoice_no="1001", amount="5.00"))

    assert result["duplicate_of_id"] == original["id"]


def test_edit_rejects_number_of_other_invoice(company):
    create_invoice(company.admin, invoice_no="1001")
    invoice = create_invoice(company.admin, invoice_no="1002")

    assert get_error(put_invoice(company.admin, invoice, invoice_no="1001")) == (
        409,
        "duplicate_invoice",
    )


def test_concurrent_duplicates_create_one_invoice(company):
    documents = [upload_document(company.admin) for _ in range(4)]

    responses = run_concurrently(
        [partial(post_invoice, company.admin, document, invoice_no="1") for document in documents]
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_known_iban_gets_no_warning(company):
    create_invoice(company.admin, iban=IBAN)

    assert create_invoice(company.admin, iban=IBAN)["previous_iban"] is None


def test_new_iban_keeps_its_warning_while_unapproved(company):
    create_invoice(company.admin, iban=IBAN)

    invoices = [create_invoice(company.admin, iban=OTHER_IBAN) for _ in range(2)]

    assert [invoice["previous_iban"] for invoice in invoices] == [IBAN, IBAN]


def test_approval_makes_new_iban_known(company):
    create_invoice(company.admin, iban=IBAN)
    create_approved_invoice(company.admin, iban=OTHER_IBAN)

    assert create_invoice(company.admin, iban=OTHER_IBAN)["previous_iban"] is None


def test_matches_are_known_before_saving(company):
    category = get_body(company.admin.post("/categories", name="Goods"))
    original = create_invoice(
        company.admin, invoice_no="1001", iban=IBAN, category_id=category["id"]
    )

    response = company.admin.post(
        "/creditors/matches",
        document_id=upload_document(company.admin)["id"],
        supplier="frischmarkt ag",
        invoice_no="1001",
        iban=OTHER_IBAN,
    )

    assert get_body(response) == {
        "duplicate_of": original,
        "previous_iban": IBAN,
        "previous_category_id": category["id"],
    }
