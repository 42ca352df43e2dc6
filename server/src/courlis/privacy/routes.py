from http import HTTPStatus

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file
from sqlalchemy import func, select

from courlis.auth.current_user import get_current_user, get_user_limit_key
from courlis.auth.email_codes import consume_email_code, issue_email_code
from courlis.auth.models import User, UserOwnedEntity
from courlis.auth.regional_options import get_country_name
from courlis.core.database import db
from courlis.core.errors import InvalidInputError, NotFoundError
from courlis.core.file_store import open_file
from courlis.core.i18n import gettext, use_locale
from courlis.core.rate_limits import limiter
from courlis.core.route_access import API_PREFIX, allow_anonymous, allow_expired_plan
from courlis.core.settings import get_settings
from courlis.crm.models import Contact, Deal
from courlis.mail.models import Message
from courlis.privacy.deletion import close_account
from courlis.privacy.exports import find_export, request_export
from courlis.privacy.schemas import (
    AccountDeletionRequest,
    LatestDataExport,
    LegalLinks,
    PrivacySummary,
)
from courlis.service_interfaces.services import get_services
from courlis.service_interfaces.system_mailer import SystemMail
from courlis.tracking.models import TrackingEvent

ZIP_CONTENT_TYPE = "application/zip"

blueprint = APIBlueprint("privacy", __name__, url_prefix=API_PREFIX)


def count_owned_rows(model: type[UserOwnedEntity], user: User) -> int:
    return db.session.execute(select(func.count()).where(model.user_id == user.id)).scalar_one()


@blueprint.get("/privacy-summary")
@blueprint.output(PrivacySummary)
def get_privacy_summary() -> PrivacySummary:
    user = get_current_user()
    region = get_settings().data_region
    return PrivacySummary(
        region_name=region and get_country_name(region, user.locale),
        message_count=count_owned_rows(Message, user),
        contact_count=count_owned_rows(Contact, user),
        deal_count=count_owned_rows(Deal, user),
        tracking_event_count=count_owned_rows(TrackingEvent, user),
    )


@blueprint.get("/legal-links")
@allow_anonymous
@blueprint.output(LegalLinks)
def get_legal_links() -> LegalLinks:
    return LegalLinks.model_validate(get_settings())


@blueprint.get("/data-export")
@blueprint.output(LatestDataExport)
def get_data_export() -> LatestDataExport:
    return LatestDataExport.model_validate({"export": find_export(get_current_user())})


@blueprint.post("/data-export")
@allow_expired_plan
@limiter.limit("10 per day", key_func=get_user_limit_key)
@blueprint.output(LatestDataExport, HTTPStatus.ACCEPTED)
def start_data_export() -> LatestDataExport:
    export = request_export(get_current_user())
    db.session.commit()
    return LatestDataExport.model_validate({"export": export})


@blueprint.get("/data-export/content")
@blueprint.output(FileSchema(), content_type=ZIP_CONTENT_TYPE)
def download_data_export() -> Response:
    export = find_export(get_current_user())
    if export is None or export.file_ref is None:
        raise NotFoundError("DataExport")
    response = send_file(
        open_file(export.file_ref),
        mimetype=ZIP_CONTENT_TYPE,
        as_attachment=True,
        download_name="courlis-export.zip",
    )
    response.content_length = export.size
    return response


@blueprint.post("/account-deletion/codes")
@allow_expired_plan
@limiter.limit("5 per 15 minutes; 20 per day", key_func=get_user_limit_key)
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def send_deletion_code() -> str:
    user = get_current_user()
    code = issue_email_code(user.email)
    db.session.commit()
    with use_locale(user.locale):
        subject = gettext("{code} is your code to delete your Courlis account").format(code=code)
        text = gettext(
            "Enter {code} in Courlis to delete your account and all its data. "
            "The code works once, for 10 minutes.\n\n"
            "If you didn’t ask for it, open Passkeys and devices in Courlis "
            "and sign out any device that you don’t recognise."
        ).format(code=code)
    get_services().system_mailer.send_mail(SystemMail(user.email, subject, text))
    return ""


@blueprint.post("/account-deletion")
@allow_expired_plan
@blueprint.input(AccountDeletionRequest)
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def delete_account(json_data: AccountDeletionRequest) -> str:
    """Close the account at once. A background job then erases its rows and files."""
    user = get_current_user()
    if not consume_email_code(user.email, json_data.code):
        db.session.commit()
        raise InvalidInputError("invalid_code", "code is wrong or has expired")
    close_account(user)
    db.session.commit()
    return ""
