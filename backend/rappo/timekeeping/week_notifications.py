"""Notifications about a week. They omit the approver's comment, which may mention health."""

from typing import Any

from rappo.core.dates import format_week
from rappo.entities.actor import Actor
from rappo.entities.audiences import Audience
from rappo.entities.permissions import Role
from rappo.notifications.services import dismiss_notifications, notify_members
from rappo.timekeeping.models import Week


def notify_approvers(actor: Actor, week: Week) -> None:
    location_ids = week.employee.membership.location_ids
    audience = Audience(roles=[Role.ADMIN], manager_location_ids=location_ids)
    _notify_audience(actor, audience, week, "week_submitted")


def dismiss_approver_notifications(week: Week) -> None:
    dismiss_notifications("week_submitted", _build_link(week))


def notify_employee(actor: Actor, week: Week, kind: str) -> None:
    audience = Audience(user_ids=[week.employee.membership.user_id])
    _notify_audience(actor, audience, week, kind)


def _notify_audience(actor: Actor, audience: Audience, week: Week, kind: str) -> None:
    week_number = week.start_date.isocalendar().week
    notify_members(actor, audience, kind, _build_link(week), week_number=week_number)


def _build_link(week: Week) -> dict[str, Any]:
    return {
        "purpose": "week",
        "id": week.id,
        "employee_id": week.employee_id,
        "week": format_week(week.start_date),
    }
