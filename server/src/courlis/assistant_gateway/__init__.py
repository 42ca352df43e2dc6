"""The MCP endpoint for outside assistants, and their tokens."""
