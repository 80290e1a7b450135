"""Responses that stream a stored file."""

from contextlib import ExitStack

from flask import Response, send_file
from werkzeug.wsgi import FileWrapper

from rappo.core.storage import open_file

DOWNLOAD_CHUNK_BYTES = 512 * 1024
BINARY_SCHEMA = {"type": "string", "format": "binary"}


def stream_file(
    storage_key: str, mime_type: str, download_name: str, size_bytes: int | None = None
) -> Response:
    exit_stack = ExitStack()
    file = exit_stack.enter_context(open_file(storage_key))
    response = send_file(file, mime_type, as_attachment=True, download_name=download_name)
    response.response = FileWrapper(file, DOWNLOAD_CHUNK_BYTES)
    if size_bytes is not None:
        response.content_length = size_bytes
    # Werkzeug skips the close callbacks of a response in passthrough mode.
    response.direct_passthrough = False
    response.call_on_close(exit_stack.close)
    return response
