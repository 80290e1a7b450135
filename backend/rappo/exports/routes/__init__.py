from rappo.core.api import Blueprint
from rappo.exports.routes import creation, delivery

blueprint = Blueprint("exports", __name__)
blueprint.register_blueprint(creation.blueprint)
blueprint.register_blueprint(delivery.blueprint)
