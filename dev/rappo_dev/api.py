"""Development entry point of the API."""

import os

from rappo.app import create_app
from rappo.core.settings import load_settings

app = create_app(load_settings(os.environ))
