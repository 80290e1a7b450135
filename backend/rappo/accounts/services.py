from rappo.accounts.link_tokens import create_link, redeem_link_token, revoke_link_tokens
from rappo.accounts.models import LinkPurpose, User, UserSession
from rappo.accounts.passwords import hash_password, verify_password
from rappo.accounts.queries import find_user_by_email
from rappo.accounts.sessions import Credentials, create_session, delete_sessions
from rappo.core.database import session
from rappo.core.errors import FieldError, UnauthorizedError
from rappo.core.mail.services import enqueue_mail
from rappo.core.records import insert_record
from rappo.core.translations import Language, translate_section


def create_user(
    *, email: str, password: str, first_name: str, last_name: str, language: Language
) -> User:
    return insert_record(
        User(
            email=email,
            password_hash=hash_password(password),
            first_name=first_name,
            last_name=last_name,
            language=language,
        )
    )


def log_in(*, email: str, password: str) -> Credentials:
    user = find_user_by_email(email)
    is_password_correct = verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise UnauthorizedError("invalid_credentials", "email or password is incorrect")
    return create_session(user)


def send_account_link(purpose: LinkPurpose, email: str) -> None:
    """Mail a magic or reset link if an account with `email` exists."""
    if user := find_user_by_email(email):
        texts = translate_section("rappo.accounts", f"{purpose}_mail", user.language)
        enqueue_mail(user.email, user.language, texts, create_link(purpose, user.id))


def log_in_with_magic_link(caller: User | None, *, token: str) -> Credentials:
    user = session.get_one(User, redeem_link_token(LinkPurpose.MAGIC, token))
    verify_email(user, caller)
    return create_session(user)


def reset_password(*, token: str, password: str) -> Credentials:
    user = session.get_one(User, redeem_link_token(LinkPurpose.RESET, token))
    user.is_email_verified = True
    set_password(user, password)
    delete_sessions(user)
    return create_session(user)


def change_password(user_session: UserSession, *, current_password: str, password: str) -> None:
    user = user_session.user
    if user.has_password and not verify_password(current_password, user.password_hash):
        raise FieldError("current_password", "incorrect_password", "password is incorrect")
    set_password(user, password)
    delete_sessions(user, except_id=user_session.id)


def set_password(user: User, password: str) -> None:
    user.password_hash = hash_password(password)
    revoke_link_tokens(LinkPurpose.RESET, user.id)


def has_trusted_credentials(user: User, caller: User | None) -> bool:
    """Return whether the password and sessions of `user` are those of the mailbox's owner.

    `caller` is the signed-in user who presents a link that was mailed to `user`.
    """
    return user.is_email_verified or caller == user


def verify_email(user: User, caller: User | None) -> None:
    """Mark the address as verified, and lock out whoever registered it without owning it."""
    if not has_trusted_credentials(user, caller):
        user.password_hash = None
        delete_sessions(user)
    user.is_email_verified = True
