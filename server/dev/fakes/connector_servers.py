"""HTTP stand-ins for Twenty, EspoCRM and Nextcloud Notes, written from their documentation."""

import json
from http import HTTPStatus
from typing import Any
from uuid import uuid4

from flask import Flask, abort, request
from redis import Redis

CONNECTOR_SECRET = "password"
NOTES_PATH = "/index.php/apps/notes/api/v1/notes"
ESPOCRM_REQUIRED_FIELDS = {"Contact": {"lastName"}, "Opportunity": {"name", "amount", "closeDate"}}

Record = dict[str, Any]


class RecordStore:
    """Records in Redis, which the API and the worker share."""

    def __init__(self, redis_url: str, namespace: str) -> None:
        self.redis = Redis.from_url(redis_url)
        self.namespace = namespace

    def list_records(self, collection: str) -> list[Record]:
        values: Any = self.redis.hvals(f"{self.namespace}:connectors:{collection}")
        return sorted(map(json.loads, values), key=lambda record: str(record["id"]))

    def save_record(self, collection: str, fields: Record) -> Record:
        record_id = fields.get("id") or uuid4().hex
        key = f"{self.namespace}:connectors:{collection}"
        stored_value: Any = self.redis.hget(key, record_id)
        record = {**json.loads(stored_value or "{}"), **fields, "id": record_id}
        self.redis.hset(key, record_id, json.dumps(record))
        return record


def check_secret() -> None:
    authorization = request.authorization
    secret = (
        (authorization.token or authorization.password)
        if authorization
        else request.headers.get("X-Api-Key")
    )
    if secret != CONNECTOR_SECRET:
        abort(HTTPStatus.UNAUTHORIZED)


def add_twenty_routes(app: Flask, store: RecordStore) -> None:
    @app.get("/rest/people")
    def list_people() -> Record:
        limit = int(request.args["limit"])
        defaults = {"name": {"firstName": "", "lastName": ""}, "emails": {"primaryEmail": ""}}
        people = [
            defaults | record
            for record in store.list_records("people")
            if record["id"] > request.args.get("starting_after", "")
        ]
        has_next_page = len(people) > limit
        page_info = {
            "hasNextPage": has_next_page,
            "endCursor": people[limit - 1]["id"] if has_next_page else None,
        }
        return {"data": {"people": people[:limit]}, "pageInfo": page_info}

    @app.post("/rest/<collection>")
    def upsert_twenty_record(collection: str) -> Record:
        return {"data": {"createRecord": store.save_record(collection, request.get_json())}}


def add_espocrm_routes(app: Flask, store: RecordStore) -> None:
    @app.get("/api/v1/<collection>")
    def search_records(collection: str) -> Record:
        search = json.loads(request.args["searchParams"])
        markers = [
            item["value"] for item in search.get("where", []) if item["attribute"] == "description"
        ]
        records = [
            record
            for record in store.list_records(collection)
            if all(marker in record.get("description", "") for marker in markers)
        ]
        return {
            "total": len(records),
            "list": records[search.get("offset", 0) :][: search.get("maxSize", 200)],
        }

    @app.post("/api/v1/<collection>")
    def create_espocrm_record(collection: str) -> Record:
        if not ESPOCRM_REQUIRED_FIELDS[collection] <= set(request.get_json()):
            abort(HTTPStatus.BAD_REQUEST)
        return store.save_record(collection, request.get_json())


def create_connector_app(store: RecordStore) -> Flask:
    app = Flask(__name__)
    app.before_request(check_secret)
    add_twenty_routes(app, store)
    add_espocrm_routes(app, store)

    @app.patch("/rest/<collection>/<record_id>")
    @app.put("/api/v1/<collection>/<record_id>")
    def update_record(collection: str, record_id: str) -> Record:
        return store.save_record(collection, {**request.get_json(), "id": record_id})

    @app.get(NOTES_PATH)
    def list_notes() -> list[Record]:
        return store.list_records("notes")

    @app.post(NOTES_PATH)
    def create_note() -> Record:
        return store.save_record("notes", request.get_json())

    return app
