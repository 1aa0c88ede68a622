"""The editor's site at /admin."""
