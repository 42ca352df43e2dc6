import subprocess
from contextlib import ExitStack, contextmanager
from pathlib import Path
from string import Template
from urllib.parse import unquote_to_bytes

import pytest

from courlis.adapters.kannel import KannelSettings, KannelSmsGateway
from courlis.service_interfaces.sms import SmsError, TemporarySmsError
from courlis.sms.opt_outs import is_opted_out
from courlis.sms.queueing import queue_sms
from dev.local_servers import LOOPBACK_HOST, find_free_port, is_port_open, wait_until_ready
from tests.support.concurrency import wait_until
from tests.support.tasks import run_task

FAKESMSC_PATH = "/usr/lib/kannel/test/fakesmsc"
PHONE = "+33639980001"


@contextmanager
def run_program(command, **options):
    """Kill the program at the end, because Kannel takes many seconds to shut down."""
    with subprocess.Popen(command, **options) as process:
        try:
            yield process
        finally:
            process.kill()


class Carrier:
    """fakesmsc, which logs what it receives and sends each line of its input."""

    def __init__(self, process, log_path):
        self.process = process
        self.log_path = log_path

    def list_messages(self):
        lines = self.log_path.read_text().splitlines()
        return [line.partition("<")[2].removesuffix(">") for line in lines if "Got message" in line]

    def send_reply(self, text):
        self.process.stdin.write(f"{PHONE.removeprefix('+')} 36000 text {text}\n".encode())
        self.process.stdin.flush()


@pytest.fixture(scope="module")
def ports(server_url, tmp_path_factory):
    ports = {f"{name}_port": find_free_port() for name in ("admin", "smsbox", "smsc", "sendsms")}
    callback_url = server_url.replace("://", "://kannel:callback@") + "/sms/incoming"
    template = Template(Path(__file__).with_name("kannel.conf").read_text())
    path = tmp_path_factory.mktemp("kannel") / "kannel.conf"
    path.write_text(template.substitute(ports, callback_url=callback_url))
    with ExitStack() as stack:
        bearerbox = stack.enter_context(run_program(["/usr/sbin/bearerbox", "-v", "3", path]))
        wait_until_ready(bearerbox, lambda: is_port_open(ports["smsbox_port"]))
        smsbox = stack.enter_context(run_program(["/usr/sbin/smsbox", "-v", "3", path]))
        wait_until_ready(smsbox, lambda: is_port_open(ports["sendsms_port"]))
        yield ports


@pytest.fixture
def carrier(ports, tmp_path):
    log_path = tmp_path / "fakesmsc.log"
    command = [FAKESMSC_PATH, "-H", LOOPBACK_HOST, "-r", str(ports["smsc_port"])]
    with (
        log_path.open("w") as log,
        run_program(command, stdin=subprocess.PIPE, stderr=log) as process,
    ):
        yield Carrier(process, log_path)


def build_gateway(port, password="password"):
    url = f"http://{LOOPBACK_HOST}:{port}"
    return KannelSmsGateway(
        KannelSettings(url=url, username="courlis", password=password, callback_password="callback")
    )


@pytest.fixture
def gateway(services, ports):
    services.sms_gateway = build_gateway(ports["sendsms_port"])
    return services.sms_gateway


def test_queued_sms_reaches_the_carrier(gateway, carrier, user):
    queue_sms(user.id, "reminder", PHONE, "Rappel & café à 10:00")

    run_task("send.send_due_sms")

    assert wait_until(carrier.list_messages) == [f"Courlis {PHONE} text Rappel & café à 10:00"]


def test_text_outside_gsm7_is_sent_as_ucs2(gateway, carrier):
    gateway.send_sms(PHONE, "Reçu le 2 août")

    [message] = wait_until(carrier.list_messages)

    _sender, _recipient, coding, payload = message.split()
    assert coding == "ucs-2"
    assert unquote_to_bytes(payload.replace("+", " ")).decode("utf-16-be") == "Reçu le 2 août"


def test_stop_from_the_carrier_opts_the_number_out(gateway, carrier):
    carrier.send_reply("STOP")

    assert wait_until(lambda: is_opted_out(PHONE))


def test_callback_with_a_wrong_password_is_refused(gateway, anonymous_client):
    response = anonymous_client.post(
        "/sms/incoming", data="STOP", headers={"X-Kannel-From": PHONE}, auth=("kannel", "wrong")
    )

    assert response.status_code == 401
    assert not is_opted_out(PHONE)


def test_wrong_password_is_a_permanent_error(ports):
    with pytest.raises(SmsError, match="403") as error:
        build_gateway(ports["sendsms_port"], "wrong").send_sms(PHONE, "Hello")

    assert not isinstance(error.value, TemporarySmsError)
