import tomllib
from pathlib import Path
from string import Formatter

import pytest

import rappo
from rappo.core.translations import Language

TRANSLATION_PATHS = sorted(Path(rappo.__file__).parent.rglob("translations.toml"))


def get_placeholders(sections, language):
    """Return the placeholder names of each text, by section and key."""
    return {
        (section, key): {name for _, name, _, _ in Formatter().parse(text) if name}
        for section, texts_by_language in sections.items()
        for key, text in texts_by_language[language].items()
    }


@pytest.mark.parametrize("path", TRANSLATION_PATHS, ids=lambda path: path.parent.name)
def test_all_languages_have_the_same_keys_and_placeholders(path):
    sections = tomllib.loads(path.read_text("utf-8"))

    placeholders = {language: get_placeholders(sections, language) for language in Language}

    assert placeholders == dict.fromkeys(Language, placeholders[Language.EN])
