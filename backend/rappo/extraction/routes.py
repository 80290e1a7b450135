from uuid import UUID

from rappo.core.api import Blueprint, Payload
from rappo.core.records import get_record
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission
from rappo.extraction import queries, schemas, services
from rappo.extraction.models import Extraction

blueprint = Blueprint("extraction", __name__)


@blueprint.post("/extract")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.arguments(schemas.ExtractionCreateSchema)
@blueprint.response(200, schemas.ExtractionSchema)
def extract_document(payload: Payload) -> Extraction:
    """Read a document and wait up to 12 s for the result."""
    return services.extract_document(get_actor(), **payload)


@blueprint.post("/extractions")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.arguments(schemas.ExtractionCreateSchema)
@blueprint.response(202, schemas.ExtractionSchema)
def start_extraction(payload: Payload) -> Extraction:
    """Read a document in the background."""
    return services.start_extraction(get_actor(), **payload)


@blueprint.get("/extractions/<uuid:extraction_id>")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.response(200, schemas.ExtractionSchema)
def get_extraction(extraction_id: UUID) -> Extraction:
    return get_record(queries.select_visible_extractions(get_actor()), extraction_id)
