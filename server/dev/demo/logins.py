"""The demo family's test logins."""

from dataclasses import dataclass

DEMO_PASSWORD = "dandelion"


@dataclass(frozen=True)
class DemoLogin:
    display_name: str
    email: str
    role: str
    can_add: bool = False
    password: str = DEMO_PASSWORD


DEMO_LOGINS = (
    DemoLogin("Mum", "mum@example.com", "parent"),
    DemoLogin("Dad", "dad@example.com", "parent"),
    DemoLogin("Grandma", "grandma@example.com", "family", can_add=True),
    DemoLogin("Uncle Theo", "theo@example.com", "family"),
    DemoLogin("Alex", "alex@example.com", "friend"),
)
