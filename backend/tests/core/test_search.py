import pytest
from sqlalchemy import select, text

from rappo.cash.models import CashEntry
from rappo.core.search import build_search_filter
from rappo.creditors.models import CreditorInvoice
from rappo.documents.models import Document
from rappo.tasks.models import Task
from tests.support.tasks import create_task, list_task_titles


@pytest.mark.parametrize("model", [Task, Document, CashEntry, CreditorInvoice])
def test_search_filter_matches_its_index(app, model):
    engine = app.extensions["database_engine"]
    statement = select(model.id).where(build_search_filter("zebra", model)).compile(engine)

    with engine.begin() as connection:
        connection.execute(text("SET LOCAL enable_seqscan = off"))
        plan = connection.exec_driver_sql(f"EXPLAIN {statement}", statement.params).scalars().all()

    assert f"ix_{model.__tablename__}_search" in " ".join(plan)


@pytest.mark.parametrize("word", ["10%", "a_b", "a\\b", "10\N{FULLWIDTH PERCENT SIGN}"])
def test_search_matches_wildcards_literally(company, word):
    create_task(company.admin, title=f"Check {word}")
    create_task(company.admin, title="Check 100 a-b ab")

    assert list_task_titles(company.admin, search=word) == [f"Check {word}"]
