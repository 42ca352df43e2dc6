"""Notification preferences, and the alerts that wait for tracking events to be classified."""
