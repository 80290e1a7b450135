"""Production entry point of the worker and its scheduler: `celery --app rappo.worker:celery`."""

import os

from rappo.app import create_app
from rappo.core.jobs import celery
from rappo.core.settings import load_settings
from rappo.extraction.extractor import extract_proposal

__all__ = ["celery"]

create_app(load_settings(os.environ), extract_proposal)
