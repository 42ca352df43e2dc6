"""EspoCRM's REST API."""

import json
from collections.abc import Iterator
from datetime import datetime
from itertools import count
from typing import Any
from uuid import UUID

import httpx

from courlis.service_interfaces.connectors import ConnectorLogin, CrmDeal, CrmPerson

PAGE_SIZE = 200
STAGES = {
    "new": "Prospecting",
    "contacted": "Prospecting",
    "qualified": "Qualification",
    "proposal": "Proposal",
    "won": "Closed Won",
    "lost": "Closed Lost",
}
PERSON_ATTRIBUTES = {
    "first_name": "firstName",
    "last_name": "lastName",
    "email": "emailAddress",
    "phone": "phoneNumber",
    "company": "accountName",
}


def parse_person(record: dict[str, Any]) -> CrmPerson:
    return CrmPerson(
        **{name: record.get(attribute) or "" for name, attribute in PERSON_ATTRIBUTES.items()}
    )


class EspoCrmConnector:
    def __init__(self, client: httpx.Client, login: ConnectorLogin) -> None:
        client.base_url = httpx.URL(f"{login.url}/api/v1")
        client.headers["X-Api-Key"] = login.secret
        self.client = client

    def search_records(self, entity_type: str, **search_parameters: object) -> list[dict[str, Any]]:
        response = self.client.get(
            f"/{entity_type}", params={"searchParams": json.dumps(search_parameters)}
        )
        return list(response.json()["list"])

    def verify_access(self) -> None:
        for entity_type in ("Contact", "Opportunity"):
            self.search_records(entity_type, maxSize=1)

    def list_people(self, changed_since: datetime | None) -> Iterator[dict[str, CrmPerson]]:
        conditions = []
        if changed_since:
            conditions.append(
                {
                    "type": "after",
                    "attribute": "modifiedAt",
                    "value": f"{changed_since:%Y-%m-%d %H:%M:%S}",
                }
            )
        for offset in count(step=PAGE_SIZE):
            records = self.search_records(
                "Contact",
                select=list(PERSON_ATTRIBUTES.values()),
                where=conditions,
                orderBy="createdAt",
                order="asc",
                offset=offset,
                maxSize=PAGE_SIZE,
            )
            yield {record["id"]: parse_person(record) for record in records}
            if len(records) < PAGE_SIZE:
                return

    def save_record(
        self, entity_type: str, local_id: UUID, remote_id: str | None, fields: dict[str, Any]
    ) -> str:
        body = {name: value for name, value in fields.items() if value not in ("", None)}
        # EspoCRM assigns ids itself, so a marker finds a record whose creation's response was lost.
        marker = f"Courlis {local_id}"
        if remote_id is None:
            condition = {"type": "contains", "attribute": "description", "value": marker}
            remote_id = next(
                (record["id"] for record in self.search_records(entity_type, where=[condition])),
                None,
            )
        if remote_id:
            self.client.put(f"/{entity_type}/{remote_id}", json=body)
            return remote_id
        # Its duplicate check would refuse a namesake. People were already matched by the import.
        response = self.client.post(
            f"/{entity_type}",
            json={**body, "description": marker},
            headers={"X-Skip-Duplicate-Check": "true"},
        )
        return str(response.json()["id"])

    def save_person(self, local_id: UUID, remote_id: str | None, person: CrmPerson) -> str:
        fields = {
            "firstName": person.first_name,
            # lastName is required.
            "lastName": person.last_name or person.email or person.phone or person.company,
            "emailAddress": person.email,
            "phoneNumber": person.phone,
        }
        return self.save_record("Contact", local_id, remote_id, fields)

    def save_deal(self, local_id: UUID, remote_id: str | None, deal: CrmDeal) -> str:
        fields = {
            "name": deal.title,
            "amount": float(deal.value),
            "amountCurrency": deal.currency,
            "stage": STAGES[deal.stage],
            "closeDate": deal.close_date.isoformat(),
            "contactId": deal.remote_person_id,
        }
        return self.save_record("Opportunity", local_id, remote_id, fields)
