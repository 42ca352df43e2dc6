"""A private certificate authority, so that TLS to local servers is verified as in production."""

from dataclasses import dataclass
from pathlib import Path

import trustme


@dataclass(frozen=True)
class CertificateFiles:
    authority_path: Path
    # The server's private key followed by its certificate.
    server_path: Path


def ensure_certificates(directory: Path) -> CertificateFiles:
    files = CertificateFiles(directory / "authority.pem", directory / "server.pem")
    if not files.server_path.exists():
        directory.mkdir(parents=True, exist_ok=True)
        authority = trustme.CA()
        authority.cert_pem.write_to_path(files.authority_path)
        certificate = authority.issue_cert("localhost", "127.0.0.1")
        certificate.private_key_and_cert_chain_pem.write_to_path(files.server_path)
    return files
