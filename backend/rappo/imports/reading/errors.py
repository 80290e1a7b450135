from rappo.core.errors import UnprocessableError


class UnreadableFileError(UnprocessableError):
    def __init__(self) -> None:
        super().__init__("import_file_unreadable", "file is neither CSV text nor an XLSX workbook")


class ExcessContentError(UnprocessableError):
    def __init__(self, message: str) -> None:
        super().__init__("import_content_too_large", message)


class MissingColumnsError(UnprocessableError):
    def __init__(self, titles: str) -> None:
        super().__init__("import_columns_missing", f"header lacks {titles}", columns=titles)
