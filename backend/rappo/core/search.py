"""Text search that ignores case and accents, through a trigram index.

The database function `fold_text` joins its arguments with spaces, in lower case without accents.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Index, Text, and_, cast, func, literal_column, true


def build_search_index(table_name: str, column_names: Sequence[str]) -> Index:
    texts = ", ".join(f"{name}::text" for name in column_names)
    return Index(
        f"ix_{table_name}_search",
        literal_column(f"fold_text(VARIADIC ARRAY[{texts}])").label("row_text"),
        postgresql_using="gin",
        postgresql_ops={"row_text": "gin_trgm_ops"},
    )


def build_search_filter(search_text: str, model: Any) -> ColumnElement[bool]:
    """Match the rows whose `model.search_column_names` contain every word of `search_text`."""
    words = search_text.split()
    if not words:
        return true()
    texts = [cast(getattr(model, name), Text) for name in model.search_column_names]
    return and_(*(func.fold_text(*texts).contains(_build_pattern(word)) for word in words))


def _build_pattern(word: str) -> ColumnElement[str]:
    # Escape the wildcards of LIKE after folding, which turns their full-width forms into them.
    return func.regexp_replace(func.fold_text(word), r"[\\%_]", r"\\\&", "g", type_=Text)
