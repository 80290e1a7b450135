"""Bearer-token sessions with a sliding expiry."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from flask import Request
from flask_login import LoginManager, current_user
from sqlalchemy import delete, select

from rappo.accounts.models import User, UserSession
from rappo.core.database import session
from rappo.core.dates import ONE_DAY, get_now
from rappo.core.errors import UnauthorizedError

SESSION_LIFETIME = timedelta(days=60)

login_manager = LoginManager()
login_manager.session_protection = None


@dataclass(frozen=True)
class Credentials:
    token: str
    user: User


def create_session(user: User) -> Credentials:
    token = secrets.token_urlsafe(32)
    expires_at = get_now() + SESSION_LIFETIME
    session.add(UserSession(user=user, token_hash=_hash_token(token), expires_at=expires_at))
    return Credentials(token, user)


def find_session(token: str) -> UserSession | None:
    return session.scalar(
        select(UserSession).where(
            UserSession.token_hash == _hash_token(token), UserSession.expires_at > get_now()
        )
    )


def delete_sessions(user: User, *, except_id: UUID | None = None) -> None:
    session.execute(
        delete(UserSession).where(UserSession.user_id == user.id, UserSession.id != except_id)
    )


def find_current_user() -> User | None:
    return current_user.user if isinstance(current_user, UserSession) else None


def get_current_session() -> UserSession:
    if not isinstance(current_user, UserSession):
        raise UnauthorizedError("unauthorized", "bearer token is missing, invalid or expired")
    return current_user


def get_current_user() -> User:
    return get_current_session().user


def delete_current_session() -> None:
    session.execute(delete(UserSession).where(UserSession.id == get_current_session().id))


def _load_session(request: Request) -> UserSession | None:
    token = request.authorization.token if request.authorization else None
    user_session = find_session(token) if token else None
    extended_expiry = get_now() + SESSION_LIFETIME
    if user_session and extended_expiry - user_session.expires_at > ONE_DAY:
        user_session.expires_at = extended_expiry
    return user_session


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


login_manager.request_loader(_load_session)
