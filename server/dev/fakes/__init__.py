"""Stand-ins for the capabilities that need an outside account or the network."""
