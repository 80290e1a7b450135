from rappo.core.api import Blueprint

blueprint = Blueprint("notifications", __name__)
