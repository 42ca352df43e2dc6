import pytest

from courlis.mail.sanitizing import (
    MAX_HTML_BYTES,
    HtmlLimitError,
    extract_style_sheet,
    parse_html,
    sanitize_html,
)


@pytest.mark.parametrize(
    ("html", "expected_html"),
    [
        ("<script>run()</script>Hi", "Hi"),
        ('<img src="x" onerror="run()">', "<img>"),
        ('<a href="javascript:run()">Hi</a>', '<a rel="noopener noreferrer">Hi</a>'),
        ('<a href="data:text/html,x">Hi</a>', '<a rel="noopener noreferrer">Hi</a>'),
        ('<form action="https://a.example"><input name="pin"></form>Hi', "Hi"),
        ('<iframe src="https://a.example"></iframe>Hi', "Hi"),
        ('<meta http-equiv="refresh" content="0;url=https://a.example">Hi', "Hi"),
        ("<svg><script>run()</script></svg>Hi", "Hi"),
        ('<p style="position:fixed;color:red">Hi</p>', '<p style="color:red">Hi</p>'),
    ],
)
def test_active_content_is_removed(html, expected_html):
    assert sanitize_html(html) == expected_html


def test_layout_and_inline_images_are_kept():
    html = '<table width="600"><tbody><tr><td><img src="cid:logo"></td></tr></tbody></table>'

    assert sanitize_html(html) == html


def test_nesting_at_the_limit_is_accepted():
    assert "Deep" in sanitize_html("<div>" * 200 + "Deep")


@pytest.mark.parametrize(
    "html",
    ["<div>" * 201, "<div>" * 400_000, "é" * (MAX_HTML_BYTES // 2 + 1)],
    ids=["depth", "extreme depth", "size"],
)
def test_html_beyond_a_limit_raises(html):
    with pytest.raises(HtmlLimitError):
        sanitize_html(html)


def test_style_sheet_cannot_close_its_element():
    document = parse_html("<svg><style>&lt;/style&gt;&lt;script&gt;</style></svg>")

    assert "<" not in extract_style_sheet(document)
