"""Settings of the web viewer."""
