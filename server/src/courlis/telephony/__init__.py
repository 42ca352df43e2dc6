"""The AI phone receptionist: its settings, its dialogue, its audio and its call log."""
