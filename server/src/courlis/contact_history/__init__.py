"""Everything that happened with one contact, across features."""
