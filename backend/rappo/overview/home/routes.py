from rappo.core.api import Blueprint, Payload
from rappo.entities.authorization import get_actor
from rappo.overview.home.counts import count_open_items
from rappo.overview.home.first_steps import get_first_steps
from rappo.overview.home.schemas import HomeSchema
from rappo.overview.home.up_next import list_up_next

blueprint = Blueprint("home", __name__)


@blueprint.get("/home")
@blueprint.response(200, HomeSchema)
def get_home() -> Payload:
    actor = get_actor()
    return {
        "counts": count_open_items(actor),
        "up_next": list_up_next(actor),
        "first_steps": get_first_steps(actor),
    }
