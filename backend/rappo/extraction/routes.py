from rappo.core.api import Blueprint

blueprint = Blueprint("extraction", __name__)
