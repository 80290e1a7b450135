from contextlib import contextmanager
from datetime import date

from rappo.core.database import session
from rappo.employees.models import Employee
from rappo.employees.work_calendar import load_work_calendar
from tests.support.api import get_body, get_items

IBAN = "CH7709999000000012345"


def get_employee_path(employee_client):
    return f"/employees/{employee_client.employee_id}"


def get_employee(client, employee_client):
    return get_body(client.get(get_employee_path(employee_client)))


def patch_profile(employee_client, **values):
    version = get_employee(employee_client, employee_client)["version"]
    return employee_client.patch(get_employee_path(employee_client), version=version, **values)


def put_membership(admin_client, employee_client, **overrides):
    employee = get_employee(admin_client, employee_client)
    body = {name: employee[name] for name in ("version", "role", "location_ids")} | overrides
    return admin_client.put(f"{get_employee_path(employee_client)}/membership", **body)


def post_removal(admin_client, employee_client, end_date="2027-03-11"):
    return admin_client.post(f"{get_employee_path(employee_client)}/remove", end_date=end_date)


def post_contract(admin_client, employee_client, valid_from, **terms):
    path = f"{get_employee_path(employee_client)}/contracts"
    return admin_client.post(path, valid_from=valid_from, **terms)


def build_season(first_day="2027-06-01", last_day="2027-08-31", weekly_hours="45"):
    return {"first_day": first_day, "last_day": last_day, "weekly_hours": weekly_hours}


def build_working_time_model(**overrides):
    return {
        "name": "Office",
        "weekly_hours": "40",
        "max_weekly_hours": 45,
        "workdays": [1, 2, 3, 4],
        "vacation_weeks": "5",
        "holiday_rule": "cantonal",
        **overrides,
    }


def post_working_time_model(admin_client, **overrides):
    return admin_client.post("/working-time-models", **build_working_time_model(**overrides))


def get_default_model(admin_client):
    models = get_items(admin_client.get("/working-time-models"))
    return next(model for model in models if model["is_default"])


def put_default_model(admin_client, **overrides):
    model = get_default_model(admin_client)
    model_id = model.pop("id")
    return admin_client.put(f"/working-time-models/{model_id}", **(model | overrides))


@contextmanager
def open_work_calendar(employee_client):
    """Yield the calendar of the client's entity, and the client's `Employee` row."""
    with employee_client.app.app_context():
        employee = session.get_one(Employee, employee_client.employee_id)
        yield load_work_calendar(employee.membership.entity), employee


def is_holiday(employee_client, day):
    with open_work_calendar(employee_client) as (calendar, employee):
        return calendar.is_holiday(employee, date.fromisoformat(day))
