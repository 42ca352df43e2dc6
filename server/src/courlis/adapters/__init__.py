"""Real implementations of the service interfaces, one module per outside protocol."""
