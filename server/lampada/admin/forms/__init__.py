"""Form fields and the parsing of typed values. ValueError messages are shown to the editor."""
