from rappo.core.api import Blueprint

blueprint = Blueprint("cash", __name__)
