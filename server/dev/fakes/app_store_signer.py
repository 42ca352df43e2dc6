"""Signs payloads as the App Store does, under an authority that only the dev server trusts."""

from base64 import b64encode
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from hashlib import sha224

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
APPLE_LEAF_OID = "1.2.840.113635.100.6.11.1"
ASN1_NULL = b"\x05\x00"


@dataclass(frozen=True)
class Identity:
    """Its key derives from its name, so that every dev process has the same authority."""

    common_name: str

    @property
    def name(self) -> x509.Name:
        return x509.Name.from_rfc4514_string(f"CN={self.common_name}")

    @property
    def key(self) -> ec.EllipticCurvePrivateKey:
        private_value = int.from_bytes(sha224(self.common_name.encode()).digest())
        return ec.derive_private_key(private_value, ec.SECP256R1())


def issue_certificate(subject: Identity, issuer: Identity, marker_oid: str | None) -> bytes:
    is_authority = marker_oid != APPLE_LEAF_OID
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    public_key, issuer_key = subject.key.public_key(), issuer.key.public_key()
    builder = (
        x509.CertificateBuilder(issuer.name, subject.name, public_key, x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2100, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(public_key), critical=False)
        .add_extension(
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key), critical=False
        )
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer.key, SHA256()).public_bytes(Encoding.DER)


class AppStoreSigner:
    def __init__(self, authority_name: str = "Courlis dev store") -> None:
        root = Identity(f"{authority_name} root")
        intermediate = Identity(f"{authority_name} intermediate")
        self.leaf = Identity(f"{authority_name} leaf")
        self.root_certificate = issue_certificate(root, root, None)
        self.chain = [
            issue_certificate(self.leaf, intermediate, APPLE_LEAF_OID),
            issue_certificate(intermediate, root, APPLE_INTERMEDIATE_OID),
            self.root_certificate,
        ]

    def sign_payload(self, payload: Mapping[str, object]) -> str:
        """Return a JWS of `payload`, with its datetimes in milliseconds."""
        claims = {
            name: int(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for name, value in {"signedDate": datetime.now(UTC), **payload}.items()
        }
        headers = {"x5c": [b64encode(certificate).decode() for certificate in self.chain]}
        return jwt.encode(claims, self.leaf.key, "ES256", headers)
