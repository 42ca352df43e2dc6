"""Connections to the user's own CRM, notes and drive."""
