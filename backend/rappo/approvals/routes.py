from rappo.core.api import Blueprint

blueprint = Blueprint("approvals", __name__)
