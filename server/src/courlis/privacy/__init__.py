"""Export and deletion of everything that Courlis stores about a user."""
