from pathlib import Path

from tests.support.documents import upload_document


def get_file_path(app, document):
    return Path(app.extensions["settings"].storage_url, document["storage_key"])


def run_verification(app):
    return app.test_cli_runner().invoke(args=["documents", "verify"])


def test_verify_reports_changed_file(app, company):
    document = upload_document(company.admin)
    get_file_path(app, document).write_bytes(b"changed")

    result = run_verification(app)

    assert result.exit_code == 1
    assert f"{document['storage_key']}: CHANGED" in result.output


def test_verify_reports_missing_file(app, company):
    document = upload_document(company.admin)
    get_file_path(app, document).unlink()

    assert f"{document['storage_key']}: MISSING" in run_verification(app).output
