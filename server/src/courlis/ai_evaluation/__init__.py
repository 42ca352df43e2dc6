"""Scoring a model on the product's own prompts, so that an operator can choose one."""
