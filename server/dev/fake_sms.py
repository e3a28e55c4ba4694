from dataclasses import dataclass


@dataclass(frozen=True)
class SentSms:
    to: str
    text: str


class FakeSmsSender:
    """Prints each message and records it in memory instead of sending it."""

    def __init__(self) -> None:
        self.messages: list[SentSms] = []

    async def send_sms(self, *, to: str, text: str) -> None:
        self.messages.append(SentSms(to=to, text=text))
        print(f"SMS to {to}: {text}", flush=True)
