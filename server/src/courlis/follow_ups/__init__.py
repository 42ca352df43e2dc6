"""Follow-ups to unanswered mail."""
