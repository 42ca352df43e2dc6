"""One Protocol per outside capability."""
