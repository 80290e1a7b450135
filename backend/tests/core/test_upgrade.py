"""Upgrades a database with data from the first revision to the latest, and runs the app on it."""

from dataclasses import replace
from pathlib import Path
from uuid import UUID

import pytest
from alembic import command
from sqlalchemy import text

from rappo.core.database import create_database_engine
from tests.support.api import ApiClient, get_body
from tests.support.cash import create_cash_entry, get_cash_book
from tests.support.database import create_alembic_config, create_temporary_database
from tests.support.timekeeping import get_week

AUDIT_KEY = "a" * 32
TOKEN = "session-token"
DATA_FILES_BY_REVISION = {"0001": "first_revision.sql", "0014": "revenue_day.sql"}
ID_NAMES = ("entity", "user", "membership", "employee", "model", "time_entry", "audit_event")
IDS = {f"{name}_id": str(UUID(int=number)) for number, name in enumerate(ID_NAMES, start=1)}


@pytest.fixture(scope="module")
def upgraded_engine():
    with create_temporary_database() as url:
        engine = create_database_engine(url)
        for revision, file_name in DATA_FILES_BY_REVISION.items():
            command.upgrade(create_alembic_config(url), revision)
            with engine.begin() as connection:
                statements = Path(__file__).with_name(file_name).read_text()
                connection.execute(text(statements), {**IDS, "token": TOKEN})
        command.upgrade(create_alembic_config(url), "head")
        yield engine
        engine.dispose()


@pytest.fixture
def admin(app, upgraded_engine, monkeypatch):
    settings = replace(app.extensions["settings"], audit_key=AUDIT_KEY)
    monkeypatch.setitem(app.extensions, "settings", settings)
    monkeypatch.setitem(app.extensions, "database_engine", upgraded_engine)
    client = ApiClient(app, TOKEN)
    client.switch_entity(IDS["entity_id"])
    return client


def test_upgrade_keeps_figures_of_approved_week(admin):
    week = get_week(admin, "2027-W09")

    assert (week["status"], week["worked_minutes"], week["balance_minutes"]) == (
        "approved",
        540,
        60,
    )


def test_upgrade_keeps_audit_chain_intact(admin):
    verification = get_body(admin.get("/audit-verification"))

    assert verification["is_intact"]


def test_upgrade_gives_employee_an_empty_profile(admin):
    employee = get_body(admin.get(f"/employees/{admin.employee_id}"))

    assert (employee["last_name"], employee["iban"]) == ("Keller", "")


def test_upgrade_keeps_revenue_split_by_type(admin):
    report = get_body(admin.get("/revenue/report", **{"from": "2027-02-01", "to": "2027-02-28"}))

    assert [total["amount"] for total in report["type_totals"]] == ["250.00"]


def test_upgrade_gives_entity_a_cash_book(admin):
    create_cash_entry(admin, "100.00")

    assert get_cash_book(admin)["balance"] == "100.00"
