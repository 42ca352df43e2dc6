import pytest

from courlis.mail.plain_text import build_snippet, convert_html_to_text


def test_blocks_become_lines():
    html = "<h1>Devis</h1><p>Un <b>deux</b>&nbsp;&amp;<br>trois</p><div>a</div><div>b</div>"

    assert convert_html_to_text(html) == "Devis\n\nUn deux &\ntrois\n\na\nb"


@pytest.mark.parametrize(
    "hidden_html",
    [
        '<div style="DISPLAY: none"><p>secret</p></div>',
        '<span style="font-size:0px">secret</span>',
        '<span style="opacity:0">secret</span>',
        '<span style="color:#FFF">secret</span>',
        "<p hidden>secret</p>",
        '<style>.note { display: none }</style><p class="a note">secret</p>',
        "<script>secret</script><!-- secret --><title>secret</title>",
    ],
)
def test_hidden_text_is_left_out(hidden_html):
    assert convert_html_to_text(f"{hidden_html}Pas intéressé") == "Pas intéressé"


@pytest.mark.parametrize(
    "html",
    [
        '<td style="font-size:0"><div style="font-size:14px">Visible</div></td>',
        '<td bgcolor="#000"><a style="color:#fff">Visible</a></td>',
        '<style>@media print { .a { color:red } .b { display:none } }</style><p class="b">Visible',
        '<p style="opacity:0.9;font-size:0.8em">Visible',
        "<![unknown]>Visible",
        pytest.param(f"&#{'9' * 5000};Visible", id="overlong character reference"),
    ],
)
def test_visible_text_is_kept(html):
    assert convert_html_to_text(html) == "Visible"


def test_deeply_nested_text_is_kept():
    assert convert_html_to_text("<div>" * 40_000 + "Bonjour") == "Bonjour"


def test_unterminated_tags_are_dropped():
    assert convert_html_to_text("Bonjour" + "<a " * 40_000) == "Bonjour"


@pytest.mark.parametrize(
    "history",
    [
        "On Monday, Alex <alex@studio.example> wrote:\n> Quote",
        "Le 4 janv. 2027, Alex\n<alex@studio.example> a écrit :\n> Devis",
        "De : Alex\nEnvoyé : lundi\n\nDevis",
    ],
)
def test_snippet_leaves_out_quoted_history(history):
    assert build_snippet(f"Oui,\nmerci.\n\n{history}") == "Oui, merci."
