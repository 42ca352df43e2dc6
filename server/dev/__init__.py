"""Development entry point, fakes, seed data and the dev console. Nothing here is shipped."""
