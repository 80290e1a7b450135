from tests.access.table import ExampleRequest, allow_roles
from tests.support import cash
from tests.support.documents import upload_document

CASH_ROLES = ("admin", "trustee", "manager")
ACCOUNTING_ROLES = ("admin", "trustee")


def get_book_path(company):
    return f"/cash/books/{cash.get_cash_book(company.manager)['id']}"


def create_entry_path(company):
    return cash.get_entry_path(cash.create_cash_entry(company.manager))


@allow_roles(*CASH_ROLES)
def list_cash_books(company):
    return ExampleRequest("/cash/books")


@allow_roles(*ACCOUNTING_ROLES)
def create_cash_book(company):
    return ExampleRequest("/cash/books", {"name": "Bar till"})


@allow_roles(*ACCOUNTING_ROLES)
def reorder_cash_books(company):
    return ExampleRequest("/cash/books/order", {"ids": [cash.get_cash_book(company.admin)["id"]]})


@allow_roles(*ACCOUNTING_ROLES)
def update_cash_book(company):
    book = cash.create_cash_book(company.admin)
    return ExampleRequest(f"/cash/books/{book['id']}", {"name": "Safe", "version": 1})


@allow_roles(*CASH_ROLES)
def set_cash_opening_balance(company):
    body = {"date": "2027-03-01", "amount": "500.00"}
    return ExampleRequest(f"{get_book_path(company)}/opening-balance", body)


@allow_roles(*CASH_ROLES)
def create_cash_count(company):
    return ExampleRequest(f"{get_book_path(company)}/counts", {"counted_amount": "10.00"})


@allow_roles(*CASH_ROLES)
def get_cash_month(company):
    return ExampleRequest("/cash/months/2027-03")


@allow_roles(*CASH_ROLES)
def get_category_proposal(company):
    return ExampleRequest("/cash/category-proposal?supplier=Frischmarkt")


@allow_roles(*CASH_ROLES)
def list_cash_entries(company):
    return ExampleRequest("/cash/entries")


@allow_roles(*CASH_ROLES)
def create_cash_entry(company):
    book_id = cash.get_cash_book(company.manager)["id"]
    return ExampleRequest("/cash/entries", cash.build_cash_entry(cash_book_id=book_id))


@allow_roles(*CASH_ROLES)
def get_cash_entry(company):
    return ExampleRequest(create_entry_path(company))


@allow_roles(*ACCOUNTING_ROLES)
def update_cash_entry(company):
    return ExampleRequest(create_entry_path(company), cash.build_cash_entry("50.00", version=1))


@allow_roles(*ACCOUNTING_ROLES)
def void_cash_entry(company):
    return ExampleRequest(f"{create_entry_path(company)}/void", {"comment": "Entered twice"})


@allow_roles(*ACCOUNTING_ROLES)
def correct_cash_count(company):
    count = cash.create_cash_count(company.manager, "10.00")
    return ExampleRequest(f"{cash.get_entry_path(count)}/correct")


@allow_roles(*CASH_ROLES)
def attach_receipt(company):
    document_id = upload_document(company.admin)["id"]
    # As the receipt of another entry, the document is visible to all three roles.
    path = create_entry_path(company)
    cash.create_cash_entry(company.admin, document_id=document_id)
    return ExampleRequest(f"{path}/receipt", {"document_id": document_id})


@allow_roles(*ACCOUNTING_ROLES)
def review_cash_entry(company):
    body = {"is_reviewed": True, "version": 1}
    return ExampleRequest(f"{create_entry_path(company)}/review", body)


@allow_roles(*CASH_ROLES)
def list_cash_entry_comments(company):
    return ExampleRequest(f"{create_entry_path(company)}/comments")


@allow_roles(*CASH_ROLES)
def create_cash_entry_comment(company):
    return ExampleRequest(f"{create_entry_path(company)}/comments", {"body": "What was this for?"})
