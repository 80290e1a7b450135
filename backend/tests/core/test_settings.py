import pytest

from rappo.core.settings import load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///rappo",
    "REDIS_URL": "redis://127.0.0.1",
    "STORAGE_URL": "/var/lib/rappo",
    "SMTP_URL": "smtps://mail.example.com",
    "MAIL_SENDER": "rappo@example.com",
    "PUBLIC_URL": "https://rappo.example.com",
    "SECRET_KEY": "s" * 32,
    "AUDIT_KEY": "a" * 32,
}


def test_load_settings_parses_integer():
    assert load_settings(ENVIRONMENT | {"PROXY_COUNT": "2"}).proxy_count == 2


def test_load_settings_rejects_missing_secret_key():
    with pytest.raises(ValueError, match="SECRET_KEY is not set"):
        load_settings(ENVIRONMENT | {"SECRET_KEY": ""})


def test_load_settings_rejects_short_audit_key():
    with pytest.raises(ValueError, match="AUDIT_KEY must have at least 32"):
        load_settings(ENVIRONMENT | {"AUDIT_KEY": "short"})


def test_load_settings_rejects_negative_proxy_count():
    with pytest.raises(ValueError, match="PROXY_COUNT is '-1'"):
        load_settings(ENVIRONMENT | {"PROXY_COUNT": "-1"})


def test_load_settings_rejects_smtp_url_without_scheme():
    with pytest.raises(ValueError, match="SMTP_URL must start with smtp://"):
        load_settings(ENVIRONMENT | {"SMTP_URL": "mail.example.com:587"})
