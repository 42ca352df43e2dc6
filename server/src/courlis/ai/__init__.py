"""Prompts and their limits. This package cannot import the code that sends mail."""
