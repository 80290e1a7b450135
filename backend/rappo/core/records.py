"""Base classes and lookups that every resource shares."""

from collections.abc import Mapping
from functools import cache
from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import BindParameter, ForeignKey, Select, bindparam, func, select
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from rappo.core.database import Base, session
from rappo.core.errors import ConflictError, NotFoundError


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)

    def __init__(self, id: UUID | None = None, **values: Any) -> None:
        super().__init__(id=id or uuid4(), **values)


class EntityRecord(Record):
    __abstract__ = True

    entity_id: Mapped[UUID] = mapped_column(ForeignKey("entity.id"), sort_order=-1)


class Versioned:
    """Optimistic locking: each UPDATE increments `version` and fails if the row has changed."""

    version: Mapped[int] = mapped_column()

    @declared_attr.directive
    @classmethod
    def __mapper_args__(cls) -> dict[str, Any]:
        return {"version_id_col": cls.version}


RecordT = TypeVar("RecordT", bound=Record)

LOCK_ID = func.hashtextextended(bindparam("key"), 0)
EXCLUSIVE_LOCK_STATEMENT = select(func.pg_advisory_xact_lock(LOCK_ID))
SHARED_LOCK_STATEMENT = select(func.pg_advisory_xact_lock_shared(LOCK_ID))


def insert_record(record: RecordT) -> RecordT:
    session.add(record)
    session.flush()
    return record


def select_record(
    statement: Select[RecordT], record_id: UUID | BindParameter[UUID], *, lock: bool = False
) -> Select[RecordT]:
    """Select the row of `statement` with `record_id`. `lock` holds it until the commit."""
    model = _get_model(statement)
    if lock:
        statement = statement.with_for_update(of=model, key_share=True)
        statement = statement.execution_options(populate_existing=True)
    return statement.where(model.id == record_id)


def find_record(statement: Select[RecordT], record_id: UUID) -> RecordT | None:
    return session.scalars(select_record(statement, record_id)).one_or_none()


def get_record(statement: Select[RecordT], record_id: UUID, *, lock: bool = False) -> RecordT:
    record = session.scalars(select_record(statement, record_id, lock=lock)).one_or_none()
    if record is None:
        raise build_not_found_error(statement, record_id)
    return record


def build_not_found_error(statement: Select[RecordT], record_id: UUID) -> NotFoundError:
    return NotFoundError(f"{_get_model(statement).__tablename__} {record_id} not found")


def _get_model(statement: Select[RecordT]) -> type[RecordT]:
    model: type[RecordT] = statement.column_descriptions[0]["entity"]
    return model


def find_created_record(statement: Select[RecordT], record_id: UUID | None) -> RecordT | None:
    """Return the result of an earlier create request with the same client-generated id."""
    if record_id is None:
        return None
    # A concurrent request with the same id waits here until the first one has committed.
    acquire_lock(str(record_id))
    # Nearly every id is new, which a lookup by primary key shows faster than `statement`.
    if session.scalar(_select_id(_get_model(statement)), {"id": record_id}) is None:
        return None
    return find_record(statement, record_id)


@cache
def _select_id(model: type[Record]) -> Select[UUID]:
    return select(model.id).where(model.id == bindparam("id"))


def acquire_lock(key: str, *, shared: bool = False) -> None:
    """Hold an advisory lock on `key` until the transaction ends."""
    session.execute(SHARED_LOCK_STATEMENT if shared else EXCLUSIVE_LOCK_STATEMENT, {"key": key})


def check_version(current_version: int, expected_version: int) -> None:
    if current_version != expected_version:
        raise ConflictError(
            "version_conflict",
            f"version is {current_version}, expected {expected_version}",
            version=current_version,
        )


def apply_changes(record: Base, values: Mapping[str, Any]) -> dict[str, dict[str, Any]]:
    """Write `values` to `record`, and return the old and new value of each changed attribute."""
    changes = {}
    for name, new_value in values.items():
        old_value = getattr(record, name)
        if old_value != new_value:
            changes[name] = {"old": old_value, "new": new_value}
            setattr(record, name, new_value)
    session.flush()
    return changes
