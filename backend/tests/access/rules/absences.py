from urllib.parse import urlencode

from tests.access.table import ALL_ROLES, STAFF_ROLES, ExampleRequest, allow_roles
from tests.support import absences


def create_report_path(company):
    return f"/reports/{absences.create_report(company.employee)['id']}"


def create_certificate_path(company):
    return absences.get_certificate_path(absences.create_certified_report(company.employee))


def create_leave_path(company):
    return f"/leave-requests/{absences.create_leave_request(company.employee)['id']}"


@allow_roles(*ALL_ROLES)
def list_reports(company):
    return ExampleRequest("/reports")


@allow_roles("admin", "employee")
def create_report(company):
    body = absences.build_report(employee_id=company.employee.employee_id)
    return ExampleRequest("/reports", body)


@allow_roles(*ALL_ROLES)
def get_report(company):
    return ExampleRequest(create_report_path(company))


@allow_roles("admin", "employee")
def update_report(company):
    return ExampleRequest(create_report_path(company), {"version": 1, "to": "2027-03-10"})


@allow_roles("admin", "employee")
def delete_report(company):
    return ExampleRequest(create_report_path(company))


@allow_roles("admin")
def acknowledge_report(company):
    return ExampleRequest(f"{create_report_path(company)}/acknowledge")


@allow_roles("admin", "employee")
def add_report_certificate(company):
    document_id = absences.upload_certificate(company.employee)
    return ExampleRequest(f"{create_report_path(company)}/certificates/{document_id}")


@allow_roles("admin")
def share_report_certificate(company):
    return ExampleRequest(create_certificate_path(company), {"is_shared": True})


@allow_roles("admin", "employee")
def delete_report_certificate(company):
    return ExampleRequest(create_certificate_path(company))


@allow_roles(*ALL_ROLES)
def list_leave_requests(company):
    return ExampleRequest("/leave-requests")


@allow_roles(*STAFF_ROLES)
def preview_leave_request(company):
    query = absences.build_leave_request(employee_id=company.employee.employee_id)
    return ExampleRequest(f"/leave-requests/preview?{urlencode(query)}")


@allow_roles(*STAFF_ROLES)
def create_leave_request(company):
    body = absences.build_leave_request(employee_id=company.employee.employee_id)
    return ExampleRequest("/leave-requests", body)


@allow_roles(*ALL_ROLES)
def get_leave_request(company):
    return ExampleRequest(create_leave_path(company))


@allow_roles("admin", "manager")
def approve_leave_request(company):
    return ExampleRequest(f"{create_leave_path(company)}/approve")


@allow_roles("admin", "manager")
def reject_leave_request(company):
    return ExampleRequest(f"{create_leave_path(company)}/reject", {"comment": "Fully booked"})


@allow_roles(*STAFF_ROLES)
def cancel_leave_request(company):
    return ExampleRequest(f"{create_leave_path(company)}/cancel")


@allow_roles("admin", "trustee", "manager")
def list_team_absences(company):
    return ExampleRequest("/absences?from=2027-03-08&to=2027-03-14")


@allow_roles(*ALL_ROLES)
def get_leave_balances(company):
    return ExampleRequest(f"/employees/{company.employee.employee_id}/leave-balances")


@allow_roles("admin")
def create_leave_adjustment(company):
    path = f"/employees/{company.employee.employee_id}/leave-adjustments"
    return ExampleRequest(path, absences.build_leave_adjustment())


@allow_roles("admin")
def delete_leave_adjustment(company):
    return ExampleRequest(f"/leave-adjustments/{absences.create_leave_adjustment(company)['id']}")
