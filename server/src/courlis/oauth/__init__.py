"""OAuth grants at Google and Microsoft, for mailboxes and calendars."""
