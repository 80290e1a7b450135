from rappo.employees.models import Employee
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change
from rappo.entities.permissions import Role


def publish_employee_change(employee: Employee, resource: str) -> None:
    """Publish a change to the members who see `employee`."""
    audience = Audience(
        roles=[Role.ADMIN, Role.TRUSTEE],
        user_ids=[employee.membership.user_id],
        manager_location_ids=employee.membership.location_ids,
    )
    publish_change(employee.entity_id, resource, audience)
