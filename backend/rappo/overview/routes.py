from rappo.core.api import Blueprint, Payload
from rappo.entities.authorization import get_actor
from rappo.overview import home, schemas

blueprint = Blueprint("overview", __name__)


@blueprint.get("/home")
@blueprint.response(200, schemas.HomeSchema)
def get_home() -> Payload:
    return {"counts": home.count_open_items(get_actor())}
