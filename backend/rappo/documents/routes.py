from rappo.core.api import Blueprint

blueprint = Blueprint("documents", __name__)
