"""Tools that prepare a change. Each docstring is the description that an assistant is given."""

from collections.abc import Sequence

from courlis.action_proposals.models import ActionProposal, ProposalKind
from courlis.action_proposals.proposals import add_proposal, build_plain_message
from courlis.action_proposals.tool_schemas import (
    DealMoveArguments,
    EmailArguments,
    ThreadArguments,
    ToolCaller,
    WriteResult,
)
from courlis.ai.models import AiActivityKind
from courlis.ai.thread_context import require_shared_mailbox
from courlis.auth.current_user import get_owned_row
from courlis.core.errors import ConflictError
from courlis.crm.models import Deal
from courlis.mail.models import Thread
from courlis.mailboxes.models import Mailbox
from courlis.mailboxes.selection import find_primary_mailbox
from courlis.outbound_mail.drafts import save_draft


def submit_proposal(
    caller: ToolCaller, to: Sequence[str] = (), body: str = "", **columns: object
) -> WriteResult:
    proposal = ActionProposal(
        user_id=caller.user.id,
        assistant_token_id=caller.assistant_token_id,
        assistant_label=caller.assistant_label,
        to=list(to),
        body=body,
        **columns,
    )
    return WriteResult(id=add_proposal(proposal).id, status="awaiting_user_confirmation")


def get_sending_mailbox(caller: ToolCaller, arguments: EmailArguments) -> Mailbox:
    if arguments.thread_id:
        thread = get_owned_row(Thread, arguments.thread_id, caller.user)
        require_shared_mailbox(thread.mailbox)
        return thread.mailbox
    mailbox = find_primary_mailbox(caller.user)
    if mailbox is None:
        raise ConflictError("mailbox_inactive", "The user has no active mailbox")
    return mailbox


def append_signature(body: str, mailbox: Mailbox) -> str:
    return f"{body}\n\n{mailbox.signature}".strip()


def save_email_draft(caller: ToolCaller, arguments: EmailArguments) -> WriteResult:
    """Save an email in the user's drafts. Nothing is sent."""
    mailbox = get_sending_mailbox(caller, arguments)
    body = append_signature(arguments.body, mailbox)
    draft = save_draft(
        build_plain_message(mailbox, arguments.thread_id, arguments.to, arguments.subject, body)
    )
    caller.record_activity(AiActivityKind.SAVE_DRAFT, arguments.subject, arguments.thread_id)
    return WriteResult(id=draft.id, status="saved")


def propose_email(caller: ToolCaller, arguments: EmailArguments) -> WriteResult:
    """Propose an email. It is sent only once the user confirms it in Courlis."""
    mailbox = get_sending_mailbox(caller, arguments)
    return submit_proposal(
        caller,
        kind=ProposalKind.SEND_EMAIL,
        mailbox_id=mailbox.id,
        thread_id=arguments.thread_id,
        to=arguments.to,
        subject=arguments.subject,
        body=append_signature(arguments.body, mailbox),
    )


def propose_archiving(caller: ToolCaller, arguments: ThreadArguments) -> WriteResult:
    """Propose to archive a thread. It moves only once the user confirms it in Courlis."""
    thread = get_owned_row(Thread, arguments.thread_id, caller.user)
    require_shared_mailbox(thread.mailbox)
    return submit_proposal(
        caller, kind=ProposalKind.ARCHIVE_THREAD, thread_id=thread.id, subject=thread.subject
    )


def propose_deal_move(caller: ToolCaller, arguments: DealMoveArguments) -> WriteResult:
    """Propose a new stage for a deal. It moves only once the user confirms it in Courlis."""
    deal = get_owned_row(Deal, arguments.deal_id, caller.user)
    return submit_proposal(
        caller,
        kind=ProposalKind.MOVE_DEAL,
        deal_id=deal.id,
        stage=arguments.stage,
        subject=deal.title,
    )
