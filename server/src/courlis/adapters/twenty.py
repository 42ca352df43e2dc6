"""Twenty's REST API."""

from collections.abc import Iterator
from datetime import datetime
from typing import Any
from uuid import UUID

import httpx

from courlis.service_interfaces.connectors import ConnectorLogin, CrmDeal, CrmPerson

PAGE_SIZE = 200
MICROS_PER_UNIT = 1_000_000
# Twenty has no stage for a lost deal, so that one keeps its stage and is marked in its name.
STAGES = {
    "new": "NEW",
    "contacted": "SCREENING",
    "qualified": "MEETING",
    "proposal": "PROPOSAL",
    "won": "CUSTOMER",
}


def parse_person(record: dict[str, Any]) -> CrmPerson:
    phones = record.get("phones") or {}
    number = phones.get("primaryPhoneNumber") or ""
    return CrmPerson(
        first_name=record["name"]["firstName"] or "",
        last_name=record["name"]["lastName"] or "",
        email=record["emails"]["primaryEmail"] or "",
        phone=number and f"{phones.get('primaryPhoneCallingCode') or ''}{number}",
        job_title=record.get("jobTitle") or "",
    )


class TwentyConnector:
    def __init__(self, client: httpx.Client, login: ConnectorLogin) -> None:
        client.base_url = httpx.URL(f"{login.url}/rest")
        client.headers["Authorization"] = f"Bearer {login.secret}"
        self.client = client

    def verify_access(self) -> None:
        next(self.list_people(None))

    def list_people(self, changed_since: datetime | None) -> Iterator[dict[str, CrmPerson]]:
        parameters = {"limit": str(PAGE_SIZE), "depth": "0"}
        if changed_since:
            parameters["filter"] = f'updatedAt[gte]:"{changed_since:%Y-%m-%dT%H:%M:%SZ}"'
        while True:
            page = self.client.get("/people", params=parameters).json()
            yield {record["id"]: parse_person(record) for record in page["data"]["people"]}
            if not page["pageInfo"]["hasNextPage"]:
                return
            parameters["starting_after"] = page["pageInfo"]["endCursor"]

    def save_record(
        self, collection: str, local_id: UUID, remote_id: str | None, fields: dict[str, Any]
    ) -> str:
        body = {name: value for name, value in fields.items() if value}
        if remote_id:
            self.client.patch(f"/{collection}/{remote_id}", json=body)
            return remote_id
        response = self.client.post(
            f"/{collection}", params={"upsert": "true"}, json={"id": str(local_id), **body}
        )
        [record] = response.json()["data"].values()
        return str(record["id"])

    def save_person(self, local_id: UUID, remote_id: str | None, person: CrmPerson) -> str:
        fields = {
            "name": person.last_name
            and {"firstName": person.first_name, "lastName": person.last_name},
            "emails": person.email and {"primaryEmail": person.email},
            "phones": person.phone and {"primaryPhoneNumber": person.phone},
            "jobTitle": person.job_title,
        }
        return self.save_record("people", local_id, remote_id, fields)

    def save_deal(self, local_id: UUID, remote_id: str | None, deal: CrmDeal) -> str:
        fields = {
            "name": deal.title if deal.stage in STAGES else f"{deal.title} (lost)",
            "amount": {
                "amountMicros": int(deal.value * MICROS_PER_UNIT),
                "currencyCode": deal.currency,
            },
            "stage": STAGES.get(deal.stage),
            "closeDate": f"{deal.close_date}T12:00:00Z",
            "pointOfContactId": deal.remote_person_id,
        }
        return self.save_record("opportunities", local_id, remote_id, fields)
