from hypothesis import example, given
from hypothesis import strategies as st

from courlis.mail.search_index import split_encoded_words, split_words


@given(st.text() | st.text("aZ9_ -’\u00a0\u0301Éœß½東"))
@example("A" * 200)
@example("é" * 200)
def test_indexed_words_equal_the_words_of_a_query(text):
    assert [word.decode() for word in split_encoded_words(text)] == split_words(text)
