import anyio


class FakeMailer:
    """Records messages, or raises `error` while it is set."""

    def __init__(self):
        self.messages = []
        self.error = None

    async def send_message(self, message):
        # Yields as network I/O does, so that concurrent workers interleave.
        await anyio.lowlevel.checkpoint()
        if self.error:
            raise self.error
        self.messages.append(message)
