from rappo.core.api import Blueprint

blueprint = Blueprint("accounting", __name__)
