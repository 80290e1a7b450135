from rappo.core.api import Blueprint
from rappo.revenue.routes import days, types

blueprint = Blueprint("revenue", __name__)
blueprint.register_blueprint(days.blueprint)
blueprint.register_blueprint(types.blueprint)
