"""Events, calendar sync, invitations and the public booking page."""
