from tests.access.table import ExampleRequest, allow_roles
from tests.support.api import get_body
from tests.support.documents import build_pdf, upload_document

CASH_BOOK_ROLES = ("admin", "trustee", "manager")


def build_payload(company):
    document = upload_document(
        company.admin,
        data=build_pdf(["Total CHF 12.50"]),
        visible_roles=["trustee", "manager", "employee"],
    )
    return {"document_id": document["id"]}


@allow_roles(*CASH_BOOK_ROLES)
def extract_document(company):
    return ExampleRequest("/extract", build_payload(company))


@allow_roles(*CASH_BOOK_ROLES)
def start_extraction(company):
    return ExampleRequest("/extractions", build_payload(company))


@allow_roles(*CASH_BOOK_ROLES)
def get_extraction(company):
    extraction = get_body(company.admin.post("/extractions", **build_payload(company)))
    return ExampleRequest(f"/extractions/{extraction['id']}")
