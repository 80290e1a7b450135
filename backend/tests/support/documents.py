from io import BytesIO
from uuid import uuid4

from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from tests.support.api import get_body


def build_pdf(lines):
    """Return a one-page A4 PDF whose text layer holds `lines`."""
    text = " ".join(f"<{line.encode('cp1252').hex()}> '" for line in lines)
    content = f"BT /F1 12 Tf 18 TL 60 790 Td {text} ET"
    font = "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>"
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources 5 0 R >>",
        f"<< /Length {len(content)} >>\nstream\n{content}\nendstream",
        f"<< /Font << /F1 {font} >> >>",
    ]
    body = "%PDF-1.4\n"
    cross_references = "xref\n0 6\n0000000000 65535 f \n"
    for object_number, source in enumerate(objects, start=1):
        cross_references += f"{len(body):010} 00000 n \n"
        body += f"{object_number} 0 obj\n{source}\nendobj\n"
    trailer = f"trailer\n<< /Size 6 /Root 1 0 R >>\nstartxref\n{len(body)}\n%%EOF\n"
    return (body + cross_references + trailer).encode()


def build_upload_options(name="file.pdf", data=None):
    """Return the test client arguments that upload `data`, by default a PDF with unique content."""
    file = FileStorage(BytesIO(build_pdf([uuid4().hex]) if data is None else data), name)
    boundary, body = encode_multipart({"file": file})
    return {"data": body, "content_type": f"multipart/form-data; boundary={boundary}"}


def post_document(client, name="file.pdf", data=None, **query):
    options = build_upload_options(name, data)
    return client.request("POST", "/documents", query_string=query, **options)


def upload_document(client, name="file.pdf", data=None, **query):
    return get_body(post_document(client, name, data, **query))
