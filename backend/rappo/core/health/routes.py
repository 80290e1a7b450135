from marshmallow import fields
from redis import RedisError
from sqlalchemy import select

from rappo.core.api import Blueprint
from rappo.core.database import session
from rappo.core.redis_access import get_redis
from rappo.core.route_access import allow_anonymous
from rappo.core.schemas import Schema

blueprint = Blueprint("health", __name__)


class ReadinessSchema(Schema):
    is_redis_available = fields.Boolean(required=True)


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(200)
def get_health() -> None:
    """Succeed while the process handles requests."""


@blueprint.get("/ready")
@allow_anonymous
@blueprint.response(200, ReadinessSchema)
def get_readiness() -> dict[str, bool]:
    """Respond 503 without PostgreSQL. Redis is only reported, because the API works without it."""
    try:
        is_redis_available = bool(get_redis().ping())
    except RedisError:
        is_redis_available = False
    session.execute(select(1))
    return {"is_redis_available": is_redis_available}
