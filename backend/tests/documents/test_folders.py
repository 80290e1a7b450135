from tests.support.api import get_body, get_error, get_field_errors, get_items
from tests.support.documents import upload_document


def get_counts_by_path(client):
    folders = get_items(client.get("/document-folders"))
    return {folder["path"]: folder["document_count"] for folder in folders}


def create_folder(client, path):
    return get_body(client.post("/document-folders", path=path))


def move_folder(client, path, new_path):
    return client.post("/document-folders/move", path=path, new_path=new_path)


def test_counts_cover_the_visible_documents_of_subfolders(company):
    upload_document(company.admin, folder="Staff/Rules", visible_roles="employee")
    upload_document(company.admin, folder="Staff/Warnings")

    assert get_counts_by_path(company.admin) == {"Staff": 2, "Staff/Rules": 1, "Staff/Warnings": 1}
    assert get_counts_by_path(company.employee) == {"Staff": 1, "Staff/Rules": 1}


def test_folders_are_listed_in_tree_order(company):
    for path in ["Zoll", "bank 2", "bank/2027", "Ämter"]:
        create_folder(company.admin, path)

    paths = list(get_counts_by_path(company.admin))

    assert paths == ["Ämter", "bank", "bank/2027", "bank 2", "Zoll"]


def test_empty_folder_is_visible_to_its_creator_and_admins(company):
    create_folder(company.trustee, "Taxes")

    assert get_counts_by_path(company.trustee) == get_counts_by_path(company.admin) == {"Taxes": 0}
    assert get_counts_by_path(company.employee) == {}


def test_create_folder_normalizes_the_path(company):
    assert create_folder(company.admin, " /Taxes / / 2027/")["path"] == "Taxes/2027"


def test_create_folder_does_not_reveal_a_hidden_one(company):
    create_folder(company.admin, "Payroll")
    upload_document(company.admin, folder="Payroll")

    assert create_folder(company.employee, "Payroll")["document_count"] == 0


def test_move_folder_moves_exactly_its_subtree(company):
    upload_document(company.admin, folder="Tax/2026")
    create_folder(company.admin, "Tax/2027")
    upload_document(company.admin, folder="Taxi")

    get_body(move_folder(company.admin, "Tax", "VAT"))

    assert get_counts_by_path(company.admin) == {"VAT": 1, "VAT/2026": 1, "VAT/2027": 0, "Taxi": 1}


def test_move_folder_leaves_hidden_documents(company):
    upload_document(company.admin, folder="Staff")
    upload_document(company.employee, folder="Staff")

    get_body(move_folder(company.employee, "Staff", "Mine"))

    assert get_counts_by_path(company.admin) == {"Mine": 1, "Staff": 1}


def test_move_folder_rejects_its_own_subtree(company):
    create_folder(company.admin, "Tax")

    assert get_field_errors(move_folder(company.admin, "Tax", "Tax/Old")) == {"new_path": "invalid"}


def test_move_folder_rejects_an_existing_path(company):
    create_folder(company.admin, "Tax")
    create_folder(company.admin, "VAT")

    assert get_error(move_folder(company.admin, "Tax", "VAT")) == (409, "folder_exists")


def test_delete_folder_removes_empty_subfolders(company):
    create_folder(company.admin, "Tax/2027")

    get_body(company.admin.delete("/document-folders?path=Tax"))

    assert get_counts_by_path(company.admin) == {}


def test_delete_folder_rejects_a_folder_with_documents(company):
    upload_document(company.admin, folder="Tax/2027")

    assert get_error(company.admin.delete("/document-folders?path=Tax")) == (
        409,
        "folder_not_empty",
    )
