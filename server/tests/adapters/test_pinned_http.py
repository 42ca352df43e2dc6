import httpx
import pytest
from werkzeug import Request, Response

from courlis.adapters.network_policy import PublicNetworkPolicy
from dev.fakes.network_policy import DevNetworkPolicy
from tests.support.http_server import run_http_server


class LoopbackOnlyPolicy(DevNetworkPolicy):
    def resolve_host(self, host):
        return ["127.0.0.1"]


@pytest.fixture
def listener_port(server_tls_context):
    echo_host = Request.application(lambda request: Response(request.host))
    with run_http_server(echo_host, server_tls_context) as url:
        yield httpx.URL(url).port


@pytest.fixture
def http_client(certificates):
    return LoopbackOnlyPolicy(certificates.authority_path).create_http_client()


def test_request_keeps_the_host_header(http_client, listener_port):
    response = http_client.get(f"https://localhost:{listener_port}")

    assert response.text == f"localhost:{listener_port}"


def test_certificate_is_verified_against_the_host_name(http_client, listener_port):
    with pytest.raises(httpx.ConnectError, match="mismatch"):
        http_client.get(f"https://other.example:{listener_port}")


def test_plain_http_is_refused(http_client, listener_port):
    with pytest.raises(httpx.UnsupportedProtocol):
        http_client.get(f"http://localhost:{listener_port}")


def test_production_policy_refuses_a_loopback_listener(listener_port):
    with pytest.raises(httpx.ConnectError, match="not public"):
        PublicNetworkPolicy().create_http_client().get(f"https://127.0.0.1:{listener_port}")
