"""URLs that open the app from a mail."""

from urllib.parse import urlencode

from rappo.core.settings import get_settings


def build_link_url(purpose: str, **parameters: object) -> str:
    return f"{get_settings().public_url.rstrip('/')}/links/{purpose}?{urlencode(parameters)}"
