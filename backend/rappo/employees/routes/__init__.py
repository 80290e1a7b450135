from rappo.core.api import Blueprint
from rappo.employees.routes import staff, work_calendar

blueprint = Blueprint("employees", __name__)
blueprint.register_blueprint(staff.blueprint)
blueprint.register_blueprint(work_calendar.blueprint)
