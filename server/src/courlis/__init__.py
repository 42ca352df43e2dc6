"""The Courlis server."""
