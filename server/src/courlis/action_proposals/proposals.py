"""State transitions of a proposal. Only `confirm_proposal` executes one."""

from collections.abc import Sequence
from operator import attrgetter
from uuid import UUID

from sqlalchemy import ColumnElement, select

from courlis.action_proposals.events import ProposalsUpdatedEvent
from courlis.action_proposals.models import ActionProposal, ProposalKind, ProposalState
from courlis.action_proposals.schemas import MAX_PENDING_COUNT
from courlis.ai.models import AiActivity, AiActivityKind, AiActivityOutcome
from courlis.auth.current_user import get_owned_row
from courlis.auth.models import User
from courlis.core.database import db
from courlis.core.errors import ConflictError
from courlis.core.locks import acquire_transaction_lock
from courlis.core.realtime import emit_after_commit
from courlis.crm.deals import get_deal_for_update, move_deal
from courlis.follow_ups.stop_rules import apply_stop_rules_for_mail
from courlis.mail.correspondents import record_correspondents
from courlis.mail.models import FolderRole, Message, Participant, Thread
from courlis.mail.thread_actions import move_threads
from courlis.mailboxes.models import Mailbox
from courlis.outbound_mail.bodies import build_body_html
from courlis.outbound_mail.outgoing_message import OutgoingMessage
from courlis.outbound_mail.queueing import queue_message

IS_PENDING = ActionProposal.state == ProposalState.PENDING

get_identity = attrgetter(
    "kind", "assistant_token_id", "thread_id", "to", "subject", "body", "deal_id", "stage"
)


def record_outcome(proposal: ActionProposal, outcome: AiActivityOutcome) -> None:
    activity = AiActivity(
        user_id=proposal.user_id,
        assistant_label=proposal.assistant_label,
        kind=AiActivityKind(proposal.kind),
        outcome=outcome,
        detail=proposal.subject,
        thread_id=proposal.thread_id,
    )
    db.session.add(activity)
    emit_after_commit(proposal.user_id, ProposalsUpdatedEvent())


def add_proposal(proposal: ActionProposal) -> ActionProposal:
    """Store `proposal`, unless an identical one is pending: a batch would execute both."""
    acquire_transaction_lock("proposals", proposal.user_id)
    statement = select(ActionProposal).where(ActionProposal.user_id == proposal.user_id, IS_PENDING)
    pending_proposals = db.session.scalars(statement).all()
    for pending_proposal in pending_proposals:
        if get_identity(pending_proposal) == get_identity(proposal):
            return pending_proposal
    if len(pending_proposals) >= MAX_PENDING_COUNT:
        raise ConflictError("proposal_limit", f"{MAX_PENDING_COUNT} proposals are already pending")
    db.session.add(proposal)
    record_outcome(proposal, AiActivityOutcome.PROPOSED)
    db.session.flush()
    return proposal


def lock_proposals(user: User, condition: ColumnElement[bool]) -> Sequence[ActionProposal]:
    statement = select(ActionProposal).where(ActionProposal.user_id == user.id, condition)
    return db.session.scalars(
        statement.order_by(ActionProposal.created_at, ActionProposal.id).with_for_update()
    ).all()


def build_plain_message(
    mailbox: Mailbox, thread_id: UUID | None, to: list[str], subject: str, body: str
) -> OutgoingMessage:
    """Nothing is quoted, so the message holds only what the user is shown."""
    thread_messages = select(Message).where(Message.thread_id == thread_id, ~Message.is_draft)
    return OutgoingMessage(
        mailbox=mailbox,
        to=[Participant(name="", address=address) for address in to],
        subject=subject,
        body_html=build_body_html(body),
        source=db.session.scalar(thread_messages.order_by(Message.sent_at.desc()).limit(1)),
        includes_quote=False,
        is_ai_written=True,
    )


def execute_proposal(user: User, proposal: ActionProposal) -> None:
    if proposal.kind == ProposalKind.SEND_EMAIL and proposal.mailbox:
        outgoing = build_plain_message(
            proposal.mailbox, proposal.thread_id, proposal.to, proposal.subject, proposal.body
        )
        message = queue_message(outgoing)
        record_correspondents(proposal.mailbox, [message])
        apply_stop_rules_for_mail(user.id, [message])
    elif proposal.kind == ProposalKind.ARCHIVE_THREAD and proposal.thread_id:
        move_threads([get_owned_row(Thread, proposal.thread_id, user)], FolderRole.ARCHIVE)
    elif proposal.kind == ProposalKind.MOVE_DEAL and proposal.deal_id and proposal.stage:
        move_deal(get_deal_for_update(user, proposal.deal_id), proposal.stage)
    else:
        raise ValueError(f"proposal {proposal.id} lacks the fields of kind {proposal.kind}")


def require_pending(proposal: ActionProposal) -> None:
    if proposal.state != ProposalState.PENDING:
        raise ConflictError("proposal_closed", f"The proposal's state is {proposal.state}")


def confirm_proposal(user: User, proposal: ActionProposal) -> None:
    """Execute a proposal from `lock_proposals`. A repeated confirmation does nothing."""
    if proposal.state != ProposalState.CONFIRMED:
        require_pending(proposal)
        proposal.state = ProposalState.CONFIRMED
        execute_proposal(user, proposal)
        record_outcome(proposal, AiActivityOutcome.CONFIRMED)


def decline_proposal(proposal: ActionProposal) -> None:
    if proposal.state != ProposalState.DECLINED:
        require_pending(proposal)
        proposal.state = ProposalState.DECLINED
        record_outcome(proposal, AiActivityOutcome.DECLINED)
