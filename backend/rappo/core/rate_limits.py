"""The rate limiter. It counts in process memory while Redis is unavailable."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from rappo.core.redis_access import REDIS_TIMEOUT_OPTIONS
from rappo.core.settings import Settings

limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True, swallow_errors=True)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = REDIS_TIMEOUT_OPTIONS
    app.config["RATELIMIT_KEY_PREFIX"] = settings.redis_namespace
    limiter.init_app(app)
