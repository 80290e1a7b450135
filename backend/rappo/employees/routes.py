from rappo.core.api import Blueprint, Payload
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema, fetch_page
from rappo.employees import queries, schemas
from rappo.employees.models import Employee
from rappo.entities.authorization import get_actor

blueprint = Blueprint("employees", __name__)


@blueprint.get("/employees")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.EmployeeSchema))
def list_employees(query: Payload) -> Page[Employee]:
    statement = queries.select_visible_employees(get_actor())
    return fetch_page(statement, queries.EMPLOYEE_SORT_COLUMNS, **query)
