from tests.support.creditors import IBAN, OTHER_IBAN, create_approved_invoice

SUPPLIER_ADDRESS = {
    "street": "Marktgasse",
    "building_number": "4",
    "postal_code": "3011",
    "town": "Bern",
    "country": "CH",
}


def create_payable_invoice(admin, **overrides):
    values = {"iban": IBAN, "supplier_address": SUPPLIER_ADDRESS, **overrides}
    return create_approved_invoice(admin, **values)


def build_payment_order(invoices, **overrides):
    return {
        "invoice_ids": [invoice["id"] for invoice in invoices],
        "debtor_iban": OTHER_IBAN,
        "execution_date": "2027-03-25",
        **overrides,
    }
