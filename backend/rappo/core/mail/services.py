from flask import render_template

from rappo.core.database import session
from rappo.core.jobs import enqueue_job
from rappo.core.mail.jobs import send_pending_mails
from rappo.core.mail.models import OutgoingMail
from rappo.core.translations import Language


def enqueue_mail(recipient: str, language: Language, texts: dict[str, str], url: str) -> None:
    """Add a mail to the outbox. `texts` holds its `title`, `body`, `action` and `note`."""
    session.add(
        OutgoingMail(
            recipient=recipient,
            subject=texts["title"],
            text_body=f"{texts['body']}\n\n{texts['action']}:\n{url}\n\n{texts['note']}\n",
            html_body=render_template("action_card.html", language=language, url=url, **texts),
        )
    )
    enqueue_job(send_pending_mails)
