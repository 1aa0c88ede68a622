"""Editor accounts and their login sessions."""
