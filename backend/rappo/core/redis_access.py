"""Redis holds nothing that cannot be lost, so its failure must neither fail nor stall a request."""

from collections.abc import Callable
from typing import Any

from celery.exceptions import OperationalError as BrokerError
from flask import Flask, current_app, g
from redis import Redis, RedisError

from rappo.core.database import run_after_commit

# Without socket timeouts, an unresponsive Redis blocks its clients indefinitely.
REDIS_TIMEOUT_OPTIONS: dict[str, Any] = {"socket_timeout": 1, "socket_connect_timeout": 1}


def init_redis(app: Flask, redis_url: str) -> None:
    app.extensions["redis"] = Redis.from_url(redis_url, **REDIS_TIMEOUT_OPTIONS)


def get_redis() -> Redis:
    redis: Redis = current_app.extensions["redis"]
    return redis


def publish_after_commit(publish_message: Callable[[], object]) -> None:
    """Like `run_after_commit`, but a Redis failure skips the later messages of the request or job.

    Each of them would otherwise wait for its own socket timeout.
    """

    def publish_unless_failed() -> None:
        if g.get("has_publish_failed"):
            return
        try:
            publish_message()
        except (RedisError, BrokerError, OSError):
            g.has_publish_failed = True
            raise

    run_after_commit(publish_unless_failed)
