from collections.abc import Collection

from rappo.documents.models import Document
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change
from rappo.entities.permissions import Role

RESOURCE = "documents"


def build_document_audience(documents: Collection[Document]) -> Audience:
    """Match the members who uploaded or can see one of `documents`."""
    roles = {Role.ADMIN}
    user_ids = set()
    location_ids = set()
    for document in documents:
        user_ids |= {document.uploaded_by, *document.visible_user_ids, *document.approver_ids}
        for role in map(Role, document.visible_roles):
            if role is not Role.MANAGER or not document.is_claimed:
                roles.add(role)
            elif document.location_id:
                location_ids.add(document.location_id)
    return Audience(roles=roles, user_ids=user_ids, manager_location_ids=location_ids)


def publish_document_change(document: Document) -> None:
    publish_change(document.entity_id, RESOURCE, build_document_audience([document]))
