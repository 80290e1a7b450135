from collections.abc import Collection

from sqlalchemy import ColumnElement

from rappo.documents.models import Document
from rappo.entities.live import build_audience, publish_change
from rappo.entities.permissions import Role

RESOURCE = "documents"


def build_document_audience(documents: Collection[Document]) -> ColumnElement[bool]:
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
    return build_audience(roles=roles, user_ids=user_ids, manager_location_ids=location_ids)


def publish_document_change(document: Document) -> None:
    publish_change(document.entity_id, RESOURCE, build_document_audience([document]))
