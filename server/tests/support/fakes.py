class FakeMailer:
    def __init__(self):
        self.messages = []
        self.error = None

    async def send_message(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)
