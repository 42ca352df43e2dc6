"""Files at FILE_STORE_URL. A file reference is `<user id>/<category>/<random name>`."""

import shutil
from typing import IO
from uuid import UUID, uuid4

import fsspec
from fsspec.implementations.dirfs import DirFileSystem

from courlis.core.settings import get_settings


def get_file_system() -> DirFileSystem:
    file_system, root_path = fsspec.url_to_fs(get_settings().file_store_url)
    return DirFileSystem(root_path, file_system)


def save_file(user_id: UUID, category: str, content: IO[bytes]) -> str:
    """Stream `content` into the store and return its file reference."""
    file_system = get_file_system()
    directory = f"{user_id}/{category}"
    file_system.makedirs(directory, exist_ok=True)
    file_ref = f"{directory}/{uuid4().hex}"
    with file_system.open(file_ref, "wb") as stored_file:
        shutil.copyfileobj(content, stored_file)
    return file_ref


def open_file(file_ref: str) -> IO[bytes]:
    stored_file: IO[bytes] = get_file_system().open(file_ref, "rb")
    return stored_file


def read_file(file_ref: str) -> bytes:
    with open_file(file_ref) as stored_file:
        return stored_file.read()


def delete_path(path: str) -> None:
    """Delete a file reference or a directory. A missing `path` is not an error."""
    file_system = get_file_system()
    if file_system.exists(path):
        file_system.rm(path, recursive=True)
