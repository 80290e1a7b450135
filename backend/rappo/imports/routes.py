from io import BytesIO

from flask import Response, request, send_file

from rappo.accounts.rate_limits import get_user_key
from rappo.core.api import Blueprint, Payload
from rappo.core.downloads import BINARY_SCHEMA
from rappo.core.errors import ApiError
from rappo.core.rate_limits import limiter
from rappo.documents.schemas import UploadSchema
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission
from rappo.imports import employees, revenue, schemas
from rappo.imports.employee_rows import EmployeeRow
from rappo.imports.plans import ImportPlan
from rappo.imports.revenue_rows import RevenuePlan

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024
XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

blueprint = Blueprint("imports", __name__)
limit_uploads = limiter.shared_limit("60 per 15 minutes", "imports", key_func=get_user_key)


class ImportFileTooLargeError(ApiError):
    status_code = 413

    def __init__(self) -> None:
        super().__init__("import_file_too_large", f"file exceeds {MAX_FILE_BYTES} bytes")


@blueprint.before_request
def apply_body_limit() -> None:
    request.max_content_length = MAX_BODY_BYTES
    if (request.content_length or 0) > MAX_BODY_BYTES:
        raise ImportFileTooLargeError


@blueprint.get("/imports/employees/template")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.ImportQuerySchema, location="query")
@blueprint.response(200, BINARY_SCHEMA, content_type=XLSX_MIME_TYPE)
def get_employee_import_template(query: Payload) -> Response:
    return _send_template(employees.build_employee_template(get_actor(), **query), "employees.xlsx")


@blueprint.post("/imports/employees/preview")
@require_permission(Permission.MANAGE_ENTITY)
@limit_uploads
@blueprint.arguments(schemas.ImportQuerySchema, location="query")
@blueprint.arguments(UploadSchema, location="files")
@blueprint.response(200, schemas.EmployeeImportPreviewSchema)
def preview_employee_import(query: Payload, files: Payload) -> ImportPlan[EmployeeRow]:
    return employees.plan_employee_import(get_actor(), _read_upload(files), **query)


@blueprint.post("/imports/employees")
@require_permission(Permission.MANAGE_ENTITY)
@limiter.limit("10 per hour", key_func=get_user_key)
@blueprint.arguments(schemas.ImportQuerySchema, location="query")
@blueprint.arguments(UploadSchema, location="files")
@blueprint.response(200, schemas.ImportResultSchema)
def import_employees(query: Payload, files: Payload) -> ImportPlan[EmployeeRow]:
    """Invite the new employees of the file, or nobody if any row has an error."""
    return employees.import_employees(get_actor(), _read_upload(files), **query)


@blueprint.get("/imports/revenue/template")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.ImportQuerySchema, location="query")
@blueprint.response(200, BINARY_SCHEMA, content_type=XLSX_MIME_TYPE)
def get_revenue_import_template(query: Payload) -> Response:
    return _send_template(revenue.build_revenue_template(get_actor(), **query), "revenue.xlsx")


@blueprint.post("/imports/revenue/preview")
@require_permission(Permission.MANAGE_ENTITY)
@limit_uploads
@blueprint.arguments(schemas.ImportQuerySchema, location="query")
@blueprint.arguments(UploadSchema, location="files")
@blueprint.response(200, schemas.RevenueImportPreviewSchema)
def preview_revenue_import(query: Payload, files: Payload) -> RevenuePlan:
    return revenue.plan_revenue_import(get_actor(), _read_upload(files), **query)


@blueprint.post("/imports/revenue")
@require_permission(Permission.MANAGE_ENTITY)
@limit_uploads
@blueprint.arguments(schemas.ImportQuerySchema, location="query")
@blueprint.arguments(UploadSchema, location="files")
@blueprint.response(200, schemas.ImportResultSchema)
def import_revenue(query: Payload, files: Payload) -> RevenuePlan:
    """Add the new days of the file, or none if any row has an error."""
    return revenue.import_revenue(get_actor(), _read_upload(files), **query)


def _read_upload(files: Payload) -> bytes:
    data: bytes = files["file"].read()
    if len(data) > MAX_FILE_BYTES:
        raise ImportFileTooLargeError
    return data


def _send_template(data: bytes, file_name: str) -> Response:
    return send_file(BytesIO(data), XLSX_MIME_TYPE, as_attachment=True, download_name=file_name)
