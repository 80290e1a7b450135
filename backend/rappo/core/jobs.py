"""Celery set-up. Job state lives in PostgreSQL, so a lost message only delays a job."""

from collections.abc import Callable
from datetime import timedelta
from enum import IntEnum
from functools import wraps
from typing import Any

from celery import Celery, Task
from flask import Flask

from rappo.core.database import commit_transaction
from rappo.core.redis_access import REDIS_TIMEOUT_OPTIONS, publish_after_commit
from rappo.core.settings import Settings

celery = Celery("rappo")


class JobPriority(IntEnum):
    """Priority steps of Celery's Redis transport. The lowest value runs first."""

    INTERACTIVE = 0
    DEFAULT = 3
    BATCH = 6


def init_jobs(app: Flask, settings: Settings, job_packages: list[str]) -> None:
    """Configure Celery. The worker imports the `jobs` module of each of `job_packages`."""
    celery.autodiscover_tasks(job_packages, related_name="jobs")
    celery.conf.update(
        flask_app=app,
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "max_retries": 0,
            **REDIS_TIMEOUT_OPTIONS,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
        task_default_priority=JobPriority.DEFAULT,
        # A prefetched job would run before one of higher priority that arrives later.
        worker_disable_prefetch=True,
    )


def define_job(
    *, interval: timedelta | None = None, timeout_seconds: int = 120
) -> Callable[[Callable[..., None]], "Task[..., None]"]:
    """Register a function as a job that runs in an app context and commits when it returns.

    With `interval`, the scheduler also runs it periodically.
    """

    def register_job(function: Callable[..., None]) -> "Task[..., None]":
        @wraps(function)
        def run_job(*args: Any) -> None:
            with celery.conf["flask_app"].app_context():
                function(*args)
                commit_transaction()

        name = f"{function.__module__}.{function.__name__}"
        if interval:
            celery.conf.beat_schedule[name] = {
                "task": name,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
        return celery.task(
            name=name, soft_time_limit=timeout_seconds, time_limit=timeout_seconds + 5
        )(run_job)

    return register_job


def enqueue_job(job: "Task[..., None]", *args: Any, **options: Any) -> None:
    """Publish `job` after the commit. `options` are those of Celery's `apply_async`."""
    publish_after_commit(lambda: job.apply_async(args, **options))
