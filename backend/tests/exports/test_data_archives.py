import json
from pathlib import PurePosixPath

import pytest

from rappo.core.database import Base
from rappo.exports.entity_data import EXCLUDED_TABLES
from tests.support.absences import create_certified_report
from tests.support.accounts import sign_up
from tests.support.api import get_body
from tests.support.cash import create_cash_entry
from tests.support.database import execute_sql
from tests.support.documents import build_pdf, upload_document
from tests.support.employees import post_removal
from tests.support.exports import delete_stored_file, download_export, read_archive
from tests.support.tasks import create_task
from tests.support.timekeeping import create_entry

SECRETS_STATEMENT = """
    SELECT password_hash FROM user_account WHERE id = :id
    UNION SELECT token_hash FROM user_session WHERE user_id = :id
    UNION SELECT id::text FROM link_token WHERE subject_id = :id
"""


def download_archive(client, kind_path):
    return read_archive(download_export(client, kind_path))


def list_values(archive, table_name, column_name="id"):
    return [row[column_name] for row in json.loads(archive[f"records/{table_name}.json"])]


def list_table_names(archive):
    return {PurePosixPath(path).stem for path in archive if path.startswith("records/")}


def list_file_paths(archive):
    return [path for path in archive if path.startswith("files/")]


def create_records(client):
    create_entry(client, "2027-03-01", pause_min=15)
    create_task(client)
    upload_document(client)
    return create_certified_report(client)


def test_every_table_is_exported_or_excluded(company):
    archive = download_archive(company.admin, "entity-data")

    assert list_table_names(archive) == Base.metadata.tables.keys() - EXCLUDED_TABLES.keys()


def test_entity_export_holds_records_and_their_child_rows(company):
    entry = create_entry(company.employee, "2027-03-01", pause_min=15)

    archive = download_archive(company.admin, "entity-data")

    assert list_values(archive, "time_entry", "start") == ["2027-03-01T07:00:00+00:00"]
    assert list_values(archive, "pause", "time_entry_id") == [entry["id"]]


def test_amounts_are_strings(company):
    create_cash_entry(company.admin, "12.50")

    archive = download_archive(company.admin, "entity-data")

    assert list_values(archive, "cash_entry", "amount") == ["12.50"]


def test_rows_of_several_batches_form_one_array(company, monkeypatch):
    monkeypatch.setattr("rappo.exports.data_archive.ROW_BATCH_SIZE", 2)
    location_ids = {company.create_location(name) for name in ("Bern", "Genève", "Zürich")}

    archive = download_archive(company.admin, "entity-data")

    assert set(list_values(archive, "location")) == location_ids


def test_entity_export_keeps_original_bytes_of_files_with_same_name(company):
    contents = [build_pdf(["First"]), build_pdf(["Second"])]
    documents = [
        upload_document(company.admin, "Lease.pdf", data, folder="Rent") for data in contents
    ]

    archive = download_archive(company.admin, "entity-data")

    paths = [f"files/general/Rent/Lease {document['id']}.pdf" for document in documents]
    assert [archive[path] for path in paths] == contents


def test_file_name_without_extension_is_kept_whole(company):
    document = upload_document(company.admin, "Lease 12.03.2027")

    archive = download_archive(company.admin, "entity-data")

    assert list_file_paths(archive) == [f"files/general/Lease 12.03.2027 {document['id']}.pdf"]


def test_entity_export_lists_file_that_storage_lacks(app, company):
    document_id = upload_document(company.admin)["id"]
    delete_stored_file(app, document_id)

    archive = download_archive(company.admin, "entity-data")

    assert archive["missing-files.txt"].decode() == f"files/general/file {document_id}.pdf"


def test_entity_export_holds_nothing_of_other_entity(company, create_company):
    other_company = create_company()
    create_records(other_company.employee)

    archive = download_archive(company.admin, "entity-data")

    assert other_company.entity_id.encode() not in b"".join(archive.values())
    assert list_values(archive, "user_account") == [company.admin.user_id]
    assert (list_values(archive, "pause"), list_file_paths(archive)) == ([], [])


@pytest.mark.parametrize("kind_path", ["entity-data", "personal-data"])
def test_export_holds_no_secret(app, company, kind_path):
    company.admin.post("/auth/magic-links", email=company.admin.email)
    secrets = [row[0] for row in execute_sql(app, SECRETS_STATEMENT, id=company.admin.user_id)]

    content = b"".join(download_archive(company.admin, kind_path).values())

    assert [secret.encode() in content for secret in secrets] == [False] * 3


def test_personal_export_covers_every_table_of_an_employee(app):
    table_names = {name for name, table in Base.metadata.tables.items() if "employee_id" in table.c}

    archive = download_archive(sign_up(app), "personal-data")

    assert table_names - list_table_names(archive) <= EXCLUDED_TABLES.keys()


def test_user_without_membership_exports_account(app):
    client = sign_up(app)

    archive = download_archive(client, "personal-data")

    assert list_values(archive, "user_account", "email") == [client.email]


def test_personal_export_holds_own_records_and_files(company):
    create_records(company.employee)

    archive = download_archive(company.employee, "personal-data")

    assert list_values(archive, "report", "note") == ["pneumonia"]
    assert [len(list_values(archive, name)) for name in ("time_entry", "pause", "task")] == [1] * 3
    assert len(list_file_paths(archive)) == 2


def test_personal_export_of_admin_holds_no_record_of_employee(company):
    create_records(company.employee)

    archive = download_archive(company.admin, "personal-data")

    assert company.employee.employee_id.encode() not in b"".join(archive.values())
    assert (list_values(archive, "pause"), list_file_paths(archive)) == ([], [])


def test_leaver_exports_employment_records_but_no_business_records(company):
    report = create_records(company.employee)
    get_body(post_removal(company.admin, company.employee))

    archive = download_archive(company.employee, "personal-data")

    assert (list_values(archive, "report"), list_values(archive, "task")) == ([report["id"]], [])
    assert list_file_paths(archive) == [
        f"files/certificate/pneumonia {report['attachment_id']}.pdf"
    ]
