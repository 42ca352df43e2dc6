"""Storing a request for a tracked URL with one statement. `recording` does the rest."""

from flask import request
from sqlalchemy import text

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.task_queue import enqueue_after_commit
from courlis.service_interfaces.services import get_services
from courlis.tracking.models import TrackingEventKind
from courlis.tracking.rules import classify_request, is_proxy

MAX_HEADER_LENGTH = 400

# RETURNING's subquery does not see the row that its own statement inserts.
INSERT_REQUEST = text("""
    INSERT INTO tracking_requests AS request
        (link_id, at, classification, user_agent, ip_country, device_id)
    SELECT id, :at, :classification, :user_agent, :ip_country, :device_id
    FROM tracked_links WHERE token = :token AND kind = :kind
    RETURNING link_id, NOT EXISTS (
        SELECT FROM tracking_requests WHERE link_id = request.link_id
    ) AS is_first_pending
""")


def sanitize_header(value: str) -> str:
    return value[:MAX_HEADER_LENGTH].replace("\x00", "")


def store_request(token: str, kind: TrackingEventKind) -> None:
    """Store the current request if `token` exists. The client's address is not stored."""
    services = get_services()
    address = request.remote_addr or ""
    user_agent = request.headers.get("User-Agent", "")
    device_id = request.headers.get("X-Device-Id") or request.args.get("deviceId", "")
    country_lookup = None if is_proxy(user_agent) else services.country_lookup
    parameters = {
        "token": token,
        "kind": kind.value,
        "at": get_current_time(),
        "classification": classify_request(
            request.method, user_agent, services.dns_resolver.find_host_name(address)
        ).value,
        "user_agent": sanitize_header(user_agent),
        "ip_country": country_lookup.find_country(address) if country_lookup else "",
        "device_id": sanitize_header(device_id),
    }
    row = db.session.connection().execute(INSERT_REQUEST, parameters).first()
    # The task that an earlier pending request queued also takes this one.
    if row and row.is_first_pending:
        enqueue_after_commit("default.process_link_requests", row.link_id)
