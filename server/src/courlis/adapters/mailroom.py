"""Letters go by email to the people who print and post them for the operator."""

from courlis.core.settings import EnvironmentSettings
from courlis.service_interfaces.letters import MailroomOrder
from courlis.service_interfaces.system_mailer import SystemMail, SystemMailAttachment, SystemMailer

# Base64 adds a third, and many relays refuse a message above 25 MB.
MAX_ATTACHED_BYTES = 15 * 1024 * 1024


class MailroomSettings(EnvironmentSettings):
    mailroom_address: str | None = None


class EmailMailroom:
    def __init__(self, system_mailer: SystemMailer, address: str) -> None:
        self.system_mailer = system_mailer
        self.address = address

    def submit_order(self, order: MailroomOrder) -> None:
        files = {"address-sheet": order.address_sheet_pdf, "letter": order.letter_pdf}
        attachments = [
            SystemMailAttachment(f"{order.reference}-{name}.pdf", "application/pdf", content)
            for name, content in files.items()
            if len(content) <= MAX_ATTACHED_BYTES
        ]
        text = (
            "Print the address sheet and the letter, and post them once as a registered letter "
            "with acknowledgement of receipt. Download the files and record each step here:\n\n"
            f"{order.status_page_url}"
        )
        self.system_mailer.send_mail(
            SystemMail(self.address, f"Registered letter {order.reference}", text, attachments)
        )


def build_mailroom(system_mailer: SystemMailer) -> EmailMailroom | None:
    address = MailroomSettings().mailroom_address
    return EmailMailroom(system_mailer, address) if address else None
