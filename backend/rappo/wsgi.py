"""Production entry point of the API: `gunicorn rappo.wsgi:app`."""

import os

from rappo.app import create_app
from rappo.core.settings import load_settings

app = create_app(load_settings(os.environ))
