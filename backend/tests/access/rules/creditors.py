from tests.access.table import ExampleRequest, allow_roles
from tests.support import creditors
from tests.support.creditors import build_invoice, create_proposal, get_invoice_path
from tests.support.documents import upload_document

READER_ROLES = ("admin", "trustee")


def create_invoice_path(company):
    return get_invoice_path(creditors.create_invoice(company.admin))


def create_approved_invoice_path(company):
    return get_invoice_path(creditors.create_approved_invoice(company.admin))


@allow_roles(*READER_ROLES)
def list_invoices(company):
    return ExampleRequest("/creditors")


@allow_roles(*READER_ROLES)
def create_invoice(company):
    return ExampleRequest(
        "/creditors", build_invoice(document_id=upload_document(company.trustee)["id"])
    )


@allow_roles(*READER_ROLES)
def get_invoice_summary(company):
    return ExampleRequest("/creditors/summary")


@allow_roles(*READER_ROLES)
def find_invoice_matches(company):
    return ExampleRequest(
        "/creditors/matches", {"document_id": upload_document(company.trustee)["id"]}
    )


@allow_roles(*READER_ROLES)
def list_invoice_proposals(company):
    return ExampleRequest("/creditors/proposals")


@allow_roles(*READER_ROLES)
def get_invoice_extraction(company):
    return ExampleRequest(f"/creditors/proposals/{create_proposal(company.admin)['id']}/extraction")


@allow_roles(*READER_ROLES)
def discard_invoice_proposal(company):
    return ExampleRequest(f"/creditors/proposals/{create_proposal(company.admin)['id']}")


@allow_roles(*READER_ROLES)
def get_invoice(company):
    return ExampleRequest(create_invoice_path(company))


@allow_roles(*READER_ROLES)
def update_invoice(company):
    return ExampleRequest(create_invoice_path(company), build_invoice(version=1))


@allow_roles("admin")
def approve_invoice(company):
    return ExampleRequest(f"{create_invoice_path(company)}/approve")


@allow_roles(*READER_ROLES)
def pay_invoice(company):
    return ExampleRequest(
        f"{create_approved_invoice_path(company)}/pay", {"payment_date": "2027-03-01"}
    )


@allow_roles(*READER_ROLES)
def return_invoice(company):
    return ExampleRequest(f"{create_approved_invoice_path(company)}/return", {"comment": "Price"})


@allow_roles(*READER_ROLES)
def void_invoice(company):
    return ExampleRequest(f"{create_invoice_path(company)}/void", {"comment": "Not ours"})


@allow_roles(*READER_ROLES)
def list_invoice_comments(company):
    return ExampleRequest(f"{create_invoice_path(company)}/comments")


@allow_roles(*READER_ROLES)
def create_invoice_comment(company):
    return ExampleRequest(f"{create_invoice_path(company)}/comments", {"body": "Delivered?"})
