"""The demo account. Its people, companies and conversations are invented."""
