"""Files in the file store under AES-256-GCM. A file is its nonce followed by the ciphertext."""

import secrets
from io import BytesIO
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from courlis.core.file_store import read_file, save_file

ENCRYPTED_FILE_CATEGORY = "encrypted-mail"
NONCE_BYTES = 12


def generate_content_key() -> str:
    return AESGCM.generate_key(bit_length=256).hex()


def save_encrypted_file(user_id: UUID, content_key: str, content: bytes) -> str:
    nonce = secrets.token_bytes(NONCE_BYTES)
    ciphertext = AESGCM(bytes.fromhex(content_key)).encrypt(nonce, content, None)
    return save_file(user_id, ENCRYPTED_FILE_CATEGORY, BytesIO(nonce + ciphertext))


def read_encrypted_file(file_ref: str, content_key: str) -> bytes:
    stored_bytes = read_file(file_ref)
    nonce, ciphertext = stored_bytes[:NONCE_BYTES], stored_bytes[NONCE_BYTES:]
    return AESGCM(bytes.fromhex(content_key)).decrypt(nonce, ciphertext, None)
