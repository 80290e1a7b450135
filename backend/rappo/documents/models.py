from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rappo.accounts.models import User
from rappo.core.dates import get_now
from rappo.core.records import EntityRecord, Versioned
from rappo.core.search import build_search_index

MAX_PREVIEW_PAGE_COUNT = 50
PDF_MIME_TYPE = "application/pdf"


class DocumentPurpose(StrEnum):
    """Only general documents appear in the folder tree."""

    GENERAL = auto()
    RECEIPT = auto()
    INVOICE = auto()
    CERTIFICATE = auto()


class PreviewStatus(StrEnum):
    PENDING = auto()
    READY = auto()
    PASSWORD_PROTECTED = auto()
    DAMAGED = auto()
    TOO_LARGE = auto()
    FAILED = auto()


class Document(Versioned, EntityRecord):
    __tablename__ = "document"
    search_column_names = ("name", "folder")
    __table_args__ = (
        build_search_index(__tablename__, search_column_names),
        Index(None, "entity_id", "purpose", "folder", "uploaded_at", "id"),
        Index(None, "entity_id", "purpose", "uploaded_at", "id"),
        Index(
            "ix_document_readers",
            "entity_id",
            "uploaded_by",
            "visible_roles",
            "visible_user_ids",
            "approver_ids",
            postgresql_using="gin",
            postgresql_where=text("purpose = 'general'"),
        ),
        Index(None, "entity_id", "sha256"),
        Index(None, "preview_due_at", postgresql_where=text("preview_status = 'pending'")),
        Index(None, "purpose", "uploaded_at", postgresql_where=text("NOT is_claimed")),
    )

    purpose: Mapped[DocumentPurpose]
    # A path such as `Payroll/2027`. The root is the empty string.
    folder: Mapped[str]
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    storage_key: Mapped[str]
    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    uploaded_at: Mapped[datetime] = mapped_column(default=get_now)

    visible_roles: Mapped[list[str]] = mapped_column(ARRAY(Text))
    visible_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Separate from visible_user_ids, so that a change of sharing cannot lock an approver out.
    approver_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # True once a cash entry, invoice or report has set the visibility and location_id.
    is_claimed: Mapped[bool] = mapped_column(default=False)
    location_id: Mapped[UUID | None] = mapped_column(ForeignKey("location.id"))

    preview_status: Mapped[PreviewStatus] = mapped_column(default=PreviewStatus.PENDING)
    preview_attempt_count: Mapped[int] = mapped_column(default=0)
    preview_due_at: Mapped[datetime] = mapped_column(default=get_now)
    page_count: Mapped[int] = mapped_column(default=0)

    uploader: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def preview_page_count(self) -> int:
        return min(self.page_count, MAX_PREVIEW_PAGE_COUNT)

    @property
    def preview_directory_key(self) -> str:
        return f"{self.storage_key}.preview"

    @property
    def thumbnail_key(self) -> str:
        return f"{self.preview_directory_key}/thumbnail.jpg"

    def get_page_key(self, page_number: int) -> str:
        return f"{self.preview_directory_key}/{page_number}.jpg"


class DocumentFolder(EntityRecord):
    """Keeps a folder in the tree of its creator and the admins while it is empty.

    Each creator has their own row, so that creating a folder never reveals a hidden one.
    """

    __tablename__ = "document_folder"
    __table_args__ = (UniqueConstraint("entity_id", "created_by", "path"),)

    path: Mapped[str]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
