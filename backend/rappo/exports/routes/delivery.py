from uuid import UUID

from flask import Response, render_template, request

from rappo.accounts.rate_limits import get_user_key
from rappo.accounts.sessions import get_current_user
from rappo.core.api import Blueprint, Payload
from rappo.core.downloads import BINARY_SCHEMA, stream_file
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema, fetch_page
from rappo.core.rate_limits import limiter
from rappo.core.records import get_record
from rappo.core.route_access import allow_anonymous, allow_without_entity
from rappo.core.translations import Language, translate_section
from rappo.entities.authorization import get_actor
from rappo.exports import download_links, queries
from rappo.exports.events import audit_export
from rappo.exports.models import Export
from rappo.exports.schemas import ExportSchema

blueprint = Blueprint("export_delivery", __name__)

document_invalid_link_page = blueprint.alt_response(
    410, schema={"type": "string"}, content_type="text/html"
)


@blueprint.get("/exports")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(ExportSchema))
def list_exports(query: Payload) -> Page[Export]:
    """List the caller's exports of the entity and of their personal data, newest first."""
    statement = queries.select_recent_exports(get_actor())
    return fetch_page(statement, queries.EXPORT_SORT_COLUMNS, descending=True, **query)


@blueprint.get("/exports/<uuid:export_id>")
@allow_without_entity
@blueprint.response(200, ExportSchema)
def get_export(export_id: UUID) -> Export:
    return get_record(queries.select_visible_exports(get_current_user()), export_id)


@blueprint.get("/exports/<uuid:export_id>/file")
@allow_without_entity
@blueprint.response(200, BINARY_SCHEMA, content_type="*/*")
def get_export_file(export_id: UUID) -> Response:
    return _download_export(download_links.get_finished_export(get_current_user(), export_id))


@blueprint.post("/exports/<uuid:export_id>/mail")
@allow_without_entity
@limiter.limit("300 per hour", key_func=get_user_key)
@blueprint.response(202)
def mail_export_link(export_id: UUID) -> None:
    """Mail the caller a single-use download link."""
    download_links.mail_download_link(get_current_user(), export_id)


@blueprint.get("/links/export")
@allow_anonymous
@blueprint.response(200, {"type": "string"}, content_type="text/html")
@document_invalid_link_page
def get_export_link_page() -> Response:
    """Show a download button for the query's `token`, which stays unused."""
    export = download_links.find_linked_export(request.args.get("token", ""), redeem=False)
    if export is None:
        return _render_invalid_link_page()
    return _render_page("link_page", export.user.language, name=export.file_name)


@blueprint.post("/links/export")
@allow_anonymous
@blueprint.response(200, BINARY_SCHEMA, content_type="*/*")
@document_invalid_link_page
def redeem_export_link() -> Response:
    """Download the export of the query's `token`, once."""
    export = download_links.find_linked_export(request.args.get("token", ""), redeem=True)
    return _download_export(export) if export else _render_invalid_link_page()


def _download_export(export: Export) -> Response:
    audit_export(export, "downloaded")
    return stream_file(export.storage_key, export.mime, export.file_name, export.size_bytes)


def _render_invalid_link_page() -> Response:
    language = Language(request.accept_languages.best_match(list(Language), default=Language.DE))
    response = _render_page("invalid_link_page", language)
    response.status_code = 410
    return response


def _render_page(section: str, language: Language, **values: str) -> Response:
    texts = translate_section("rappo.exports", section, language, **values)
    return Response(render_template("download_card.html", language=language, **texts))
