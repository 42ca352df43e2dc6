import logging
import math
from io import BytesIO

from courlis.core.clock import get_current_time
from courlis.core.file_store import save_file
from courlis.core.i18n import gettext, use_locale
from courlis.core.task_queue import enqueue_after_commit
from courlis.mailboxes.selection import find_primary_mailbox
from courlis.service_interfaces.services import get_services
from courlis.service_interfaces.speech import SpeechError
from courlis.service_interfaces.system_mailer import SystemMail, SystemMailAttachment
from courlis.telephony.audio import BYTES_PER_SECOND, compute_levels, encode_wav
from courlis.telephony.calls import get_caller_label
from courlis.telephony.models import Call
from courlis.telephony.receptionists import ensure_receptionist
from courlis.telephony.speech import transcribe_audio
from courlis.telephony.wording import format_slot

MAX_VOICEMAIL_SECONDS = 180
WAVEFORM_LEVEL_COUNT = 40
TRANSCRIPTION_TIMEOUT_SECONDS = 120

logger = logging.getLogger(__name__)


def store_voicemail(call: Call, pcm: bytes) -> None:
    call.voicemail_audio_ref = save_file(call.user_id, "voicemail", BytesIO(encode_wav(pcm)))
    call.voicemail_seconds = math.ceil(len(pcm) / BYTES_PER_SECOND)
    call.voicemail_levels = compute_levels(pcm, WAVEFORM_LEVEL_COUNT)
    call.voicemail_mail_due_at = get_current_time()
    enqueue_after_commit("default.deliver_voicemails")


def transcribe_voicemail(call: Call, wav: bytes) -> str:
    """Return an empty text if the transcription fails."""
    try:
        return transcribe_audio(
            wav, ensure_receptionist(call.user).locale, TRANSCRIPTION_TIMEOUT_SECONDS
        )
    except SpeechError as error:
        logger.warning("The voicemail of call %s has no transcript: %s", call.id, error)
        return ""


def send_voicemail_mail(call: Call, wav: bytes) -> None:
    mailbox = find_primary_mailbox(call.user)
    with use_locale(call.user.locale):
        paragraphs = [
            call.voicemail_transcript
            or gettext(
                "This message could not be transcribed. Please listen to the attached recording."
            ),
            call.display_number,
            format_slot(call.started_at.astimezone(call.user.zone_info)),
        ]
        mail = SystemMail(
            recipient=mailbox.address if mailbox else call.user.email,
            sender_name=gettext("Receptionist"),
            subject=gettext("Voicemail: {caller}").format(caller=get_caller_label(call)),
            text="\n\n".join(filter(None, paragraphs)),
            attachments=[SystemMailAttachment("voicemail.wav", "audio/wav", wav)],
        )
    get_services().system_mailer.send_mail(mail)
