"""A statement that is built once must keep neither an actor's ids nor the date."""

from datetime import timedelta

from tests.support.api import get_body
from tests.support.creditors import create_invoice
from tests.support.employees import post_removal
from tests.support.tasks import create_task


def get_home(client):
    return get_body(client.get("/home"))


def test_home_of_second_entity_omits_rows_of_first(company, create_company):
    create_task(company.admin)
    assert get_home(company.admin)["counts"]["open_tasks"] == 1

    assert get_home(create_company().admin)["counts"]["open_tasks"] == 0


def test_home_follows_the_date(company, clock):
    create_invoice(company.admin, due_date="2027-03-19")
    assert get_home(company.admin)["up_next"] == []

    clock.shift(timedelta(days=1))

    assert [item["kind"] for item in get_home(company.admin)["up_next"]] == ["invoice"]


def test_live_event_omits_leaver_after_last_day(company, clock, live_events):
    get_body(post_removal(company.admin, company.employee, "2027-03-12"))

    clock.shift(timedelta(days=2))

    recipient_ids = live_events.get_recipient_ids("locations", lambda: company.create_location("B"))
    assert recipient_ids == {company.admin.user_id}
