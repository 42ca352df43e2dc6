"""The routes for reading, sorting and writing mail."""
