"""Production entry point of the worker and its scheduler: `celery --app rappo.worker:celery`."""

import logging
import os

from celery.signals import setup_logging, task_prerun

from rappo.app import create_app
from rappo.core.jobs import celery
from rappo.core.logs.formatting import configure_logging, request_id
from rappo.core.settings import load_settings
from rappo.extraction.extractor import extract_proposal

__all__ = ["celery"]


@setup_logging.connect
def configure_worker_logging(loglevel: int, **_arguments: object) -> None:
    configure_logging(loglevel)


@task_prerun.connect
def set_request_id(task_id: str, **_arguments: object) -> None:
    request_id.set(task_id)


# Covers what Celery logs before it sends `setup_logging`.
configure_logging(logging.WARNING)
create_app(load_settings(os.environ), extract_proposal)
