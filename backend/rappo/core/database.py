"""The declarative base, the session of the current app context and its transaction."""

import enum
import logging
from collections.abc import Callable
from datetime import datetime
from typing import Any, ClassVar, cast

from flask import Flask, current_app, g
from sqlalchemy import DateTime, Engine, Enum, MetaData, Text, create_engine, event, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session
from werkzeug.local import LocalProxy

from rappo.core.uuid_parsing import register_uuid_parser

logger = logging.getLogger(__name__)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg2"),
        pool_pre_ping=True,
        pool_size=10,
        executemany_mode="values_plus_batch",
        # Bound parameters hold personal data, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC", "connect_timeout": 5},
    )
    event.listen(engine, "connect", register_uuid_parser)
    return engine


def init_database(app: Flask, database_url: str) -> None:
    app.extensions["database_engine"] = create_database_engine(database_url)
    app.teardown_appcontext(_close_session)


def _get_session() -> Session:
    if "session" not in g:
        g.session = Session(current_app.extensions["database_engine"], expire_on_commit=False)
    return cast(Session, g.session)


def _close_session(_error: BaseException | None) -> None:
    if "session" in g:
        g.pop("session").close()


# `session.info` holds the state of the current transaction, and is cleared when that ends.
session = cast(Session, LocalProxy(_get_session))


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the transaction has committed. Its failure is logged, not raised."""
    session.info.setdefault("commit_callbacks", []).append(callback)


def commit_transaction() -> None:
    run_commit_callbacks(commit_without_callbacks())


def commit_without_callbacks() -> list[Callable[[], object]]:
    """Commit, and return the callbacks that the caller must pass to `run_commit_callbacks`."""
    session.commit()
    callbacks: list[Callable[[], object]] = session.info.get("commit_callbacks", [])
    session.info.clear()
    return callbacks


def run_commit_callbacks(callbacks: list[Callable[[], object]]) -> None:
    for callback in callbacks:
        try:
            callback()
        except Exception:
            logger.exception("after-commit callback failed")


def roll_back_transaction() -> None:
    session.rollback()
    session.info.clear()
