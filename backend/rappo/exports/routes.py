from rappo.core.api import Blueprint

blueprint = Blueprint("exports", __name__)
