from base64 import b64encode

from pydantic import SecretStr

from courlis.core.encryption import get_cipher


def test_key_in_the_standard_base64_alphabet_is_accepted(settings):
    key_with_plus_and_slash = b64encode(b"\xfb\xff" * 16).decode()
    settings.encryption_keys = [SecretStr(key_with_plus_and_slash)]

    assert get_cipher().decrypt(get_cipher().encrypt(b"password")) == b"password"
