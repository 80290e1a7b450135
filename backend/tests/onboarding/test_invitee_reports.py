"""Reports that were filed before an invite was accepted."""

from tests.support.absences import create_report, upload_certificate
from tests.support.accounts import sign_up
from tests.support.api import get_body, get_items
from tests.support.employees import post_removal
from tests.support.timekeeping import get_week_path


def test_invitee_reads_certificate_that_an_admin_attached_before_acceptance(company):
    invitee = sign_up(company.app)
    company.create_invite(email=invitee.email)
    employees = get_items(company.admin.get("/employees"))
    employee_id = next(item["id"] for item in employees if item["status"] == "invited")
    document_id = upload_certificate(company.admin)
    create_report(company.admin, employee_id=employee_id, attachment_id=document_id)

    token = company.mailbox.get_link_token(invitee.email)
    get_body(invitee.post("/auth/accept-invite", token=token))
    invitee.switch_entity(company.entity_id)

    assert invitee.get(f"/documents/{document_id}/file").status_code == 200


def test_open_report_credits_nothing_in_a_later_employment(company):
    create_report(company.employee, "2027-01-25")
    get_body(post_removal(company.admin, company.employee, "2027-01-31"))

    company.create_invite(email=company.employee.email, start_date="2027-03-01")

    week = get_body(company.admin.get(get_week_path(company.employee, "2027-W09")))
    assert week["credited_minutes"] == 0


def test_open_report_continues_in_an_employment_without_a_gap(company):
    create_report(company.employee, "2027-02-22")
    get_body(post_removal(company.admin, company.employee, "2027-02-28"))

    company.create_invite(email=company.employee.email, start_date="2027-03-01")

    week = get_body(company.admin.get(get_week_path(company.employee, "2027-W09")))
    assert week["credited_minutes"] == week["target_minutes"]
