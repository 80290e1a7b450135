from datetime import timedelta

import pytest

from rappo.notifications.jobs import send_digests
from tests.support.api import get_body, run_concurrently
from tests.support.database import execute_sql
from tests.support.notifications import end_access
from tests.support.tasks import create_task


@pytest.fixture
def recipient(app, company):
    """An English-speaking employee with the only notification that waits for a digest."""
    execute_sql(app, "UPDATE notification SET is_digest_pending = false")
    get_body(company.employee.patch("/me", language="en"))
    create_task(company.admin, company.employee, title="Renew the work permit")
    return company.employee


@pytest.fixture
def run_job_after(clock):
    def run_job(minutes):
        clock.shift(timedelta(minutes=minutes))
        send_digests()

    return run_job


def list_digests(mailbox, client):
    messages = mailbox.list_messages(client.email)
    return [item for item in messages if "/links/notifications" in item.get_body().get_content()]


def list_subjects(mailbox, client):
    return [message["Subject"] for message in list_digests(mailbox, client)]


@pytest.mark.parametrize(
    ("minutes", "expected_subjects"), [(59, []), (61, ["1 unread notification in Rappo"])]
)
def test_digest_waits_one_hour(mailbox, recipient, run_job_after, minutes, expected_subjects):
    run_job_after(minutes)

    assert list_subjects(mailbox, recipient) == expected_subjects


def test_one_digest_covers_newer_notifications(company, mailbox, recipient, run_job_after):
    run_job_after(minutes=30)
    create_task(company.admin, recipient)

    run_job_after(minutes=31)
    run_job_after(minutes=120)

    assert list_subjects(mailbox, recipient) == ["2 unread notifications in Rappo"]


def test_concurrent_runs_send_one_digest(mailbox, recipient, clock):
    clock.shift(timedelta(minutes=61))

    run_concurrently([send_digests, send_digests])

    assert len(list_digests(mailbox, recipient)) == 1


def test_digest_names_no_record_actor_or_entity(company, mailbox, recipient, run_job_after):
    run_job_after(minutes=61)

    [message] = list_digests(mailbox, recipient)
    content = message.get_body("plain").get_content() + message.get_body("html").get_content()
    private_texts = ["work permit", company.admin.user["name"], "Muster AG"]
    assert [text for text in private_texts if text in content] == []


def test_digest_uses_language_of_recipient(mailbox, recipient, run_job_after):
    recipient.patch("/me", language="fr")

    run_job_after(minutes=61)

    assert list_subjects(mailbox, recipient) == ["1 notification non lue dans Rappo"]


def test_digest_skips_read_notification(mailbox, recipient, run_job_after):
    recipient.post("/notifications/read")

    run_job_after(minutes=61)

    assert list_digests(mailbox, recipient) == []


def test_digest_skips_user_who_disabled_it(mailbox, recipient, run_job_after):
    recipient.put("/notifications/settings", is_digest_enabled=False)

    run_job_after(minutes=61)

    assert list_digests(mailbox, recipient) == []


def test_digest_resumes_when_enabled_again(mailbox, recipient, run_job_after):
    recipient.put("/notifications/settings", is_digest_enabled=False)
    recipient.put("/notifications/settings", is_digest_enabled=True)

    run_job_after(minutes=61)

    assert len(list_digests(mailbox, recipient)) == 1


def test_digest_skips_entity_after_access_has_ended(mailbox, recipient, run_job_after):
    end_access(recipient)

    run_job_after(minutes=61)

    assert list_digests(mailbox, recipient) == []
