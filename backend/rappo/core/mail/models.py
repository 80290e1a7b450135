from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from rappo.core.dates import get_now
from rappo.core.records import Record


class OutgoingMail(Record):
    """A row of the outbox. It is deleted once sent, because its body may hold a link token."""

    __tablename__ = "outgoing_mail"

    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
