"""Production entry points."""
