from datetime import timedelta

from rappo.core.mail.jobs import send_pending_mails
from tests.support.accounts import generate_email
from tests.support.database import execute_sql


def test_sent_mail_is_deleted_from_outbox(app, company):
    email = company.create_invite()["email"]

    assert execute_sql(app, "SELECT 1 FROM outgoing_mail WHERE recipient = :to", to=email) == []


def test_rejected_mail_is_sent_on_later_run(company, mailbox, clock):
    email = generate_email()
    mailbox.rejected_recipients.add(email)
    company.create_invite(email=email)
    mailbox.rejected_recipients.remove(email)

    clock.shift(timedelta(minutes=3))
    send_pending_mails()

    assert len(mailbox.list_messages(email)) == 1


def test_mail_escapes_entity_name(create_company, mailbox):
    email = create_company(name="<b>Café</b>").create_invite()["email"]

    html = mailbox.list_messages(email)[0].get_body("html").get_content()

    assert "&lt;b&gt;Café&lt;/b&gt;" in html
    assert "<b>" not in html


def test_mail_uses_language_of_invite(company, mailbox):
    email = company.create_invite(language="fr")["email"]

    assert mailbox.list_messages(email)[0]["Subject"] == "Invitation à rejoindre Muster AG"


def test_long_non_ascii_subject_is_sent(create_company, mailbox):
    name = "Société coopérative " * 9 + "Genève"
    email = create_company(name=name).create_invite()["email"]

    assert mailbox.list_messages(email)[0]["Subject"] == f"Einladung zu {name}"
