from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, UniqueConstraint, text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from rappo.accounts.models import User
from rappo.core.dates import get_now
from rappo.core.records import EntityRecord, Versioned


class ListItem(Versioned, EntityRecord):
    """An item of one of an entity's ordered, archivable lists, such as its categories."""

    __abstract__ = True
    # The resource kind of the live event that a change publishes.
    resource: ClassVar[str]

    name: Mapped[str]
    account_number: Mapped[str] = mapped_column(default="")
    position: Mapped[int]
    is_archived: Mapped[bool] = mapped_column(default=False)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> Any:
        return (
            Index(
                f"uq_{cls.__tablename__}_name",
                "entity_id",
                text("lower(name)"),
                unique=True,
                info={"reason_code": "name_taken"},
            ),
        )


class CategoryKey(StrEnum):
    """Identifies a suggested category across languages and renames."""

    MATERIAL = auto()
    GOODS = auto()
    STAFF = auto()
    CLEANING = auto()
    FUEL = auto()
    OFFICE = auto()
    POSTAGE = auto()
    OTHER = auto()
    SALES = auto()
    TRANSFER = auto()


class Category(ListItem):
    __tablename__ = "category"
    resource = "accounting"

    vat_rate: Mapped[Decimal] = mapped_column(Numeric(3, 1), default=Decimal(0))
    key: Mapped[CategoryKey | None]


class MonthClose(EntityRecord):
    """Locks `month`, which is stored as its first day, and every month before it."""

    __tablename__ = "month_close"
    __table_args__ = (UniqueConstraint("entity_id", "month"),)

    month: Mapped[date]
    closed_by_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    closed_at: Mapped[datetime] = mapped_column(default=get_now)

    closed_by: Mapped[User] = relationship(lazy="joined", innerjoin=True)
