"""The pages and endpoints that are not forms of a feed table."""
