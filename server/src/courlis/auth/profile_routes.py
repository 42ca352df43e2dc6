from apiflask import APIBlueprint

from courlis.auth.current_user import get_current_user
from courlis.auth.regional_options import list_countries, list_timezones
from courlis.auth.schemas import (
    RegionalOptions,
    RegionalOptionsQuery,
    UserResponse,
    UserUpdate,
)
from courlis.core.database import db
from courlis.core.route_access import API_PREFIX, allow_expired_plan

blueprint = APIBlueprint("profile", __name__, url_prefix=API_PREFIX)


@blueprint.get("/user")
@blueprint.output(UserResponse)
def get_user() -> UserResponse:
    return UserResponse.model_validate(get_current_user())


@blueprint.patch("/user")
@allow_expired_plan
@blueprint.input(UserUpdate)
@blueprint.output(UserResponse)
def update_user(json_data: UserUpdate) -> UserResponse:
    user = get_current_user()
    json_data.apply_to(user)
    db.session.commit()
    return UserResponse.model_validate(user)


@blueprint.get("/regional-options")
@blueprint.input(RegionalOptionsQuery, location="query")
@blueprint.output(RegionalOptions)
def get_regional_options(query_data: RegionalOptionsQuery) -> RegionalOptions:
    """List the values of a user's `country` and `timezone`, with their names in `locale`."""
    return RegionalOptions(
        countries=list_countries(query_data.locale), timezones=list_timezones(query_data.locale)
    )
