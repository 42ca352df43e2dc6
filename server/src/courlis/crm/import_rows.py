"""One person as a file lists them, and their conversion to a contact record."""

import re
from collections import defaultdict
from dataclasses import dataclass, field

from courlis.crm.contact_records import ContactRecord
from courlis.crm.import_schemas import ContactField, SkippedRow, SkipReason
from courlis.crm.rules import normalize_phone

# Google joins the values of one cell with " ::: ".
EMAIL_SEPARATOR_PATTERN = re.compile(r"mailto:|[\s,;:<>|/\"]+")
PHONE_SEPARATOR_PATTERN = re.compile(r":::|;(?!ext=)|[,|\n]| / ")
EMAIL_PATTERN = re.compile(r"[\w!#$%&'*+=?^`{}~.-]{1,64}@(?:[\w-]{1,63}\.){1,8}[\w-]{2,63}")
NAME_PART_FIELDS = (ContactField.FIRST_NAME, ContactField.MIDDLE_NAME, ContactField.LAST_NAME)
MAX_SHORT_TEXT_LENGTH = 200
MAX_EXCERPT_LENGTH = 80


@dataclass
class ImportRow:
    line_number: int
    values: defaultdict[ContactField, list[str]] = field(default_factory=lambda: defaultdict(list))

    def add_value(self, contact_field: ContactField, value: str) -> None:
        if stripped_value := value.strip():
            self.values[contact_field].append(stripped_value)

    def get_text(self, *contact_fields: ContactField) -> str:
        """Join the first value of each field on one line."""
        texts = [
            text for contact_field in contact_fields for text in self.values[contact_field][:1]
        ]
        return " ".join(" ".join(texts).split())[:MAX_SHORT_TEXT_LENGTH]

    def get_name(self) -> str:
        return self.get_text(ContactField.NAME) or self.get_text(*NAME_PART_FIELDS)

    def split_values(self, contact_field: ContactField, separator: re.Pattern[str]) -> list[str]:
        return [part for value in self.values[contact_field] for part in separator.split(value)]

    def build_record(self, country: str) -> ContactRecord:
        emails = self.split_values(ContactField.EMAIL, EMAIL_SEPARATOR_PATTERN)
        phones = self.split_values(ContactField.PHONE, PHONE_SEPARATOR_PATTERN)
        normalized_phones = {phone: normalize_phone(phone, country) for phone in phones}
        valid_emails = list(filter(EMAIL_PATTERN.fullmatch, emails))
        # A value that cannot be read goes to the notes, so that the user can still correct it.
        unreadable_values = [phone for phone, result in normalized_phones.items() if not result]
        if not valid_emails:
            unreadable_values += self.values[ContactField.EMAIL]
        return ContactRecord(
            name=self.get_name(),
            emails=list(dict.fromkeys(email.lower() for email in valid_emails)),
            phones=list(dict.fromkeys(filter(None, normalized_phones.values()))),
            company=self.get_text(ContactField.COMPANY),
            job_title=self.get_text(ContactField.JOB_TITLE),
            notes="\n".join(self.values[ContactField.NOTES] + unreadable_values).strip(),
        )

    def get_unusable_reason(self) -> SkipReason:
        if self.values[ContactField.EMAIL]:
            return SkipReason.INVALID_EMAIL
        return (
            SkipReason.INVALID_PHONE
            if self.values[ContactField.PHONE]
            else SkipReason.NO_EMAIL_OR_PHONE
        )

    def describe_skip(self, reason: SkipReason) -> SkippedRow:
        details = self.get_text(ContactField.EMAIL, ContactField.PHONE)
        excerpt = f"{self.get_name()} {details}".strip() or self.get_text(
            ContactField.COMPANY, ContactField.IGNORED
        )
        return SkippedRow(
            line_number=self.line_number, reason=reason, excerpt=excerpt[:MAX_EXCERPT_LENGTH]
        )
