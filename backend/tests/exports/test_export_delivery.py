from dataclasses import replace
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import pytest

from rappo.exports import jobs
from rappo.exports.builders import BUILDERS
from rappo.exports.models import ExportKind
from tests.support.accounts import post_account_deletion, sign_up
from tests.support.api import get_body, get_error, get_items, run_concurrently
from tests.support.audit import list_audit_actions
from tests.support.database import execute_sql
from tests.support.exports import create_export, read_archive


@pytest.fixture
def export(company):
    return create_export(company.trustee, "accounting", month="2027-02", period="quarter")


@pytest.fixture
def link_path(company, export, mailbox):
    return request_link_path(company.trustee, export, mailbox)


def request_link_path(client, export, mailbox):
    get_body(client.post(f"/exports/{export['id']}/mail"))
    return f"/links/export?token={mailbox.get_link_token(client.email)}"


def is_file_stored(app, export):
    return Path(app.extensions["settings"].storage_url, "exports", export["id"]).exists()


def replace_builder(monkeypatch, write_file):
    builder = replace(BUILDERS[ExportKind.ACCOUNTING], write_file=write_file)
    monkeypatch.setitem(BUILDERS, ExportKind.ACCOUNTING, builder)


def set_status(app, export, status):
    execute_sql(
        app, "UPDATE export SET status = :status WHERE id = :id", status=status, id=export["id"]
    )


def test_file_is_named_after_the_entity_and_period(company, export):
    response = company.trustee.get(f"/exports/{export['id']}/file")

    assert "Muster AG Buchhaltung 2027-Q1.zip" in response.headers["Content-Disposition"]
    assert (response.mimetype, len(response.data)) == ("application/zip", export["size_bytes"])


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("GET", "/file"), ("POST", "/mail")])
def test_export_is_hidden_from_other_members(company, export, method, suffix):
    response = company.admin.request(method, f"/exports/{export['id']}{suffix}")

    assert get_error(response) == (404, "not_found")


def test_list_holds_only_the_exports_of_the_caller(company, export):
    assert get_items(company.trustee.get("/exports")) == [export]
    assert get_items(company.admin.get("/exports")) == []


@pytest.mark.parametrize(("role", "status"), [("employee", "active"), ("trustee", "removed")])
def test_export_is_withheld_after_the_permission_ends(
    company, export, link_path, anonymous_client, role, status
):
    statement = "UPDATE membership SET role = :role, status = :status WHERE id = :id"
    execute_sql(company.app, statement, role=role, status=status, id=company.trustee.membership_id)

    assert company.trustee.get(f"/exports/{export['id']}/file").status_code == 404
    assert anonymous_client.post(link_path).status_code == 410


def test_opening_the_link_does_not_use_it_up(anonymous_client, link_path):
    page = anonymous_client.get(link_path)

    assert '<form method="post">' in page.text
    assert "Journal.xlsx" in read_archive(anonymous_client.post(link_path).data)


def test_link_downloads_once(anonymous_client, link_path):
    assert [anonymous_client.post(link_path).status_code for _ in range(2)] == [200, 410]


def test_link_expires_after_a_day(anonymous_client, link_path, clock):
    clock.shift(timedelta(hours=24))

    assert anonymous_client.post(link_path).status_code == 410


def test_request_mail_and_download_are_audited(company, export, anonymous_client, link_path):
    anonymous_client.post(link_path)

    assert list_audit_actions(company.admin, export) == ["created", "mailed", "downloaded"]


def test_retried_request_creates_one_export(company, export):
    create_export(company.trustee, "accounting", month="2027-02", id=export["id"])

    assert get_items(company.trustee.get("/exports")) == [export]


def test_progress_is_visible_while_the_builder_runs(company, monkeypatch):
    export_id, progress_values = str(uuid4()), []

    def write_file(context, _file):
        for _ in context.track_progress(range(2), end_pct=80):
            # A request from this thread would share the job's session and snapshot.
            [response] = run_concurrently([lambda: company.admin.get(f"/exports/{export_id}")])
            progress_values.append(response.json["progress_pct"])

    monkeypatch.setattr(jobs, "PROGRESS_INTERVAL_SECONDS", 0)
    replace_builder(monkeypatch, write_file)

    create_export(company.admin, "accounting", month="2027-02", id=export_id)

    assert progress_values == [0, 40]


def test_failed_export_offers_no_partial_file(company, monkeypatch):
    def write_file(_context, file):
        file.write(b"partial")
        raise OSError("disk is full")

    replace_builder(monkeypatch, write_file)

    export = create_export(company.admin, "accounting", month="2027-02")

    assert export["status"] == "failed"
    assert get_error(company.admin.get(f"/exports/{export['id']}/file")) == (
        409,
        "export_not_ready",
    )


@pytest.mark.parametrize(
    ("status", "expected_status"), [("pending", "done"), ("running", "failed")]
)
def test_abandoned_export_is_recovered(company, export, clock, status, expected_status):
    set_status(company.app, export, status)

    clock.shift(timedelta(minutes=11))
    jobs.recover_exports()

    assert get_body(company.trustee.get(f"/exports/{export['id']}"))["status"] == expected_status


def test_file_is_deleted_after_a_week(app, company, export, clock):
    assert is_file_stored(app, export)

    clock.shift(timedelta(days=7))
    jobs.delete_expired_export_files()

    assert not is_file_stored(app, export)
    assert get_items(company.trustee.get("/exports")) == []


def test_link_to_personal_data_ends_with_the_account(app, mailbox, anonymous_client):
    client = sign_up(app)
    link_path = request_link_path(client, create_export(client, "personal-data"), mailbox)

    get_body(post_account_deletion(client))

    assert anonymous_client.post(link_path).status_code == 410


def test_personal_data_export_of_deleted_account_is_deleted(app):
    client = sign_up(app)
    export = create_export(client, "personal-data")
    get_body(post_account_deletion(client))

    jobs.delete_expired_export_files()

    assert not is_file_stored(app, export)
    assert execute_sql(app, "SELECT id FROM export WHERE id = :id", id=export["id"]) == []
