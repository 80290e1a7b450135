"""Limits per account, and limits per client address that leave room for a crew behind a router."""

from flask import request
from werkzeug import Response

from rappo.accounts.sessions import get_current_user
from rappo.core.rate_limits import limiter


def get_email_key() -> str:
    payload = request.get_json(silent=True)
    email = payload.get("email") if isinstance(payload, dict) else None
    return ascii(str(email).strip().lower()[:254])


def get_user_key() -> str:
    return str(get_current_user().id)


def _is_failure(response: Response) -> bool:
    return response.status_code in (401, 422)


limit_logins_per_account = limiter.limit(
    "10 per 15 minutes", key_func=get_email_key, deduct_when=_is_failure
)
limit_logins_per_address = limiter.limit("200 per 15 minutes", deduct_when=_is_failure)
limit_signups_per_address = limiter.limit("500 per hour")
limit_mails_per_account = limiter.shared_limit("5 per 15 minutes", "mail", key_func=get_email_key)
limit_mails_per_address = limiter.shared_limit("300 per hour", "mail")
limit_password_changes = limiter.limit(
    "10 per 15 minutes", key_func=get_user_key, deduct_when=_is_failure
)
