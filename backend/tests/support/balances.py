from rappo.timekeeping.jobs import refresh_employee_checkpoints
from tests.support.api import get_body
from tests.support.timekeeping import get_week

CURRENT_WEEK = "2027-W10"


def get_balance(employee_client, week=CURRENT_WEEK):
    return get_week(employee_client, week)["balance_minutes"]


def get_month_path(employee_client, month):
    return f"/employees/{employee_client.employee_id}/months/{month}"


def get_month(employee_client, month):
    return get_body(employee_client.get(get_month_path(employee_client, month)))


def get_credited_minutes_by_kind(period):
    return {credit["kind"]: credit["minutes"] for credit in period["credits"]}


def build_adjustment(**overrides):
    return {"kind": "opening", "date": "2027-03-08", "minutes": 600} | overrides


def post_adjustment(company, **overrides):
    body = build_adjustment(employee_id=company.employee.employee_id, **overrides)
    return company.admin.post("/balance-adjustments", **body)


def create_adjustment(company, **overrides):
    return get_body(post_adjustment(company, **overrides))


def change_contract(admin_client, employee_client, valid_from, **terms):
    path = f"/employees/{employee_client.employee_id}/contracts"
    return get_body(admin_client.post(path, valid_from=valid_from, **terms))


def refresh_checkpoints(employee_client):
    refresh_employee_checkpoints([employee_client.employee_id])
