from uuid import UUID

from apiflask import APIBlueprint

from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.calendars.invitation_answers import (
    find_status,
    has_accepted_events,
    is_outdated,
    list_conflicting_titles,
    record_answer,
)
from courlis.calendars.invitation_reading import Invitation, find_invitation
from courlis.calendars.invitation_schemas import (
    InvitationAnswerRequest,
    InvitationResponse,
    MessageInvitation,
)
from courlis.calendars.models import ItipMethod
from courlis.core.database import db
from courlis.core.errors import NotFoundError
from courlis.core.route_access import API_PREFIX
from courlis.mail.models import Message

blueprint = APIBlueprint("invitations", __name__, url_prefix=API_PREFIX)


def find_message_invitation(message_id: UUID) -> Invitation | None:
    user = get_current_user()
    return find_invitation(user, get_owned_row(Message, message_id, user))


def build_response(invitation: Invitation) -> InvitationResponse:
    details = invitation.details
    return InvitationResponse(
        title=details.title,
        location=details.location,
        start=details.start,
        end=details.end,
        all_day=details.all_day,
        is_recurring=invitation.is_recurring and invitation.occurrence_key is None,
        organizer=invitation.organizer_name or invitation.organizer_email,
        status=find_status(invitation),
        is_cancelled=invitation.method == ItipMethod.CANCEL,
        is_outdated=is_outdated(invitation),
        is_in_calendar=has_accepted_events(invitation),
        conflicting_titles=list_conflicting_titles(invitation),
    )


@blueprint.get("/messages/<uuid:message_id>/invitation")
@blueprint.output(MessageInvitation)
def get_message_invitation(message_id: UUID) -> MessageInvitation:
    invitation = find_message_invitation(message_id)
    return MessageInvitation(invitation=build_response(invitation) if invitation else None)


@blueprint.put("/messages/<uuid:message_id>/invitation/answer")
@blueprint.input(InvitationAnswerRequest)
@blueprint.output(MessageInvitation)
def answer_invitation(message_id: UUID, json_data: InvitationAnswerRequest) -> MessageInvitation:
    invitation = find_message_invitation(message_id)
    if invitation is None:
        raise NotFoundError("Invitation")
    record_answer(invitation, json_data.status)
    db.session.commit()
    return MessageInvitation(invitation=build_response(invitation))
