"""Queueing and delivery of the mail that users send, with their drafts and templates."""
