"""The tools of the chat and of outside assistants, and the confirmation of what they propose."""
