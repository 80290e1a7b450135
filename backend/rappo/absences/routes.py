from rappo.core.api import Blueprint

blueprint = Blueprint("absences", __name__)
