class RejectedFileError(Exception):
    """An upload that cannot be used. The message is for the editor and follows the file's name."""
