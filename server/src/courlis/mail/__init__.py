"""Storage, parsing and search of threads and messages."""
