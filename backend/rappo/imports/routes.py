from rappo.core.api import Blueprint

blueprint = Blueprint("imports", __name__)
