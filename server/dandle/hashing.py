import hmac

from dandle.config import Settings


def compute_keyed_hash(settings: Settings, *parts: str) -> str:
    """Hash a guessable value, such as a code or an address, so that a database dump hides it."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, "\0".join(parts).encode(), "sha256").hexdigest()
