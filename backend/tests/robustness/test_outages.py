import socket

import pytest
from redis import Redis, RedisError
from sqlalchemy.exc import SQLAlchemyError

from rappo.core.database import commit_transaction, create_database_engine
from rappo.core.redis_access import publish_after_commit
from tests.support.api import get_body, get_error
from tests.support.timekeeping import post_clock_event


@pytest.fixture
def closed_port():
    """A loopback port that is reserved but refuses connections."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


@pytest.fixture
def redis_outage(app, closed_port, monkeypatch):
    monkeypatch.setitem(app.extensions, "redis", Redis.from_url(f"redis://127.0.0.1:{closed_port}"))


@pytest.fixture
def database_outage(app, closed_port, monkeypatch):
    engine = create_database_engine(f"postgresql://127.0.0.1:{closed_port}/rappo")
    monkeypatch.setitem(app.extensions, "database_engine", engine)


def test_readiness_reports_available_redis(anonymous_client):
    assert get_body(anonymous_client.get("/ready")) == {"is_redis_available": True}


@pytest.mark.usefixtures("redis_outage")
def test_readiness_succeeds_without_redis(anonymous_client):
    assert get_body(anonymous_client.get("/ready")) == {"is_redis_available": False}


@pytest.mark.usefixtures("redis_outage")
def test_clock_event_is_stored_without_redis(company):
    get_body(post_clock_event(company.employee, "start", "2027-03-11 08:00"))

    assert get_body(company.employee.get("/clock"))["running_entry"]


@pytest.mark.usefixtures("database_outage")
def test_readiness_fails_without_database(anonymous_client):
    assert get_error(anonymous_client.get("/ready")) == (503, "service_unavailable")


@pytest.mark.usefixtures("database_outage")
def test_health_succeeds_without_database(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


@pytest.mark.parametrize(("error", "attempt_count"), [(RedisError, 1), (SQLAlchemyError, 2)])
def test_only_redis_failure_skips_later_messages(app, error, attempt_count):
    attempts = []

    def publish_message():
        attempts.append("attempt")
        raise error

    with app.app_context():
        publish_after_commit(publish_message)
        publish_after_commit(publish_message)
        commit_transaction()

    assert len(attempts) == attempt_count
