from io import BytesIO
from zipfile import ZipFile

from openpyxl import load_workbook

from rappo.core.storage import delete_file
from tests.support.api import get_body
from tests.support.database import execute_sql


def create_export(client, kind_path, **values):
    """Request `/exports/<kind_path>` and return the export after its job has run."""
    export = get_body(client.post(f"/exports/{kind_path}", **values))
    return get_body(client.get(f"/exports/{export['id']}"))


def download_export(client, kind_path, **values):
    """Create an export and return the bytes of its file."""
    response = client.get(f"/exports/{create_export(client, kind_path, **values)['id']}/file")
    assert response.status_code == 200, response.text
    return response.data


def read_archive(data):
    """Return the content of each file by its path."""
    with ZipFile(BytesIO(data)) as archive:
        return {path: archive.read(path) for path in archive.namelist()}


def read_workbook(data):
    """Return each sheet's rows, as dicts by column title. A formula reads as None."""
    sheets = {}
    for worksheet in load_workbook(BytesIO(data), data_only=True):
        titles, *rows = worksheet.values
        sheets[worksheet.title] = [dict(zip(titles, row, strict=True)) for row in rows]
    return sheets


def delete_stored_file(app, document_id):
    [row] = execute_sql(app, "SELECT storage_key FROM document WHERE id = :id", id=document_id)
    with app.app_context():
        delete_file(row.storage_key)
