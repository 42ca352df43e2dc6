from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import select

from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.core.database import db
from courlis.core.pagination import PageQuery, fetch_page
from courlis.core.route_access import API_PREFIX
from courlis.outbound_mail.models import MessageTemplate
from courlis.outbound_mail.schemas import (
    MessageTemplatePage,
    MessageTemplateRequest,
    MessageTemplateResponse,
)

blueprint = APIBlueprint("message_templates", __name__, url_prefix=API_PREFIX)


@blueprint.get("/message-templates")
@blueprint.input(PageQuery, location="query")
@blueprint.output(MessageTemplatePage)
def list_message_templates(query_data: PageQuery) -> MessageTemplatePage:
    statement = select(MessageTemplate).where(MessageTemplate.user_id == get_current_user().id)
    sort_columns = (MessageTemplate.name, MessageTemplate.id)
    templates, next_cursor = fetch_page(statement, query_data, sort_columns, descending=False)
    items = list(map(MessageTemplateResponse.model_validate, templates))
    return MessageTemplatePage(items=items, next_cursor=next_cursor)


@blueprint.post("/message-templates")
@blueprint.input(MessageTemplateRequest)
@blueprint.output(MessageTemplateResponse, HTTPStatus.CREATED)
def create_message_template(json_data: MessageTemplateRequest) -> MessageTemplateResponse:
    template = MessageTemplate(user_id=get_current_user().id)
    json_data.apply_to(template)
    db.session.add(template)
    db.session.commit()
    return MessageTemplateResponse.model_validate(template)


@blueprint.put("/message-templates/<uuid:template_id>")
@blueprint.input(MessageTemplateRequest)
@blueprint.output(MessageTemplateResponse)
def update_message_template(
    template_id: UUID, json_data: MessageTemplateRequest
) -> MessageTemplateResponse:
    template = get_owned_row(MessageTemplate, template_id, get_current_user())
    json_data.apply_to(template)
    db.session.commit()
    return MessageTemplateResponse.model_validate(template)


@blueprint.delete("/message-templates/<uuid:template_id>")
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def delete_message_template(template_id: UUID) -> str:
    db.session.delete(get_owned_row(MessageTemplate, template_id, get_current_user()))
    db.session.commit()
    return ""
