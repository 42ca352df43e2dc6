"""The morning list of whom to contact and why."""
