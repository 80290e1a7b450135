from rappo.core.api import Blueprint

blueprint = Blueprint("audit_log", __name__)
