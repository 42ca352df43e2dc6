"""Adding a CRM's people as contacts. Each person is imported once, so no change can loop."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.crm.contact_records import ContactRecord, store_contact_records
from courlis.crm.contacts import request_score_refresh
from courlis.crm.models import ContactSource
from courlis.crm.rules import normalize_phone
from courlis.integrations.models import Integration, RemoteRecord
from courlis.service_interfaces.connectors import CrmConnector, CrmPerson

# Covers a difference between the CRM's clock and ours.
IMPORT_OVERLAP = timedelta(minutes=10)


def build_record(person: CrmPerson, country: str) -> ContactRecord:
    return ContactRecord(
        name=f"{person.first_name} {person.last_name}".strip(),
        emails=[person.email.lower()] if person.email else [],
        phones=list(filter(None, [normalize_phone(person.phone, country)])),
        company=person.company,
        job_title=person.job_title,
    )


def import_page(integration: Integration, people: dict[str, CrmPerson]) -> None:
    linked_ids = set(
        db.session.scalars(
            select(RemoteRecord.remote_id).where(
                RemoteRecord.integration_id == integration.id, RemoteRecord.remote_id.in_(people)
            )
        )
    )
    candidates = {
        remote_id: build_record(people[remote_id], integration.user.country)
        for remote_id in people
        if remote_id not in linked_ids
    }
    records = {
        remote_id: record
        for remote_id, record in candidates.items()
        if record.emails or record.phones
    }
    if not records:
        return
    results = store_contact_records(
        integration.user_id, list(records.values()), ContactSource.MANUAL
    )
    db.session.flush()
    link_rows = [
        {
            "integration_id": integration.id,
            "local_id": contact_id,
            "remote_id": remote_id,
            "synced_version": get_current_time(),
        }
        for remote_id, (contact_id, _outcome) in zip(records, results, strict=True)
    ]
    db.session.execute(insert(RemoteRecord).on_conflict_do_nothing(), link_rows)
    request_score_refresh(integration.user_id)


def import_people(integration: Integration, crm: CrmConnector) -> None:
    started_at = get_current_time()
    changed_since = integration.last_import_at and integration.last_import_at - IMPORT_OVERLAP
    for people in crm.list_people(changed_since):
        import_page(integration, people)
        db.session.commit()
    integration.last_import_at = started_at
