"""Media URLs that are valid for one user, one file and a limited time."""

import hashlib
from typing import TypedDict
from uuid import UUID

from itsdangerous import Signer

from dandle.clock import get_current_time
from dandle.config import Settings
from dandle.errors import ForbiddenError
from dandle.media.errors import MediaUrlExpiredError

# A URL is constant, and so cacheable, during one window, and expires at the end of the next.
EXPIRY_WINDOW_SECONDS = 30 * 60


class MediaUrls(TypedDict):
    url: str
    thumbnail_url: str


def create_signer(settings: Settings) -> Signer:
    return Signer(
        settings.secret_key.get_secret_value(), salt="media-url", digest_method=hashlib.sha256
    )


class MediaUrlSigner:
    """Signs URLs for one user. A token has the form `<user id>.<expiry>.<signature>`."""

    def __init__(self, settings: Settings, *, user_id: UUID) -> None:
        window_index = int(get_current_time().timestamp()) // EXPIRY_WINDOW_SECONDS
        self._claims = f"{user_id.hex}.{(window_index + 2) * EXPIRY_WINDOW_SECONDS}"
        self._signer = create_signer(settings)

    def sign_urls(self, path: str) -> MediaUrls:
        """One token covers the file at path and its thumbnail."""
        signature = self._signer.get_signature(f"{path}.{self._claims}").decode()
        query = f"token={self._claims}.{signature}"
        return {"url": f"{path}?{query}", "thumbnail_url": f"{path}/thumbnail?{query}"}


def verify_media_token(settings: Settings, *, path: str, token: str) -> UUID:
    """Return the id of the user for whom token was signed."""
    claims, _, signature = token.rpartition(".")
    if not create_signer(settings).verify_signature(f"{path}.{claims}", signature):
        raise ForbiddenError("token is not a valid signature for this file")
    user_id, expiry_timestamp = claims.split(".")
    if int(expiry_timestamp) <= get_current_time().timestamp():
        raise MediaUrlExpiredError("token has expired")
    return UUID(user_id)


def build_media_item_path(media_id: UUID | str) -> str:
    return f"/media/{media_id}"


def build_photo_path(photo_id: UUID) -> str:
    return f"/photos/{photo_id}"
