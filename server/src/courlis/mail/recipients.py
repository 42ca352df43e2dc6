"""The distinct recipients of a message, in the order To, Cc, Bcc."""

from courlis.mail.models import Message, Participant


def list_recipients(message: Message) -> list[Participant]:
    recipients: dict[str, Participant] = {}
    for participant in [*message.to, *message.cc, *message.bcc]:
        recipients.setdefault(participant["address"], participant)
    return list(recipients.values())


def list_recipient_addresses(message: Message) -> list[str]:
    return [recipient["address"] for recipient in list_recipients(message)]
