"""Assembly of the Flask application from the feature packages."""
