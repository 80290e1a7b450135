from tests.access.table import ALL_ROLES, ExampleRequest, allow_roles
from tests.support.api import get_body
from tests.support.documents import build_upload_options, upload_document

READER_ROLES = ("admin", "trustee", "employee")


def create_shared_document_path(company):
    """The trustee uploads a document and shares it with employees."""
    return f"/documents/{upload_document(company.trustee, visible_roles='employee')['id']}"


@allow_roles(*ALL_ROLES)
def list_documents(company):
    return ExampleRequest("/documents")


@allow_roles(*ALL_ROLES)
def create_document(company):
    return ExampleRequest("/documents", options=build_upload_options())


@allow_roles(*READER_ROLES)
def get_document(company):
    return ExampleRequest(create_shared_document_path(company))


@allow_roles(*READER_ROLES)
def get_document_file(company):
    return ExampleRequest(f"{create_shared_document_path(company)}/file")


@allow_roles(*READER_ROLES)
def get_document_thumbnail(company):
    return ExampleRequest(f"{create_shared_document_path(company)}/thumbnail")


@allow_roles(*READER_ROLES)
def get_document_page(company):
    return ExampleRequest(f"{create_shared_document_path(company)}/pages/1")


@allow_roles("admin", "trustee")
def update_document(company):
    return ExampleRequest(create_shared_document_path(company), {"version": 1, "name": "new.pdf"})


@allow_roles("admin")
def delete_document(company):
    return ExampleRequest(create_shared_document_path(company))


@allow_roles(*ALL_ROLES)
def list_folders(company):
    return ExampleRequest("/document-folders")


@allow_roles(*ALL_ROLES)
def create_folder(company):
    return ExampleRequest("/document-folders", {"path": "Taxes"})


@allow_roles("admin", "trustee")
def move_folder(company):
    upload_document(company.trustee, folder="Taxes", visible_roles="employee")
    return ExampleRequest("/document-folders/move", {"path": "Taxes", "new_path": "VAT"})


@allow_roles("admin", "trustee")
def delete_folder(company):
    get_body(company.trustee.post("/document-folders", path="Taxes"))
    return ExampleRequest("/document-folders?path=Taxes")
