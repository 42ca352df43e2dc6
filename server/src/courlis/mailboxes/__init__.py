"""Connected mailboxes and their credentials."""
