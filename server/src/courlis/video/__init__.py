"""Peer-to-peer video rooms. The server relays only their signalling."""
