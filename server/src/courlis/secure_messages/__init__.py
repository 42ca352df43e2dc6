"""Messages that are stored encrypted and that their recipient opens with a PIN."""
