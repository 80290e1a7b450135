from rappo.core.api import Blueprint

blueprint = Blueprint("revenue", __name__)
