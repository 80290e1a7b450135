from datetime import date, timedelta
from unittest.mock import Mock

import pytest
from celery.exceptions import SoftTimeLimitExceeded

from rappo.extraction import jobs, services
from tests.support.api import get_body, get_error, run_concurrently
from tests.support.creditors import QR_IBAN
from tests.support.documents import build_pdf, upload_document
from tests.support.scans import build_invoice_pdf, build_qr_reference


@pytest.fixture
def queued_jobs(monkeypatch):
    """Records the messages for `run_extraction` as if no worker were running."""
    apply_async = Mock()
    monkeypatch.setattr(jobs.run_extraction, "apply_async", apply_async)
    return apply_async.call_args_list


@pytest.fixture
def extractor(app, monkeypatch):
    spy = Mock(wraps=app.extensions["extractor"])
    monkeypatch.setitem(app.extensions, "extractor", spy)
    return spy


def upload_receipt(client, **query):
    return upload_document(client, data=build_pdf(["Total CHF 12.50"]), **query)["id"]


def extract_document(client, document_id, **payload):
    return get_body(client.post("/extract", document_id=document_id, **payload))


def start_extraction(client, **query):
    return get_body(client.post("/extractions", document_id=upload_receipt(client, **query)))


def get_outcome(extraction):
    return extraction["ai_status"], extraction["failure_reason"]


def fetch_outcome(client, extraction):
    return get_outcome(get_body(client.get(f"/extractions/{extraction['id']}")))


def test_extract_returns_the_fields_of_an_invoice(company):
    data = build_invoice_pdf("Alpina Getränke AG", "2027/1001", date(2027, 1, 9), "87.20")
    document = upload_document(company.admin, data=data)

    extraction = extract_document(company.admin, document["id"], kind="invoice")

    expected = {
        "ai_status": "done",
        "date": "2027-01-09",
        "due_date": "2027-02-08",
        "amount": "87.20",
        "currency": "CHF",
        "vat_rate": "8.1",
        "vat_amount": "6.53",
        "vat_lines": [{"rate": "8.1", "amount": "87.20"}],
        "description": "Alpina Getränke AG",
        "supplier": "Alpina Getränke AG",
        "supplier_address": {
            "street": "Industriestrasse",
            "building_number": "8",
            "postal_code": "6005",
            "town": "Luzern",
            "country": "CH",
        },
        "invoice_no": "2027/1001",
        "iban": QR_IBAN,
        "qr_reference": build_qr_reference("2027/1001"),
    }
    assert {name: extraction[name] for name in expected} == expected


def test_missing_field_is_null_with_zero_confidence(company):
    extraction = extract_document(company.admin, upload_receipt(company.admin))

    assert (extraction["date"], extraction["confidence"]["date"]) == (None, 0)


def test_concurrent_requests_run_the_extractor_once(company, extractor):
    document_id = upload_receipt(company.admin)

    results = run_concurrently([lambda: extract_document(company.admin, document_id)] * 3)

    assert [result["amount"] for result in results] == ["12.50"] * 3
    assert extractor.call_count == 1


def test_blank_document_fails_with_its_reason(company):
    document = upload_document(company.admin, data=build_pdf([]))

    extraction = extract_document(company.admin, document["id"])

    assert get_outcome(extraction) == ("failed", "nothing_found")


@pytest.mark.parametrize(
    ("error", "reason"), [(ValueError(), "error"), (SoftTimeLimitExceeded(), "timeout")]
)
def test_exception_in_the_extractor_fails_the_extraction(company, extractor, error, reason):
    extractor.side_effect = error

    extraction = extract_document(company.admin, upload_receipt(company.admin))

    assert get_outcome(extraction) == ("failed", reason)


def test_failed_extraction_can_be_repeated(company, extractor):
    document_id = upload_receipt(company.admin)
    extractor.side_effect = ValueError()
    extract_document(company.admin, document_id)
    extractor.side_effect = None

    assert get_outcome(extract_document(company.admin, document_id)) == ("done", None)


def test_extract_fails_without_a_worker(company, queued_jobs, monkeypatch):
    monkeypatch.setattr(services, "WAIT_TIMEOUT_SECONDS", 0.1)

    extraction = extract_document(company.admin, upload_receipt(company.admin))

    assert get_outcome(extraction) == ("failed", "timeout")


def test_waiting_request_has_priority_over_a_batch(company, queued_jobs, monkeypatch):
    monkeypatch.setattr(services, "WAIT_TIMEOUT_SECONDS", 0)

    start_extraction(company.admin)
    extract_document(company.admin, upload_receipt(company.admin))

    batch_job, waiting_job = queued_jobs
    assert waiting_job.kwargs["priority"] < batch_job.kwargs["priority"]


def test_start_extraction_returns_before_the_result(company):
    extraction = start_extraction(company.admin)

    assert get_outcome(extraction) == ("pending", None)
    assert fetch_outcome(company.admin, extraction) == ("done", None)


def test_recovery_runs_an_extraction_whose_message_was_lost(
    company, queued_jobs, monkeypatch, clock
):
    extraction = start_extraction(company.admin)
    monkeypatch.undo()
    clock.shift(timedelta(minutes=3))

    jobs.recover_extractions()

    assert fetch_outcome(company.admin, extraction) == ("done", None)


def test_recovery_fails_an_extraction_that_killed_its_worker(
    company, queued_jobs, extractor, clock
):
    extraction = start_extraction(company.admin)
    extractor.side_effect = SystemExit()
    with pytest.raises(SystemExit):
        jobs.run_extraction(extraction["id"])
    clock.shift(timedelta(minutes=3))

    jobs.recover_extractions()

    assert fetch_outcome(company.admin, extraction) == ("failed", "error")


def test_result_is_published_to_the_readers_of_the_document(company, queued_jobs, live_events):
    expected_ids = {company.admin.user_id, company.trustee.user_id}
    company.create_member("manager")
    extraction = start_extraction(company.admin, purpose="invoice")

    recipient_ids = live_events.get_recipient_ids(
        "extractions", lambda: jobs.run_extraction(extraction["id"])
    )

    assert recipient_ids == expected_ids


def test_trustee_sees_the_extraction_of_an_uploaded_invoice(company):
    extraction = start_extraction(company.admin, purpose="invoice")

    assert fetch_outcome(company.trustee, extraction) == ("done", None)


def test_manager_cannot_extract_an_invoice(company):
    document_id = upload_receipt(company.manager)

    response = company.manager.post("/extract", document_id=document_id, kind="invoice")

    assert get_error(response) == (404, "not_found")


def test_extract_rejects_a_document_that_the_caller_cannot_see(company):
    response = company.manager.post("/extract", document_id=upload_receipt(company.admin))

    assert get_error(response) == (404, "not_found")


def test_deleting_a_document_deletes_its_extraction(company):
    extraction = start_extraction(company.admin)

    get_body(company.admin.delete(f"/documents/{extraction['document_id']}"))

    assert get_error(company.admin.get(f"/extractions/{extraction['id']}")) == (404, "not_found")
