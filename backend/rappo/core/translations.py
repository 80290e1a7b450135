"""User-facing text that the server writes, such as mails. Each package has a translations.toml."""

import tomllib
from enum import StrEnum, auto
from functools import cache
from importlib.resources import files
from typing import Any


class Language(StrEnum):
    DE = auto()
    FR = auto()
    IT = auto()
    EN = auto()


def translate_section(
    package_name: str, section: str, language: Language, /, **values: object
) -> dict[str, str]:
    """Return the texts of table `[<section>.<language>]`, with `values` in their placeholders."""
    templates = _load_translations(package_name)[section][language]
    return {key: template.format(**values) for key, template in templates.items()}


@cache
def _load_translations(package_name: str) -> dict[str, Any]:
    return tomllib.loads((files(package_name) / "translations.toml").read_text("utf-8"))
