"""The mail that the recipient of a secure message gets. It holds a link and no content."""

from flask import render_template

from courlis.core.i18n import Locale, use_locale
from courlis.core.page_rendering import build_public_url
from courlis.core.settings import get_settings
from courlis.secure_messages.models import SecureMessage


def build_notice_html(secure_message: SecureMessage, locale: Locale) -> str:
    message = secure_message.message
    with use_locale(locale):
        return render_template(
            "secure_messages/notice.html",
            sender=message.from_name or message.from_address,
            url=build_public_url(f"/s/{secure_message.token}"),
            lifetime_days=get_settings().secure_message_lifetime_days,
        )
