from sqlalchemy import Select, or_, select

from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission
from rappo.tasks.models import Task, TaskStatus


def select_visible_tasks(actor: Actor) -> Select[Task]:
    statement = select(Task).where(Task.entity_id == actor.entity_id)
    if actor.has_permission(Permission.READ_ALL_TASKS):
        return statement
    return statement.where(or_(Task.creator_id == actor.user_id, Task.assignee_id == actor.user_id))


def select_open_tasks(actor: Actor) -> Select[Task]:
    """Select the visible tasks that are not done."""
    return select_visible_tasks(actor).where(Task.status != TaskStatus.DONE)
