"""Contacts and deals."""
