from rappo.documents.live import build_document_audience
from rappo.entities.live import publish_change
from rappo.extraction.models import Extraction


def publish_extraction_change(extraction: Extraction) -> None:
    audience = build_document_audience([extraction.document])
    publish_change(extraction.entity_id, "extractions", audience)
