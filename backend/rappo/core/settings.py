"""Server configuration."""

from collections.abc import Mapping
from dataclasses import MISSING, dataclass, fields
from typing import Any

from flask import current_app

MIN_KEY_LENGTH = 32
URL_PREFIXES = {
    "smtp_url": ("smtp://", "smtps://", "smtp+insecure://"),
    "public_url": ("https://", "http://"),
}


@dataclass(frozen=True)
class Settings:
    """Each field is read from the environment variable of the same name in upper case."""

    database_url: str
    redis_url: str
    storage_url: str
    smtp_url: str
    mail_sender: str
    public_url: str
    secret_key: str
    audit_key: str
    redis_namespace: str = "rappo"
    cors_origins: str = ""
    proxy_count: int = 0


def load_settings(environment: Mapping[str, str]) -> Settings:
    values: dict[str, Any] = {}
    for field in fields(Settings):
        variable_name = field.name.upper()
        if value := environment.get(variable_name, "").strip():
            values[field.name] = _parse_count(variable_name, value) if field.type is int else value
        elif field.default is MISSING:
            raise ValueError(f"environment variable {variable_name} is not set")
    for key_name in ("secret_key", "audit_key"):
        if len(values[key_name]) < MIN_KEY_LENGTH:
            raise ValueError(f"{key_name.upper()} must have at least {MIN_KEY_LENGTH} characters")
    for field_name, prefixes in URL_PREFIXES.items():
        if not values[field_name].startswith(prefixes):
            raise ValueError(f"{field_name.upper()} must start with {' or '.join(prefixes)}")
    return Settings(**values)


def _parse_count(variable_name: str, value: str) -> int:
    if not value.isdecimal():
        raise ValueError(f"{variable_name} is {value!r}, expected an integer >= 0")
    return int(value)


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
