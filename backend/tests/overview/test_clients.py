from tests.support.accounting import close_month
from tests.support.api import get_body, get_items
from tests.support.cash import create_cash_entry
from tests.support.creditors import create_invoice
from tests.support.database import count_queries
from tests.support.revenue import create_revenue_day
from tests.support.timekeeping import approve_week, create_entry

MONTH = "2027-02"


def add_client(create_company, member, name, role="trustee"):
    company = create_company(name=name)
    company.create_invite(role, email=member.email)
    get_body(member.post("/auth/accept-invite", token=company.mailbox.get_link_token(member.email)))
    return company


def list_clients(client):
    return get_items(client.get("/clients", month=MONTH))


def get_checklist(client, month=MONTH):
    return get_body(client.get(f"/months/{month}/checklist"))


def get_open_counts(company, month=MONTH):
    items = get_checklist(company.trustee, month)["items"]
    return {item["kind"]: item["count"] for item in items if item["count"]}


def test_clients_are_sorted_by_urgency(company, create_company):
    create_cash_entry(
        add_client(create_company, company.trustee, "Receipt AG").admin, date="2027-02-10"
    )
    create_invoice(
        add_client(create_company, company.trustee, "Zahlung AG").admin, due_date="2027-03-01"
    )

    names = [client["name"] for client in list_clients(company.trustee)]

    assert names == ["Zahlung AG", "Receipt AG", "Muster AG"]


def test_clients_omit_entity_in_which_user_is_manager(company, create_company):
    add_client(create_company, company.trustee, "Other AG", role="manager")

    assert [client["name"] for client in list_clients(company.trustee)] == ["Muster AG"]


def test_client_without_open_items_is_ready_to_close(company):
    assert list_clients(company.trustee)[0]["is_ready_to_close"]


def test_client_shows_closed_month(company):
    close_month(company.trustee, MONTH)

    [client] = list_clients(company.trustee)

    assert (client["is_month_closed"], client["is_ready_to_close"]) == (True, False)


def test_query_count_does_not_grow_with_clients(app, company, create_company):
    trustee = company.trustee
    initial_count = count_queries(app, lambda: list_clients(trustee))
    add_client(create_company, trustee, "Other AG")

    assert count_queries(app, lambda: list_clients(trustee)) == initial_count


def test_checklist_counts_unapproved_weeks_of_month(company):
    for day in ("2027-01-26", "2027-02-02", "2027-02-09", "2027-03-02"):
        create_entry(company.employee, day)
    approve_week(company.admin, company.employee, "2027-W05")

    assert get_open_counts(company) == {"weeks_not_approved": 1}


def test_checklist_counts_missing_revenue_days_since_first_entry(company):
    for day in ("2027-02-24", "2027-02-26"):
        create_revenue_day(company, day, lines=[])

    assert get_open_counts(company) == {"revenue_days_missing": 3}


def test_checklist_of_current_month_counts_revenue_days_until_yesterday(company):
    create_revenue_day(company, "2027-02-24", lines=[])

    assert get_open_counts(company, "2027-03") == {"revenue_days_missing": 10}


def test_checklist_counts_receipts_of_month(company):
    create_cash_entry(company.admin, date="2027-02-28")
    create_cash_entry(company.admin, date="2027-03-01")

    assert get_open_counts(company) == {"receipts_missing": 1, "receipts_unreviewed": 1}


def test_checklist_ignores_invoice_of_later_month(company):
    create_invoice(company.admin, invoice_date="2027-03-02")

    assert get_open_counts(company) == {}


def test_only_admin_can_close_current_month(company):
    clients = (company.admin, company.trustee)

    assert [get_checklist(client, "2027-03")["can_close"] for client in clients] == [True, False]


def test_overdue_week_list_holds_finished_unapproved_weeks(company):
    for day in ("2027-02-02", "2027-02-09", "2027-03-09"):
        create_entry(company.employee, day)
    approve_week(company.admin, company.employee, "2027-W05")

    weeks = get_items(company.trustee.get("/weeks", is_overdue=True))

    assert [week["week"] for week in weeks] == ["2027-W06"]


def test_overdue_invoice_list_omits_invoice_due_today(company):
    create_invoice(company.admin, due_date="2027-03-10")
    create_invoice(company.admin, due_date="2027-03-11", allow_duplicate=True)

    invoices = get_items(company.trustee.get("/creditors", is_overdue=True))

    assert [invoice["due_date"] for invoice in invoices] == ["2027-03-10"]
