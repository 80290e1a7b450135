from rappo.core.api import Blueprint

blueprint = Blueprint("tasks", __name__)
