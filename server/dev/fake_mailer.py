from dataclasses import dataclass


@dataclass(frozen=True)
class SentMail:
    to: str
    subject: str
    text: str


class FakeMailer:
    """Prints each message and records it in memory instead of sending it."""

    def __init__(self) -> None:
        self.messages: list[SentMail] = []

    async def send_mail(self, *, to: str, subject: str, text: str) -> None:
        self.messages.append(SentMail(to=to, subject=subject, text=text))
        print(f"Email to {to}: {subject}\n{text}", flush=True)
