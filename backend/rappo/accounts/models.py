from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rappo.core.dates import get_now
from rappo.core.records import Record
from rappo.core.translations import Language


class User(Record):
    __tablename__ = "user_account"
    __table_args__ = (
        Index(
            "uq_user_account_email",
            "email",
            unique=True,
            postgresql_where=text("email <> ''"),
            info={"reason_code": "email_taken"},
        ),
    )

    # Empty once the account is deleted.
    email: Mapped[str]
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    first_name: Mapped[str]
    last_name: Mapped[str]
    language: Mapped[Language]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def name(self) -> str:
        return f"{self.first_name} {self.last_name}"

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class UserSession(Record):
    __tablename__ = "user_session"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class LinkPurpose(StrEnum):
    MAGIC = auto()
    RESET = auto()
    INVITE = auto()
    EXPORT = auto()


class LinkToken(Record):
    """An unused mail link. The token is this row's signed id, and redeeming deletes the row."""

    __tablename__ = "link_token"

    purpose: Mapped[LinkPurpose]
    # The id of the record that the link is for: a user, an invited membership or an export.
    subject_id: Mapped[UUID] = mapped_column(index=True)
    expires_at: Mapped[datetime]
