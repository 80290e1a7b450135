from datetime import timedelta

from sqlalchemy import delete

from rappo.accounts.models import LinkToken, UserSession
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.jobs import define_job


@define_job(interval=timedelta(hours=1))
def delete_expired_tokens() -> None:
    session.execute(delete(UserSession).where(UserSession.expires_at <= get_now()))
    session.execute(delete(LinkToken).where(LinkToken.expires_at <= get_now()))
