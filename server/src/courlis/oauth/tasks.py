import logging
from datetime import timedelta

from sqlalchemy import select

from courlis.core.database import db
from courlis.core.task_queue import celery, schedule_periodic_task
from courlis.oauth.flows import delete_expired_flows
from courlis.oauth.grants import revoke_grant
from courlis.oauth.models import OAuthGrant
from courlis.service_interfaces.oauth import OAuthUnavailableError

logger = logging.getLogger(__name__)


@celery.task(name="default.revoke_released_grants")
def revoke_released_grants() -> None:
    released_grants = select(OAuthGrant).where(OAuthGrant.released_at.is_not(None))
    for grant in db.session.scalars(released_grants.with_for_update(skip_locked=True)).all():
        try:
            revoke_grant(grant)
        except OAuthUnavailableError as error:
            logger.warning("Revocation of grant %s will be retried: %s", grant.id, error)
    db.session.commit()


@celery.task(name="default.purge_oauth_flows")
def purge_oauth_flows() -> None:
    delete_expired_flows()
    db.session.commit()


schedule_periodic_task("default.revoke_released_grants", timedelta(minutes=10))
schedule_periodic_task("default.purge_oauth_flows", timedelta(hours=1))
