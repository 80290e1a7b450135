from rappo.core.api import Blueprint

blueprint = Blueprint("presence", __name__)
