from datetime import timedelta
from functools import partial

from rappo.notifications.jobs import delete_expired_notifications
from tests.support.api import get_body, get_error
from tests.support.database import count_queries
from tests.support.notifications import end_access, list_notifications
from tests.support.tasks import create_task, post_task_comment


def get_unread_count(client):
    return get_body(client.get("/notifications/unread-count"))["unread_count"]


def list_unread_titles(client):
    return [item["values"]["title"] for item in list_notifications(client) if not item["read_at"]]


def test_inbox_lists_all_entities_newest_first(company, create_company, mailbox):
    trustee = company.trustee
    other_company = create_company()
    other_company.create_invite("trustee", email=trustee.email)
    get_body(trustee.post("/auth/accept-invite", token=mailbox.get_link_token(trustee.email)))

    create_task(company.admin, trustee)
    create_task(other_company.admin, trustee)

    entity_ids = [notification["entity_id"] for notification in list_notifications(trustee)]
    assert entity_ids == [other_company.entity_id, company.entity_id]


def test_inbox_hides_entity_after_access_has_ended(company):
    create_task(company.admin, company.employee)

    end_access(company.employee)

    assert (list_notifications(company.employee), get_unread_count(company.employee)) == ([], 0)


def test_reading_one_notification_reads_all_of_its_record(company):
    create_task(company.admin, company.employee, title="Other")
    post_task_comment(company.admin, create_task(company.admin, company.employee))
    notification = list_notifications(company.employee)[0]

    company.employee.post(f"/notifications/{notification['id']}/read")

    assert list_unread_titles(company.employee) == ["Other"]


def test_reading_by_record_id_keeps_others_unread(company):
    create_task(company.admin, company.employee, title="Other")
    task = create_task(company.admin, company.employee)

    company.employee.post("/notifications/read", record_id=task["id"])

    assert list_unread_titles(company.employee) == ["Other"]


def test_reading_all_changes_own_inbox_only(company):
    post_task_comment(company.employee, create_task(company.admin, company.employee))

    company.employee.post("/notifications/read")

    assert (get_unread_count(company.employee), get_unread_count(company.admin)) == (0, 1)


def test_notification_of_other_user_is_not_found(company):
    create_task(company.admin, company.employee)
    [notification] = list_notifications(company.employee)

    response = company.admin.post(f"/notifications/{notification['id']}/read")

    assert get_error(response) == (404, "not_found")


def test_live_event_reaches_recipient_only(company, live_events):
    assign_task = partial(create_task, company.admin, company.employee)

    assert live_events.get_recipient_ids("notifications", assign_task) == {company.employee.user_id}


def test_notifications_expire_after_90_days(company, clock):
    employee = company.employee
    clock.shift(timedelta(days=-91))
    create_task(company.admin, employee, title="91 days old")
    clock.shift(timedelta(days=2))
    create_task(company.admin, employee, title="89 days old")
    clock.shift(timedelta(days=89))

    delete_expired_notifications()

    assert list_unread_titles(employee) == ["89 days old"]


def test_inbox_query_count_is_independent_of_row_count(app, company):
    list_inbox = partial(list_notifications, company.admin)
    expected_count = count_queries(app, list_inbox)

    create_task(company.employee, company.admin)

    assert count_queries(app, list_inbox) == expected_count
