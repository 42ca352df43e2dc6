from datetime import timedelta

from tests.support.mail_emulator import list_delivered_mail
from tests.support.tasks import run_queued_tasks, run_task


def request_deletion_code(client):
    client.post("/api/v1/account-deletion/codes")
    return list_delivered_mail(client.get("/api/v1/user").json["email"])[-1]["Subject"][:6]


def delete_account(client):
    response = client.post("/api/v1/account-deletion", json={"code": request_deletion_code(client)})
    assert response.status_code == 204, response.json


def run_erasure(clock, delay=timedelta(minutes=10)):
    run_queued_tasks(["default"])
    clock.shift(delay)
    run_task("default.sweep_closed_accounts")
    run_queued_tasks(["default"])
