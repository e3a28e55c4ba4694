"""The tokens of signed URLs. Each is valid for one user, one path and a limited time."""

import hashlib
import hmac
from uuid import UUID

from itsdangerous import Signer

from dandle.clock import get_current_time
from dandle.config import Settings
from dandle.errors import ForbiddenError


class UrlExpiredError(ForbiddenError):
    code = "url_expired"


def create_signer(settings: Settings) -> Signer:
    return Signer(
        settings.secret_key.get_secret_value(), salt="url-token", digest_method=hashlib.sha256
    )


class UrlTokenIssuer:
    """A token has the form `<user id>.<expiry timestamp>.<signature>`."""

    def __init__(self, settings: Settings, *, user_id: UUID, expiry_timestamp: int) -> None:
        self._claims = f"{user_id.hex}.{expiry_timestamp}"
        self._signer = create_signer(settings)

    def issue_token(self, path: str) -> str:
        signature = self._signer.get_signature(f"{path}.{self._claims}").decode()
        return f"{self._claims}.{signature}"


def verify_url_token(settings: Settings, *, path: str, token: str) -> UUID:
    """Return the id of the user for whom token was issued."""
    claims, _, signature = token.rpartition(".")
    # Signer.verify_signature would accept every Base64 string that decodes to the signature.
    expected_signature = create_signer(settings).get_signature(f"{path}.{claims}")
    if not hmac.compare_digest(signature.encode(), expected_signature):
        raise ForbiddenError(f"token is not valid for path={path}")
    user_id, expiry_timestamp = claims.split(".")
    if int(expiry_timestamp) <= get_current_time().timestamp():
        raise UrlExpiredError("token has expired")
    return UUID(user_id)
