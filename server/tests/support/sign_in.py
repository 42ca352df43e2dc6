import re

from tests.support.mail_emulator import list_delivered_mail


def request_code(client, email):
    client.post("/api/v1/auth/codes", json={"email": email})
    return re.search(r"\d{6}", list_delivered_mail(email)[-1]["Subject"])[0]


def submit_code(client, email, code, **fields):
    body = {"email": email, "code": code, "deviceId": "phone-1", **fields}
    return client.post("/api/v1/auth/sessions", json=body)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
