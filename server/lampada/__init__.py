"""The Lampada server."""
