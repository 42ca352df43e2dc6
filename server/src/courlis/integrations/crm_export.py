"""Sending changed contacts and deals to a CRM. Nothing is ever deleted there."""

import re
from collections.abc import Sequence
from typing import cast

from sqlalchemy import func, select

from courlis.core.database import db
from courlis.crm.models import Contact, Deal
from courlis.integrations.models import Integration, RemoteRecord
from courlis.service_interfaces.connectors import (
    ConnectorError,
    ConnectorFailure,
    CrmConnector,
    CrmDeal,
    CrmPerson,
)

# With one run a minute, this stays under Twenty's 100 requests a minute.
MAX_RECORDS_PER_RUN = 80
E164_PATTERN = re.compile(r"\+\d+")


def build_person(contact: Contact) -> CrmPerson:
    first_word, _, other_words = contact.name.partition(" ")
    return CrmPerson(
        first_name=first_word if other_words else "",
        last_name=other_words or first_word,
        email=contact.email or "",
        # Both CRMs refuse a whole record for a number that is not international.
        phone=next(filter(E164_PATTERN.fullmatch, contact.phones), ""),
        company=contact.company,
        job_title=contact.job_title,
    )


def build_deal(integration: Integration, deal: Deal) -> CrmDeal:
    contact_link = deal.contact_id and db.session.get(
        RemoteRecord, (integration.id, deal.contact_id)
    )
    return CrmDeal(
        title=deal.title,
        value=deal.value,
        currency=deal.currency,
        stage=deal.stage,
        close_date=(deal.closed_at or deal.updated_at).date(),
        remote_person_id=contact_link.remote_id if contact_link else None,
    )


def list_changed_records(
    integration: Integration, model: type[Contact | Deal]
) -> Sequence[Contact | Deal]:
    is_synced = select(RemoteRecord).where(
        RemoteRecord.integration_id == integration.id,
        RemoteRecord.local_id == model.id,
        RemoteRecord.synced_version >= model.updated_at,
    )
    statement = select(model).where(model.user_id == integration.user_id, ~is_synced.exists())
    statement = statement.order_by(model.updated_at.desc()).limit(MAX_RECORDS_PER_RUN)
    return cast(Sequence[Contact | Deal], db.session.scalars(statement).all())


def export_record(integration: Integration, crm: CrmConnector, record: Contact | Deal) -> None:
    link = db.session.get(RemoteRecord, (integration.id, record.id)) or RemoteRecord(
        integration_id=integration.id, local_id=record.id
    )
    try:
        if isinstance(record, Contact):
            link.remote_id = crm.save_person(record.id, link.remote_id, build_person(record))
        else:
            link.remote_id = crm.save_deal(
                record.id, link.remote_id, build_deal(integration, record)
            )
        link.is_rejected = False
    except ConnectorError as error:
        if error.failure != ConnectorFailure.REJECTED:
            raise
        # It is sent again after its next change, and does not block the other records.
        link.is_rejected = True
    link.synced_version = record.updated_at
    db.session.add(link)


def export_changes(integration: Integration, crm: CrmConnector) -> None:
    # Contacts go first, so that a deal can refer to its contact.
    records = [
        *list_changed_records(integration, Contact),
        *list_changed_records(integration, Deal),
    ]
    for record in records[:MAX_RECORDS_PER_RUN]:
        export_record(integration, crm, record)
        db.session.commit()
    rejected_links = select(func.count()).where(
        RemoteRecord.integration_id == integration.id, RemoteRecord.is_rejected
    )
    integration.rejected_record_count = db.session.execute(rejected_links).scalar_one()
