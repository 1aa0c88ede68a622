"""The content feed: its tables, its JSON and GET /feed."""
