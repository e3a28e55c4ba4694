"""The signed URLs of media items and photos."""

from typing import TypedDict
from uuid import UUID

from dandle.clock import get_current_time
from dandle.config import Settings
from dandle.url_tokens import UrlTokenIssuer

# A URL is constant, and so cacheable, during one window, and expires at the end of the next.
EXPIRY_WINDOW_SECONDS = 30 * 60


class MediaUrls(TypedDict):
    url: str
    thumbnail_url: str


class MediaUrlSigner:
    def __init__(self, settings: Settings, *, user_id: UUID) -> None:
        window_index = int(get_current_time().timestamp()) // EXPIRY_WINDOW_SECONDS
        self._issuer = UrlTokenIssuer(
            settings, user_id=user_id, expiry_timestamp=(window_index + 2) * EXPIRY_WINDOW_SECONDS
        )

    def sign_urls(self, path: str) -> MediaUrls:
        """One token covers the file at path and its thumbnail."""
        query = f"token={self._issuer.issue_token(path)}"
        return {"url": f"{path}?{query}", "thumbnail_url": f"{path}/thumbnail?{query}"}


def build_media_item_path(media_id: UUID | str) -> str:
    return f"/media/{media_id}"


def build_photo_path(photo_id: UUID) -> str:
    return f"/photos/{photo_id}"
