"""The pages that edit the feed, one ModelView per table."""
