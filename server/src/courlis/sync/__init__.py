"""Two-way synchronisation of mailboxes over IMAP."""
