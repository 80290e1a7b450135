import logging
import smtplib
from datetime import timedelta

from flask_mail import Connection, Message
from sqlalchemy import select

from rappo.core.database import commit_transaction, session
from rappo.core.dates import get_now
from rappo.core.jobs import define_job
from rappo.core.mail.models import OutgoingMail
from rappo.core.mail.smtp import open_smtp_connection
from rappo.core.settings import get_settings

MAX_ATTEMPT_COUNT = 12

logger = logging.getLogger(__name__)


@define_job(interval=timedelta(seconds=30))
def send_pending_mails() -> None:
    """Send the outbox. A connection error ends the run and leaves the rest to the next one."""
    while outgoing_mail := _lock_next_mail():
        with open_smtp_connection() as connection:
            _send_mail(connection, outgoing_mail)
            commit_transaction()


def _lock_next_mail() -> OutgoingMail | None:
    return session.scalar(
        select(OutgoingMail)
        .where(OutgoingMail.next_attempt_at <= get_now())
        .order_by(OutgoingMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def _send_mail(connection: Connection, outgoing_mail: OutgoingMail) -> None:
    message = Message(
        subject=outgoing_mail.subject,
        sender=get_settings().mail_sender,
        recipients=[outgoing_mail.recipient],
        body=outgoing_mail.text_body,
        html=outgoing_mail.html_body,
    )
    try:
        connection.send(message)
    except (smtplib.SMTPRecipientsRefused, smtplib.SMTPDataError):
        outgoing_mail.attempt_count += 1
        logger.warning(
            "SMTP server rejected mail %s on attempt %d of %d",
            outgoing_mail.id,
            outgoing_mail.attempt_count,
            MAX_ATTEMPT_COUNT,
        )
        if outgoing_mail.attempt_count < MAX_ATTEMPT_COUNT:
            backoff = timedelta(minutes=2**outgoing_mail.attempt_count)
            outgoing_mail.next_attempt_at = get_now() + backoff
            return
    session.delete(outgoing_mail)
