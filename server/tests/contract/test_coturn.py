import subprocess
from datetime import timedelta
from uuid import uuid4

import psutil
import pytest
from pydantic import SecretStr

from courlis.video.ice_servers import list_ice_servers
from dev.local_servers import find_free_port, run_process, wait_until_ready


def list_udp_ports(process):
    """coturn accepts TCP connections before it listens on UDP, which the client uses."""
    return [socket.laddr.port for socket in psutil.Process(process.pid).net_connections("udp")]


@pytest.fixture
def coturn_port(settings, tmp_path):
    port = find_free_port()
    settings.turn_urls, settings.turn_secret = [f"turn:127.0.0.1:{port}"], SecretStr("secret")
    command = (
        f"turnserver -n --listening-ip=127.0.0.1 --relay-ip=127.0.0.1 --listening-port={port} "
        "--use-auth-secret --static-auth-secret=secret --realm=courlis --allow-loopback-peers "
        f"--no-cli --no-tls --no-dtls --no-stdout-log --log-file={tmp_path}/log "
        f"--pidfile={tmp_path}/pid --db={tmp_path}/database"
    )
    with run_process(command.split()) as process:
        wait_until_ready(process, lambda: port in list_udp_ports(process))
        yield port


def can_relay(port):
    """Send one packet between two allocations on the server."""
    [server] = list_ice_servers(uuid4())
    command = (
        f"turnutils_uclient -y -n 1 -p {port} -u {server['username']} -w {server['credential']}"
    )
    return (
        subprocess.run([*command.split(), "127.0.0.1"], capture_output=True, timeout=60).returncode
        == 0
    )


def test_coturn_accepts_the_credentials(coturn_port):
    assert can_relay(coturn_port)


def test_coturn_refuses_credentials_issued_seven_hours_ago(coturn_port, clock):
    clock.shift(timedelta(hours=-7))

    assert not can_relay(coturn_port)
