from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select

from rappo.accounting.models import MonthClose
from rappo.accounting.month_locks import can_close_month, find_month_close
from rappo.accounts.models import User
from rappo.core.database import session
from rappo.core.dates import get_month_end
from rappo.entities.actor import Actor
from rappo.entities.models import Entity, Industry, Membership
from rappo.entities.permissions import Role
from rappo.entities.queries import select_user_memberships
from rappo.overview.clients.open_items import OpenItem, OpenItemKind, fetch_open_items

KINDS_BY_URGENCY = list(OpenItemKind)
CHECKLIST_KINDS = [
    OpenItemKind.WEEKS_NOT_APPROVED,
    OpenItemKind.REVENUE_DAYS_MISSING,
    OpenItemKind.RECEIPTS_MISSING,
    OpenItemKind.RECEIPTS_UNREVIEWED,
    OpenItemKind.INVOICES_TO_CHECK,
    OpenItemKind.PROFILE_CHANGES,
]


@dataclass(frozen=True)
class Client:
    id: UUID
    name: str
    industry: Industry
    canton: str
    is_month_closed: bool
    open_items: list[OpenItem]

    @property
    def is_ready_to_close(self) -> bool:
        has_checklist_items = any(item.kind in CHECKLIST_KINDS for item in self.open_items)
        return not self.is_month_closed and not has_checklist_items


@dataclass(frozen=True)
class MonthChecklist:
    items: list[OpenItem]
    close: MonthClose | None
    can_close: bool


def list_clients(user: User, month: date) -> list[Client]:
    """Return the entities that `user` is admin or trustee of, most urgent first."""
    month_closes = select(MonthClose).where(
        MonthClose.entity_id == Entity.id, MonthClose.month >= month
    )
    entities = session.execute(
        select_user_memberships(user)
        .where(Membership.role.in_([Role.ADMIN, Role.TRUSTEE]))
        .join(Membership.entity)
        .with_only_columns(
            Entity.id, Entity.name, Entity.industry, Entity.canton, month_closes.exists()
        )
        .order_by(Entity.name)
    ).all()
    entity_ids = [entity.id for entity in entities]
    items = fetch_open_items(user.id, entity_ids, month, get_month_end(month))
    clients = [
        Client(*entity, sorted(items[entity.id].values(), key=_get_urgency_rank))
        for entity in entities
    ]
    return sorted(
        clients,
        key=lambda client: (not client.open_items, [*map(_get_urgency_rank, client.open_items)]),
    )


def build_month_checklist(actor: Actor, month: date) -> MonthChecklist:
    items = fetch_open_items(actor.user_id, [actor.entity_id], month, get_month_end(month))
    close = find_month_close(actor.entity_id, month)
    return MonthChecklist(
        items=[items[actor.entity_id].get(kind, OpenItem(kind)) for kind in CHECKLIST_KINDS],
        close=close,
        can_close=close is None and can_close_month(actor, month),
    )


def _get_urgency_rank(item: OpenItem) -> tuple[int, int]:
    return KINDS_BY_URGENCY.index(item.kind), -item.count
