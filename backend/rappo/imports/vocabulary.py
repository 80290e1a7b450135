"""The names by which a file refers to columns, choices and the entity's records."""

import re
from collections.abc import Callable, Mapping, Sequence
from typing import Any, Generic, TypeVar

from rappo.core.fields import build_validation_error
from rappo.core.translations import Language, translate_section
from rappo.imports.reading.cells import Cell, format_cell, normalize_name
from rappo.imports.reading.columns import Column

MAX_LISTED_OPTIONS = 12
LIST_SEPARATOR = re.compile(r"[,;/+|\n]")

ValueT = TypeVar("ValueT")


class Choices(Generic[ValueT]):
    """Resolves names to values. An error lists the names of `values_by_name`, not the `aliases`."""

    def __init__(
        self, values_by_name: Mapping[str, ValueT], aliases: Mapping[str, ValueT] | None = None
    ) -> None:
        self.values_by_name = values_by_name
        self.names = list(values_by_name)
        self.values_by_key = {
            normalize_name(name): value
            for name, value in {**(aliases or {}), **values_by_name}.items()
        }

    def parse_choice(self, cell: Cell) -> ValueT:
        # Two names that differ only in an accent or a hyphen have the same normalized key.
        value = self.values_by_name.get(format_cell(cell)) or self.values_by_key.get(
            normalize_name(cell)
        )
        if value is None:
            options = ", ".join(self.names[:MAX_LISTED_OPTIONS])
            if not options:
                raise build_validation_error("no_choices", "entity has no such records")
            message = f"expected one of {options}"
            raise build_validation_error("unknown_choice", message, options=options)
        return value

    def parse_choices(self, cell: Cell) -> list[ValueT]:
        if normalize_name(cell) in self.values_by_key:
            return [self.parse_choice(cell)]
        names = [name.strip() for name in LIST_SEPARATOR.split(format_cell(cell))]
        return [self.parse_choice(name) for name in names if name]


def get_label(section: str, key: str, language: Language) -> str:
    return translate_section("rappo.imports", section, language)[key].split("|")[0]


def list_synonyms(section: str, key: str, package_name: str = "rappo.imports") -> list[str]:
    """Return the labels and synonyms of `key` in all languages."""
    return [
        name
        for language in Language
        for name in translate_section(package_name, section, language)[key].split("|")
    ]


def build_enum_choices(
    section: str, enum: Callable[[str], ValueT], language: Language
) -> Choices[ValueT]:
    keys = translate_section("rappo.imports", section, language)
    return Choices(
        {get_label(section, key, language): enum(key) for key in keys},
        {name: enum(key) for key in keys for name in list_synonyms(section, key)},
    )


def build_column(
    language: Language,
    key: str,
    parse_cell: Callable[[Cell], Any],
    *,
    is_required: bool = False,
    options: Sequence[str] = (),
) -> Column:
    title = get_label("columns", key, language)
    return Column(
        key, title, parse_cell, [key, *list_synonyms("columns", key)], is_required, options
    )
