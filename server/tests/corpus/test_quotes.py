import json
import os
from pathlib import Path

from courlis.mail.plain_text import convert_html_to_text
from tests.support.factories import MailboxFactory
from tests.support.provider_account import ProviderAccount, build_mail

MIN_PASS_RATE = 0.9


def build_sample_mail(path, body_format):
    if body_format == "eml":
        return path.read_bytes()
    mail = build_mail()
    mail.set_content(path.read_text(), subtype="html" if body_format == "html" else "plain")
    return mail


def fetch_visible_text(client, user, mail):
    """Deliver `mail` over IMAP and return the text that the app shows with the quote folded."""
    [thread] = ProviderAccount(MailboxFactory(user=user, is_primary=False)).receive_mail(mail)
    [message] = client.get(f"/api/v1/threads/{thread.id}").json["messages"]
    html = message["presentation"]["replyHtml"] or message["bodyHtml"]
    return " ".join(convert_html_to_text(html).split())


def test_quoted_history_is_folded(client, user):
    directory = Path(os.environ["CORPUS_DIRECTORY"]) / "quotes"
    samples = json.loads((directory / "expected.json").read_text())

    differing_files = []
    for sample in samples:
        mail = build_sample_mail(directory / sample["file"], sample["format"])
        text = fetch_visible_text(client, user, mail)
        if sample["reply_contains"] not in text or sample["reply_excludes"] in text:
            differing_files.append(sample["file"])

    print(f"{len(differing_files)} of {len(samples)} files differ: {differing_files}")
    assert 1 - len(differing_files) / len(samples) >= MIN_PASS_RATE, differing_files
