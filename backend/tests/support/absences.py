from tests.support.api import get_body
from tests.support.documents import upload_document


def build_report(from_date="2027-03-08", to_date=None, **overrides):
    """Build the body of a report. Without `to_date` its end is open."""
    return {"type": "illness", "from": from_date, "to": to_date, "unfit_pct": 100} | overrides


def create_report(client, *dates, **overrides):
    return get_body(client.post("/reports", **build_report(*dates, **overrides)))


def upload_certificate(client):
    return upload_document(client, "pneumonia.pdf", purpose="certificate")["id"]


def create_certified_report(client):
    """Create a report whose note and certificate name both contain `pneumonia`."""
    return create_report(client, note="pneumonia", attachment_id=upload_certificate(client))


def get_certificate_path(report):
    return f"/reports/{report['id']}/certificates/{report['attachment_id']}"


def build_leave_request(from_date="2027-04-12", to_date=None, **overrides):
    """Build the body of a leave request. Without `to_date` it is for one day."""
    return {"type": "vacation", "from": from_date, "to": to_date or from_date} | overrides


def create_leave_request(client, *dates, **overrides):
    return get_body(client.post("/leave-requests", **build_leave_request(*dates, **overrides)))


def create_approved_leave(approver, client, *dates, **overrides):
    request = create_leave_request(client, *dates, **overrides)
    return get_body(approver.post(f"/leave-requests/{request['id']}/approve"))


def build_leave_adjustment(**overrides):
    return {"account": "vacation", "kind": "opening", "year": 2027, "days": "3"} | overrides


def create_leave_adjustment(company, **overrides):
    path = f"/employees/{company.employee.employee_id}/leave-adjustments"
    return get_body(company.admin.post(path, **build_leave_adjustment(**overrides)))


def get_leave_balances(client, **query):
    return get_body(client.get(f"/employees/{client.employee_id}/leave-balances", **query))
