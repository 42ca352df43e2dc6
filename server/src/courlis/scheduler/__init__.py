"""Periodic tasks that span features."""
