"""Text search that ignores case and accents."""

from typing import Any

from sqlalchemy import ColumnElement, and_, func, true


def build_search_filter(search_text: str, *columns: Any) -> ColumnElement[bool]:
    """Match the rows whose `columns` contain every word of `search_text`."""
    row_text = _fold_text(func.concat_ws(" ", *columns))
    return and_(
        true(), *(func.strpos(row_text, _fold_text(word)) > 0 for word in search_text.split())
    )


def _fold_text(text: Any) -> ColumnElement[str]:
    return func.lower(func.unaccent(text))
