"""Opens, clicks and attachment views, recipient consent and the intent score."""
