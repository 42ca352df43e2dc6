"""Runs the real background AI work at once, and adds an assistant with a waiting proposal."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from courlis.ai.sentiment import find_unanalyzed_message
from courlis.assistant_gateway.models import AssistantScope, AssistantToken
from courlis.assistant_gateway.protocol import RpcParams
from courlis.assistant_gateway.tokens import generate_secret, hash_secret
from courlis.assistant_gateway.tools import call_tool
from courlis.auth.models import User
from courlis.briefing.models import BriefingSchedule
from courlis.briefing.tasks import build_briefing
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.follow_ups.models import FollowUp
from courlis.mailboxes.selection import list_user_mailboxes
from courlis.scheduler.ai_tasks import apply_analysis, redraft_follow_up
from courlis.service_interfaces.services import get_services
from dev.fakes.language_model import FakeLanguageModel

PROPOSED_REPLY = "Hi Emma,\n\nThank you for the invitation. I’d be glad to give the talk in June."


def seed_model_output(user: User) -> None:
    for mailbox in list_user_mailboxes(user):
        while message := find_unanalyzed_message(mailbox):
            apply_analysis(message)
    db.session.commit()
    for follow_up_id in db.session.scalars(select(FollowUp.id).filter_by(user_id=user.id)).all():
        redraft_follow_up(follow_up_id)


def find_thread_id(token: AssistantToken, query: str) -> object:
    result = call_tool(token, RpcParams(name="search_mail", arguments={"query": query}))
    return result["structuredContent"]["items"][0]["id"]


def seed_assistant(user: User) -> None:
    token = AssistantToken(
        user=user,
        label="Desktop assistant",
        scopes=list(AssistantScope),
        token_hash=hash_secret(generate_secret()),
        last_used_at=get_current_time(),
    )
    db.session.add(token)
    db.session.flush()
    reply = {
        "threadId": find_thread_id(token, "Speaking Type Week"),
        "to": ["emma@typeweek.example"],
        "subject": "Re: Speaking at Type Week",
        "body": PROPOSED_REPLY,
    }
    call_tool(token, RpcParams(name="send_email", arguments=reply))
    paid_invoice = {"threadId": find_thread_id(token, "subject:Invoice")}
    call_tool(token, RpcParams(name="archive_thread", arguments=paid_invoice))


def seed_briefing(user: User) -> None:
    """Replace the briefing that a worker may have built from the half-seeded account."""
    statement = insert(BriefingSchedule).values(
        user_id=user.id, timezone=user.timezone, due_at=get_current_time()
    )
    db.session.execute(
        statement.on_conflict_do_update(index_elements=["user_id"], set_={"last_date": None})
    )
    db.session.commit()
    build_briefing(user.id)


def seed_ai(user: User) -> None:
    # A real model is slow, so the workers call it once the server has started.
    if isinstance(get_services().language_model, FakeLanguageModel):
        seed_model_output(user)
    seed_assistant(user)
    seed_briefing(user)
