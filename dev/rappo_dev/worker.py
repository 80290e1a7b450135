"""Development entry point of the worker and its scheduler."""

import os
from pathlib import Path

from rappo.app import create_app
from rappo.core.jobs import celery
from rappo.core.settings import load_settings
from rappo_dev.extractor_stub import create_extractor

create_app(load_settings(os.environ), create_extractor(os.environ.get("EXTRACTOR_STUB")))
celery.conf.beat_schedule_filename = str(Path(os.environ["MAIL_DIRECTORY"]).with_name("schedule"))
