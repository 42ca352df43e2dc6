"""Keep the order of a search entry's words in a column, in place of the vector's positions."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

# A vector has at most 256 positions for one word. "_" is no word, so it stands for the others.
FILL_WORD_SEQUENCES = """
UPDATE search_entries SET search_vector = strip(search_vector), word_sequence = (
    SELECT concat(' ', string_agg(coalesce(lexeme, '_'), ' ' ORDER BY word_position), ' ')
    FROM generate_series(1, length(word_hashes)) AS word_position
    LEFT JOIN (
        SELECT lexeme, unnest(positions)::integer AS word_position FROM unnest(search_vector)
    ) AS words USING (word_position)
)
"""
RESTORE_POSITIONS = """
UPDATE search_entries SET search_vector = search_vector || coalesce((
    SELECT string_agg(word || ':' || word_position, ' ')::tsvector
    FROM unnest(string_to_array(trim(word_sequence), ' '))
        WITH ORDINALITY AS words(word, word_position)
    WHERE word_position <= 16383
), '')
"""


def upgrade() -> None:
    op.add_column("search_entries", sa.Column("word_sequence", sa.Text()))
    op.drop_index("ix_search_entries_user_id_search_vector", "search_entries")
    # ALTER TABLE refuses a table that has deferred checks pending.
    op.execute("SET CONSTRAINTS fk_search_entries_message_id IMMEDIATE")
    op.execute(FILL_WORD_SEQUENCES)
    op.alter_column("search_entries", "word_sequence", nullable=False)
    op.create_index(None, "search_entries", ["user_id", "search_vector"], postgresql_using="gin")


def downgrade() -> None:
    op.execute("SET CONSTRAINTS fk_search_entries_message_id IMMEDIATE")
    op.execute(RESTORE_POSITIONS)
    op.drop_column("search_entries", "word_sequence")
