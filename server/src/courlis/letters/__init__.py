"""Registered letters with acknowledgement of receipt."""
