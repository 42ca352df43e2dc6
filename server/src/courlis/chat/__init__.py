"""Questions about the user's mail, contacts and deals."""
