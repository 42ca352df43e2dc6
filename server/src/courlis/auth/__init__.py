"""Users, sign-in and device sessions."""
