from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rappo.accounts.models import User
from rappo.core.dates import get_now, get_today
from rappo.core.records import EntityRecord, Record, Versioned
from rappo.core.translations import Language
from rappo.entities.permissions import ROLE_PERMISSIONS, Permission, Role


class Industry(StrEnum):
    HOSPITALITY = auto()
    CONSTRUCTION = auto()
    SERVICES = auto()
    OTHER = auto()


class Entity(Versioned, Record):
    __tablename__ = "entity"

    name: Mapped[str]
    uid_number: Mapped[str]
    canton: Mapped[str]
    currency: Mapped[str] = mapped_column(default="CHF")
    industry: Mapped[Industry]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class Location(Versioned, EntityRecord):
    __tablename__ = "location"
    __table_args__ = (
        Index(
            "uq_location_name",
            "entity_id",
            text("lower(name)"),
            unique=True,
            info={"reason_code": "name_taken"},
        ),
    )

    name: Mapped[str]
    # Overrides the entity's canton for public holidays.
    canton: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)


class MembershipStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    REMOVED = auto()


class Membership(EntityRecord):
    __tablename__ = "membership"
    __table_args__ = (
        Index(
            "uq_membership_entity_id_email",
            "entity_id",
            "email",
            unique=True,
            postgresql_where=text("email <> ''"),
            info={"reason_code": "already_member"},
        ),
        Index(None, "entity_id"),
        CheckConstraint("status <> 'active' OR user_id IS NOT NULL", name="active_has_user"),
    )

    # Null until the first invite is accepted.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"), index=True)
    # Empty once the account is deleted.
    email: Mapped[str]
    role: Mapped[Role]
    location_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    status: Mapped[MembershipStatus]
    # The last day on which a leaver has access.
    access_end_date: Mapped[date | None]
    invited_at: Mapped[datetime | None]
    invite_language: Mapped[Language | None]

    entity: Mapped[Entity] = relationship()
    user: Mapped[User | None] = relationship()

    @property
    def effective_status(self) -> MembershipStatus:
        if self.access_end_date and self.access_end_date < get_today():
            return MembershipStatus.REMOVED
        return self.status

    @property
    def permissions(self) -> list[Permission]:
        return ROLE_PERMISSIONS[self.role]
