from uuid import UUID

from apiflask import APIBlueprint

from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.contact_history.history import load_history_page
from courlis.contact_history.overview import build_contact_overview
from courlis.contact_history.schemas import ContactOverview, HistoryPage
from courlis.core.pagination import PageQuery
from courlis.core.route_access import API_PREFIX
from courlis.crm.models import Contact

blueprint = APIBlueprint("contact_history", __name__, url_prefix=API_PREFIX)


@blueprint.get("/contacts/<uuid:contact_id>/overview")
@blueprint.output(ContactOverview)
def get_contact_overview(contact_id: UUID) -> ContactOverview:
    return build_contact_overview(get_owned_row(Contact, contact_id, get_current_user()))


@blueprint.get("/contacts/<uuid:contact_id>/history")
@blueprint.input(PageQuery, location="query")
@blueprint.output(HistoryPage)
def list_contact_history(contact_id: UUID, query_data: PageQuery) -> HistoryPage:
    return load_history_page(get_owned_row(Contact, contact_id, get_current_user()), query_data)
