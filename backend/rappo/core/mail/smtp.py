"""The SMTP connection."""

import smtplib
import ssl
from functools import cache
from urllib.parse import unquote, urlsplit

from flask import Flask, current_app
from flask_mail import Connection, Mail

from rappo.core.settings import get_settings

SMTP_TIMEOUT_SECONDS = 20


def init_mail(app: Flask) -> None:
    Mail(app)


def open_smtp_connection() -> Connection:
    return SmtpConnection(current_app.extensions["mail"])


class SmtpConnection(Connection):
    """Connects to `SMTP_URL` with the timeout and certificate check that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        url = urlsplit(get_settings().smtp_url)
        address = (url.hostname or "", url.port or 0)
        host: smtplib.SMTP
        if url.scheme == "smtps":
            host = smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=_get_tls_context()
            )
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
            if url.scheme != "smtp+insecure":
                host.starttls(context=_get_tls_context())
        if url.username:
            host.login(unquote(url.username), unquote(url.password or ""))
        return host


@cache
def _get_tls_context() -> ssl.SSLContext:
    """Loading the system's certificates takes longer than sending a mail."""
    return ssl.create_default_context()
