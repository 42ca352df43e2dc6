"""The pipeline board and the sales figures."""
