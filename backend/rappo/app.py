"""The application factory: the only place that wires the packages together."""

from flask import Flask, Response
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from rappo.absences.routes import blueprint as absences_blueprint
from rappo.accounting.routes import blueprint as accounting_blueprint
from rappo.accounts.routes import blueprint as accounts_blueprint
from rappo.accounts.sessions import login_manager
from rappo.approvals.routes import blueprint as approvals_blueprint
from rappo.cash.routes import blueprint as cash_blueprint
from rappo.core.api import TransactionalFlask, init_api
from rappo.core.database import init_database
from rappo.core.error_handlers import init_error_handlers
from rappo.core.health.routes import blueprint as health_blueprint
from rappo.core.jobs import init_jobs
from rappo.core.live import init_live_events
from rappo.core.logs.requests import init_request_logs
from rappo.core.mail.smtp import init_mail
from rappo.core.rate_limits import init_rate_limits
from rappo.core.redis_access import init_redis
from rappo.core.settings import Settings
from rappo.creditors.routes import blueprint as creditors_blueprint
from rappo.documents.routes import blueprint as documents_blueprint
from rappo.employees.routes import blueprint as employees_blueprint
from rappo.entities.authorization import authorize_request
from rappo.entities.routes import blueprint as entities_blueprint
from rappo.exports.routes import blueprint as exports_blueprint
from rappo.extraction.proposal import Extractor
from rappo.extraction.routes import blueprint as extraction_blueprint
from rappo.imports.routes import blueprint as imports_blueprint
from rappo.notifications.routes import blueprint as notifications_blueprint
from rappo.onboarding.routes import blueprint as onboarding_blueprint
from rappo.overview.audit_log.routes import blueprint as audit_log_blueprint
from rappo.overview.clients.routes import blueprint as clients_blueprint
from rappo.overview.home.routes import blueprint as home_blueprint
from rappo.overview.presence.routes import blueprint as presence_blueprint
from rappo.revenue.routes import blueprint as revenue_blueprint
from rappo.tasks.routes import blueprint as tasks_blueprint
from rappo.timekeeping.routes import blueprint as timekeeping_blueprint

MAX_JSON_BODY_BYTES = 1024 * 1024

BLUEPRINTS = [
    accounts_blueprint,
    entities_blueprint,
    employees_blueprint,
    timekeeping_blueprint,
    onboarding_blueprint,
    home_blueprint,
    clients_blueprint,
    exports_blueprint,
    imports_blueprint,
    documents_blueprint,
    notifications_blueprint,
    accounting_blueprint,
    extraction_blueprint,
    absences_blueprint,
    cash_blueprint,
    approvals_blueprint,
    tasks_blueprint,
    revenue_blueprint,
    creditors_blueprint,
    audit_log_blueprint,
    presence_blueprint,
    health_blueprint,
]
JOB_PACKAGES = [
    "rappo.core.mail",
    "rappo.accounts",
    "rappo.documents",
    "rappo.notifications",
    "rappo.extraction",
    "rappo.timekeeping",
    "rappo.exports",
]


def create_app(settings: Settings, extractor: Extractor | None = None) -> Flask:
    """Create the app. Only a process that runs jobs needs an `extractor`."""
    app = TransactionalFlask("rappo", static_folder=None)
    app.extensions["settings"] = settings
    app.extensions["extractor"] = extractor
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.proxy_count, x_proto=0)  # type: ignore[method-assign]
    if settings.cors_origins:
        origins = [origin.strip() for origin in settings.cors_origins.split(",")]
        CORS(app, origins=origins, max_age=3600)

    init_request_logs(app)
    init_database(app, settings.database_url)
    init_redis(app, settings.redis_url)
    init_jobs(app, settings, JOB_PACKAGES)
    init_live_events(app, settings)
    init_rate_limits(app, settings)
    init_mail(app)
    login_manager.init_app(app, add_context_processor=False)
    init_api(app, BLUEPRINTS)
    init_error_handlers(app)
    app.before_request(authorize_request)
    app.after_request(_add_security_headers)
    return app


def _add_security_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
