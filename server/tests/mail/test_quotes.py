import pytest

from courlis.mail.html_quotes import remove_quoted_nodes
from courlis.mail.quotes import remove_quoted_text
from courlis.mail.sanitizing import parse_html, sanitize_document


@pytest.mark.parametrize(
    "history",
    [
        "On 4 Jan 2027, at 09:00, Alex <alex@studio.example> wrote:\n> Old",
        "Le lun. 4 janv. 2027 à 09:00, Alex <\nalex@studio.example> a écrit :\n\n> Old",
        "Am 04.01.2027 um 09:00 schrieb Alex:\n\nOld",
        "2027-01-04 9:00 GMT+01:00 Alex <alex@studio.example>:\n\nOld",
        "Alex <alex@studio.example> 于2027年1月4日写道：\n\nOld",
        "-----Message d'origine-----\nOld",
        "________\nDe : Alex\nEnvoyé : lundi 4 janvier 2027 09:00\nÀ : Paul\n\nOld",
        "---- On Mon, 4 Jan 2027 Alex wrote ----\n\nOld",
        "From: Alex <alex@studio.example>\nSubject: Quote\n\nOld",
        "> Old\n> Older",
    ],
)
def test_history_below_a_reply_is_removed(history):
    assert remove_quoted_text(f"Agreed.\n\n{history}") == "Agreed."


def test_reply_below_the_quote_is_kept():
    assert remove_quoted_text("On 4 Jan 2027, Alex wrote:\n> Old\n\nAgreed.") == "Agreed."


@pytest.mark.parametrize(
    "text",
    [
        "Hi\n\nOn 4 Jan 2027, Alex wrote:\n> Which day?\nMonday.\n> Where?\nParis.",
        "FYI\n\n--- Forwarded message ---\nFrom: a@b.example\nDate: 4 Jan\nSubject: Hi\n\nText",
        "Your trip\n\nFrom: Paris\nTo: Lyon\nDate: 4 January",
        "Here is what our lawyer wrote:\n\nThe clause is void.",
        "> The whole message is a quote",
    ],
    ids=["interleaved answers", "forward", "itinerary", "prose", "no reply"],
)
def test_text_without_history_is_unchanged(text):
    assert remove_quoted_text(text) == text


def test_html_header_block_is_removed_with_what_follows():
    document = parse_html(
        "<div>Agreed.<hr><b>From:</b> Alex<br><b>Sent:</b> 4 January 2027 09:00<br>"
        "<b>To:</b> Paul</div><table><tr><td>Old</td></tr></table>"
    )

    remove_quoted_nodes(document)

    assert sanitize_document(document) == "<div>Agreed.</div>"


def test_blockquote_inside_an_article_is_kept():
    document = parse_html("<p>She said</p><blockquote>Less is more</blockquote><p>We agree</p>")

    assert not remove_quoted_nodes(document)
