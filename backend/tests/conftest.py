import gc
import os
from datetime import UTC, datetime
from functools import partial
from unittest.mock import patch
from uuid import uuid4

import hypothesis
import pytest
import time_machine
from alembic import command
from argon2 import PasswordHasher
from argon2.profiles import CHEAPEST

from rappo.app import create_app
from rappo.core.jobs import celery
from rappo.core.settings import Settings
from rappo.extraction.extractor import extract_proposal
from tests.support.api import ApiClient
from tests.support.company import Company
from tests.support.database import create_alembic_config, create_temporary_database
from tests.support.live_events import LiveEventListener
from tests.support.mailbox import Mailbox
from tests.support.translations import list_untranslated_keys

# Thursday of 2027-W10, 14:00 in Zurich.
START_TIME = datetime(2027, 3, 11, 13, tzinfo=UTC)

# Each full collection scans the objects of all imported libraries.
gc.set_threshold(50_000)
hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="module", autouse=True)
def module_clock():
    """Module fixtures run before `clock`, and would otherwise sign in at the real time."""
    with time_machine.travel(START_TIME, tick=False):
        yield


@pytest.fixture(autouse=True)
def clock():
    """Start every test at `START_TIME`. `clock.shift` and `clock.move_to` change the time."""
    with time_machine.travel(START_TIME) as traveller:
        yield traveller


@pytest.fixture(scope="session", autouse=True)
def cheap_password_hashing():
    """Nearly every test creates accounts, and the real parameters are slow by design."""
    with patch("rappo.accounts.passwords._hasher", PasswordHasher.from_parameters(CHEAPEST)):
        yield


@pytest.fixture(autouse=True)
def preview_size(monkeypatch):
    """Every upload renders a preview, which is slow at its real size."""
    monkeypatch.setattr("rappo.documents.previews.PAGE_EDGE_PIXELS", 20)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        command.upgrade(create_alembic_config(url), "head")
        yield url


@pytest.fixture(scope="session")
def mailbox():
    mailbox = Mailbox()
    mailbox.controller.start()
    yield mailbox
    mailbox.controller.stop()


@pytest.fixture(scope="session")
def app(database_url, mailbox, tmp_path_factory):
    """The app on a migrated database. Jobs run in the request's thread, after its commit."""
    settings = Settings(
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/1"),
        redis_namespace=f"rappo-test-{uuid4().hex}",
        storage_url=str(tmp_path_factory.mktemp("storage")),
        smtp_url=mailbox.url,
        mail_sender="Rappo <rappo@example.com>",
        public_url="https://rappo.example.com",
        secret_key=uuid4().hex,
        audit_key=uuid4().hex,
    )
    app = create_app(settings, extract_proposal)
    app.config["PROPAGATE_EXCEPTIONS"] = True
    celery.conf.update(task_always_eager=True, task_eager_propagates=True)
    yield app
    untranslated_keys = list_untranslated_keys(app)
    app.extensions["database_engine"].dispose()
    assert untranslated_keys == []


@pytest.fixture(scope="session")
def live_events(app):
    return LiveEventListener(app)


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture(scope="session")
def create_company(app, mailbox):
    return partial(Company, app, mailbox)


@pytest.fixture
def company(create_company):
    return create_company()
