"""Text messages: a queue that sends each at most once, and opt-outs."""
