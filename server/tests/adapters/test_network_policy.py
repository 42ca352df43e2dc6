import pytest

from courlis.adapters.network_policy import PublicNetworkPolicy, is_public_address
from courlis.service_interfaces.network_policy import ForbiddenHostError


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "10.1.2.3",
        "169.254.1.1",
        "100.64.0.1",
        "224.0.0.1",
        "::1",
        "::ffff:10.0.0.1",
        "64:ff9b::a00:1",
    ],
)
def test_non_public_address_is_refused(address):
    assert not is_public_address(address)


@pytest.mark.parametrize("address", ["93.184.215.14", "2606:2800:21f::1"])
def test_public_address_is_allowed(address):
    assert is_public_address(address)


def test_host_that_resolves_to_loopback_is_refused():
    with pytest.raises(ForbiddenHostError):
        PublicNetworkPolicy().resolve_host("localhost")
