from apiflask import APIBlueprint
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from courlis.auth.current_user import get_current_user
from courlis.core.database import db
from courlis.core.route_access import API_PREFIX, allow_expired_plan
from courlis.notifications.models import NotificationSettings
from courlis.notifications.schemas import NotificationPreferences

DEFAULT_PREFERENCES = NotificationPreferences(
    muted_categories=[], has_quiet_hours=False, quiet_start="21:00", quiet_end="07:00"
)

blueprint = APIBlueprint("notifications", __name__, url_prefix=API_PREFIX)


@blueprint.get("/notification-preferences")
@blueprint.output(NotificationPreferences)
def get_notification_preferences() -> NotificationPreferences:
    statement = select(NotificationSettings).filter_by(user_id=get_current_user().id)
    return NotificationPreferences.model_validate(
        db.session.scalar(statement) or DEFAULT_PREFERENCES
    )


@blueprint.put("/notification-preferences")
@allow_expired_plan
@blueprint.input(NotificationPreferences)
@blueprint.output(NotificationPreferences)
def update_notification_preferences(json_data: NotificationPreferences) -> NotificationPreferences:
    values = json_data.model_dump(mode="json", by_alias=False)
    db.session.execute(
        insert(NotificationSettings)
        .values(user_id=get_current_user().id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )
    db.session.commit()
    return json_data
