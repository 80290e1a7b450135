from io import BytesIO

from openpyxl import Workbook

from tests.support.api import get_body
from tests.support.documents import build_upload_options


def build_csv(*lines):
    return "\r\n".join(lines).encode()


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    stream = BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def build_import_options(data):
    return build_upload_options("import", data)


def post_import(client, kind, data):
    return client.request("POST", f"/imports/{kind}?language=en", **build_import_options(data))


def post_preview(client, kind, data):
    return post_import(client, f"{kind}/preview", data)


def list_cell_errors(client, kind, data):
    """Return the errors of the preview as pairs such as `("B3", "invalid_date")`."""
    return [
        (f"{error['column_letter']}{error['row_number']}", error["cause"]["code"])
        for error in get_body(post_preview(client, kind, data))["errors"]
    ]
