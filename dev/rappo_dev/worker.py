"""Development entry point of the worker and its scheduler."""

import os
from pathlib import Path

import rappo_dev.api  # noqa: F401  (creates the app in which jobs run)
from rappo.core.jobs import celery

celery.conf.beat_schedule_filename = str(Path(os.environ["MAIL_DIRECTORY"]).with_name("schedule"))
