import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40
AAGUID = bytes(16)


class SoftwareAuthenticator:
    """One ES256 passkey."""

    def __init__(self, origin):
        self.origin = origin
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)
        self.flags = USER_PRESENT | USER_VERIFIED

    def build_client_data(self, ceremony, options):
        client_data = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(client_data).encode()

    def build_authenticator_data(self, relying_party_id, flags):
        # A synced passkey's signature counter is always zero.
        return sha256(relying_party_id.encode()).digest() + bytes([flags]) + bytes(4)

    def build_credential(self, **response):
        credential_id = bytes_to_base64url(self.credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }

    def create_credential(self, options):
        point = self.key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            self.build_authenticator_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA)
            + AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(cose_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self.build_credential(
            clientDataJSON=self.build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def get_assertion(self, options):
        client_data = self.build_client_data("webauthn.get", options)
        authenticator_data = self.build_authenticator_data(options["rpId"], self.flags)
        signed_data = authenticator_data + sha256(client_data).digest()
        return self.build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.key.sign(signed_data, ec.ECDSA(SHA256())),
        )


def build_answer(challenge, sign_options):
    return {
        "challengeId": challenge["challengeId"],
        "credential": sign_options(challenge["options"]),
        "deviceId": "phone-1",
        "deviceName": "iPhone 17",
    }


def register_passkey(client, authenticator):
    challenge = client.post("/api/v1/passkeys/challenges").json
    answer = build_answer(challenge, authenticator.create_credential)
    return client.post("/api/v1/passkeys", json=answer)
