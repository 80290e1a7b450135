from uuid import UUID

from rappo.core.errors import ApiError, ConflictError


class FileTooLargeError(ApiError):
    status_code = 413

    def __init__(self, max_bytes: int) -> None:
        super().__init__("file_too_large", f"file exceeds {max_bytes} bytes", max_bytes=max_bytes)


class UnsupportedFileTypeError(ApiError):
    status_code = 415

    def __init__(self, mime: str) -> None:
        message = f"file content is {mime}, expected PDF, JPEG, PNG or HEIC"
        super().__init__("unsupported_file_type", message, mime=mime)


class DocumentInUseError(ConflictError):
    def __init__(self, document_id: UUID) -> None:
        super().__init__("document_in_use", f"another record refers to document {document_id}")
