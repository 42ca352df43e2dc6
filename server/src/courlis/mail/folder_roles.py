"""Finding the special folders of a mailbox, by LIST attribute or else by localised name."""

from collections.abc import Sequence

from courlis.mail.models import FolderRole
from courlis.service_interfaces.imap import INBOX_PATH, RemoteFolder

ALL_MAIL_ATTRIBUTE = "\\all"

ROLE_ATTRIBUTES = {
    FolderRole.SENT: "\\sent",
    FolderRole.DRAFTS: "\\drafts",
    FolderRole.ARCHIVE: "\\archive",
    FolderRole.SPAM: "\\junk",
    FolderRole.TRASH: "\\trash",
}

# Lower-case names separated by "|", in order of preference.
ROLE_NAMES = {
    FolderRole.SENT: (
        "sent|sent items|sent messages|sent mail|sent-mail|éléments envoyés|messages envoyés"
        "|envoyés|envoyé|objets envoyés|courrier envoyé|gesendet|gesendete elemente"
        "|gesendete objekte|enviados|elementos enviados|itens enviados|posta inviata|inviata"
        "|verzonden|verzonden items|wysłane|elementy wysłane|skickat|отправленные|已发送|送信済み"
    ),
    FolderRole.DRAFTS: (
        "drafts|draft|brouillons|brouillon|entwürfe|borradores|rascunhos|bozze|concepten"
        "|kopie robocze|utkast|черновики|草稿箱|下書き"
    ),
    FolderRole.ARCHIVE: (
        "archive|archives|archiv|archivo|arquivo|archivio|archief|archiwum|arkiv|архив"
    ),
    FolderRole.SPAM: (
        "junk|spam|junk email|junk e-mail|junk mail|bulk|bulk mail|courrier indésirable"
        "|indésirables|pourriel|quarantaine|junk-e-mail|spamverdacht|correo no deseado"
        "|lixo eletrônico|posta indesiderata|ongewenste e-mail|skräppost|спам|垃圾邮件|迷惑メール"
    ),
    FolderRole.TRASH: (
        "trash|deleted items|deleted messages|deleted|bin|corbeille|éléments supprimés|papierkorb"
        "|gelöschte elemente|gelöscht|papelera|elementos eliminados|lixeira|itens excluídos"
        "|cestino|posta eliminata|prullenbak|verwijderde items|kosz|papperskorgen|корзина"
        "|удаленные|已删除|ゴミ箱"
    ),
}


def get_default_folder_name(role: FolderRole) -> str:
    return INBOX_PATH if role == FolderRole.INBOX else role.capitalize()


def get_display_name(folder: RemoteFolder) -> str:
    """Return the folder's path without the prefix that some servers put before every folder."""
    root, *descendants = folder.segments
    has_prefix = descendants and root.upper() in (INBOX_PATH, "[GMAIL]", "[GOOGLE MAIL]")
    return "/".join(descendants if has_prefix else folder.segments)


def find_path_by_attribute(folders: Sequence[RemoteFolder], attribute: str) -> str | None:
    return next((folder.path for folder in folders if attribute in folder.attributes), None)


def find_role_path(folders: Sequence[RemoteFolder], role: FolderRole) -> str | None:
    if role == FolderRole.INBOX:
        return INBOX_PATH
    paths_by_name = {get_display_name(folder).lower(): folder.path for folder in folders}
    named_paths = filter(None, map(paths_by_name.get, ROLE_NAMES[role].split("|")))
    return find_path_by_attribute(folders, ROLE_ATTRIBUTES[role]) or next(named_paths, None)
