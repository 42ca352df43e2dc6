from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import select

from courlis.auth.current_user import get_current_user, get_owned_row, get_user_limit_key
from courlis.chat.models import ChatConversation, ChatMessage
from courlis.chat.questions import add_question
from courlis.chat.schemas import (
    ChatConversationPage,
    ChatMessagePage,
    ChatMessageResponse,
    ChatQuestion,
)
from courlis.core.database import db
from courlis.core.pagination import PageQuery, fetch_page
from courlis.core.rate_limits import limiter
from courlis.core.route_access import API_PREFIX, allow_expired_plan

blueprint = APIBlueprint("chat", __name__, url_prefix=f"{API_PREFIX}/chat-conversations")


@blueprint.get("")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ChatConversationPage)
def list_chat_conversations(query_data: PageQuery) -> ChatConversationPage:
    statement = select(ChatConversation).filter_by(user_id=get_current_user().id)
    sort_columns = (ChatConversation.updated_at, ChatConversation.id)
    items, next_cursor = fetch_page(statement, query_data, sort_columns)
    return ChatConversationPage(items=items, next_cursor=next_cursor)


@blueprint.delete("/<uuid:conversation_id>")
@allow_expired_plan
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def delete_chat_conversation(conversation_id: UUID) -> str:
    db.session.delete(get_owned_row(ChatConversation, conversation_id, get_current_user()))
    db.session.commit()
    return ""


@blueprint.get("/<uuid:conversation_id>/messages")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ChatMessagePage)
def list_chat_messages(conversation_id: UUID, query_data: PageQuery) -> ChatMessagePage:
    """List a conversation's messages, the newest first."""
    conversation = get_owned_row(ChatConversation, conversation_id, get_current_user())
    statement = select(ChatMessage).filter_by(conversation_id=conversation.id)
    items, next_cursor = fetch_page(statement, query_data, (ChatMessage.position,))
    return ChatMessagePage(items=items, next_cursor=next_cursor)


@blueprint.post("/<uuid:conversation_id>/messages")
@limiter.limit("30 per minute", key_func=get_user_limit_key)
@blueprint.input(ChatQuestion)
@blueprint.output(ChatMessageResponse, HTTPStatus.CREATED)
def ask_chat_question(conversation_id: UUID, json_data: ChatQuestion) -> ChatMessageResponse:
    """Ask a question. A new id starts a conversation. The answer streams as `chat:progress`."""
    message = add_question(get_current_user(), conversation_id, json_data)
    db.session.commit()
    return ChatMessageResponse.model_validate(message)
