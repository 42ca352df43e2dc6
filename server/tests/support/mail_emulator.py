from email import message_from_bytes, policy

from dev.mail_emulator import get_mail_emulator


def list_delivered_mail(address, folder="INBOX"):
    raw_messages = get_mail_emulator().list_messages(address, folder)
    return [message_from_bytes(raw_message, policy=policy.default) for raw_message in raw_messages]
