from courlis.mail.folder_roles import find_role_path
from courlis.mail.models import FolderRole
from courlis.service_interfaces.imap import RemoteFolder


def build_folder(path, *attributes):
    return RemoteFolder(path, path.split("."), frozenset(attributes))


def test_attribute_takes_precedence_over_the_name():
    folders = [build_folder("Sent"), build_folder("Outgoing", "\\sent")]

    assert find_role_path(folders, FolderRole.SENT) == "Outgoing"


def test_localised_name_under_the_inbox_has_the_role():
    path = "INBOX.Éléments envoyés"

    assert find_role_path([build_folder(path)], FolderRole.SENT) == path


def test_subfolder_of_a_custom_folder_has_no_role():
    assert find_role_path([build_folder("Clients.Archives")], FolderRole.ARCHIVE) is None
