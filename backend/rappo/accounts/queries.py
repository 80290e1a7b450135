from sqlalchemy import select

from rappo.accounts.models import User
from rappo.core.database import session


def find_user_by_email(email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))
