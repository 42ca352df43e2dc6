from apiflask import APIBlueprint
from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from courlis.core.database import db
from courlis.core.errors import ServiceUnavailableError
from courlis.core.rate_limits import limiter
from courlis.core.settings import get_settings

REDIS_TIMEOUT_SECONDS = 2

blueprint = APIBlueprint("health", __name__, enable_openapi=False)
limiter.exempt(blueprint)


@blueprint.get("/health")
def get_health() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/ready")
def get_readiness() -> dict[str, str]:
    try:
        db.session.execute(select(1))
        with Redis.from_url(
            get_settings().redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS
        ) as redis:
            redis.ping()
    except SQLAlchemyError as error:
        raise ServiceUnavailableError("not_ready", "PostgreSQL is unreachable") from error
    except RedisError as error:
        raise ServiceUnavailableError("not_ready", "Redis is unreachable") from error
    return {"status": "ok"}
