from rappo.core.api import Blueprint

blueprint = Blueprint("creditors", __name__)
