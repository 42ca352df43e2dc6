"""Turning the model's suggestion into a proposal. The model never supplies an address or an id."""

from pydantic import ValidationError

from courlis.action_proposals.tool_schemas import (
    ContactResult,
    DealMoveArguments,
    DealResult,
    EmailArguments,
    ResultItem,
    ThreadResult,
    ToolCaller,
    WriteResult,
)
from courlis.action_proposals.write_tools import propose_deal_move, propose_email
from courlis.chat.prompting import ProposedAction
from courlis.outbound_mail.bodies import build_reply_subject


def build_email_arguments(action: ProposedAction, item: ResultItem) -> EmailArguments | None:
    match item:
        case ThreadResult(participants=[correspondent, *_]):
            return EmailArguments(
                to=[correspondent["address"]],
                subject=build_reply_subject(item.subject),
                body=action.body,
                thread_id=item.id,
            )
        case ContactResult(email=address) | DealResult(contact=ContactResult(email=address)):
            return EmailArguments(to=[address], subject=action.subject, body=action.body)
    return None


def propose_action(
    caller: ToolCaller, action: ProposedAction, item: ResultItem
) -> WriteResult | None:
    """Return None if `action` is incomplete or does not apply to `item`."""
    try:
        if action.action == "send_email" and (arguments := build_email_arguments(action, item)):
            return propose_email(caller, arguments)
        if action.action == "move_deal" and item.kind == "deal" and item.stage != action.stage:
            return propose_deal_move(caller, DealMoveArguments(deal_id=item.id, stage=action.stage))
    except ValidationError:
        return None
    return None
