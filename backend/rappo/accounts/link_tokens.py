"""Single-use, expiring tokens for mail links."""

from datetime import timedelta
from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import delete

from rappo.accounts.models import LinkPurpose, LinkToken
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.errors import UnauthorizedError
from rappo.core.links import build_link_url
from rappo.core.records import insert_record
from rappo.core.settings import get_settings

LINK_LIFETIMES = {
    LinkPurpose.MAGIC: timedelta(minutes=15),
    LinkPurpose.RESET: timedelta(minutes=15),
    LinkPurpose.INVITE: timedelta(days=14),
    LinkPurpose.EXPORT: timedelta(hours=24),
}


def create_link(purpose: LinkPurpose, subject_id: UUID) -> str:
    """Store a new token and return the URL that holds it."""
    expires_at = get_now() + LINK_LIFETIMES[purpose]
    link = insert_record(LinkToken(purpose=purpose, subject_id=subject_id, expires_at=expires_at))
    return build_link_url(purpose, token=_create_serializer(purpose).dumps(link.id.hex))


def get_link_token(purpose: LinkPurpose, token: str) -> LinkToken:
    error = UnauthorizedError("link_invalid", f"{purpose} token is invalid, used or expired")
    try:
        link_id = UUID(_create_serializer(purpose).loads(token))
    except BadData:
        raise error from None
    # The row lock lets only one of several concurrent requests redeem the token.
    link = session.get(LinkToken, link_id, with_for_update=True)
    if link is None or link.expires_at <= get_now():
        raise error
    return link


def redeem_link_token(purpose: LinkPurpose, token: str) -> UUID:
    """Invalidate `token` and return its `subject_id`."""
    link = get_link_token(purpose, token)
    session.delete(link)
    return link.subject_id


def revoke_link_tokens(purpose: LinkPurpose, subject_id: UUID) -> None:
    session.execute(
        delete(LinkToken).where(LinkToken.purpose == purpose, LinkToken.subject_id == subject_id)
    )


def _create_serializer(purpose: LinkPurpose) -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key, salt=f"link:{purpose}")
