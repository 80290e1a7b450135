from tests.support.api import get_body
from tests.support.documents import build_pdf, upload_document

IBAN = "CH7709999000000012345"
OTHER_IBAN = "CH9300762011623852957"
QR_IBAN = "CH2231999000000012345"
QR_REFERENCE = "000000000000000000000010014"
INVOICE_PDF = build_pdf(
    ["Frischmarkt AG", "Rechnung Nr. 1001", "Datum 15.02.2027", "Total CHF 216.20"]
)


def build_invoice(**overrides):
    return {
        "supplier": "Frischmarkt AG",
        "invoice_date": "2027-02-15",
        "amount": "216.20",
        **overrides,
    }


def post_invoice(client, document=None, **overrides):
    document = document or upload_document(client)
    return client.post("/creditors", document_id=document["id"], **build_invoice(**overrides))


def create_invoice(client, document=None, **overrides):
    return get_body(post_invoice(client, document, **overrides))


def get_invoice_path(invoice):
    return f"/creditors/{invoice['id']}"


def put_invoice(client, invoice, **overrides):
    return client.put(
        get_invoice_path(invoice), **build_invoice(version=invoice["version"], **overrides)
    )


def post_transition(client, invoice, action, **values):
    return client.post(f"{get_invoice_path(invoice)}/{action}", **values)


def create_approved_invoice(admin, **overrides):
    return get_body(post_transition(admin, create_invoice(admin, **overrides), "approve"))


def create_proposal(client, data=INVOICE_PDF):
    """Upload an invoice, have it read, and return its document."""
    document = upload_document(client, data=data, purpose="invoice")
    get_body(client.post("/extractions", document_id=document["id"]))
    return document
