"""Builds the response bodies of media items, which carry signed URLs."""

from typing import Any
from uuid import UUID

from sqlalchemy import Label, func, select
from sqlalchemy.orm import InstrumentedAttribute

from dandle.media.models import MediaItem
from dandle.media.schemas import CoverMediaRead, MediaItemRead
from dandle.media.signing import MediaUrlSigner, build_media_item_path

MEDIA_ITEM_ORDER = (MediaItem.position, MediaItem.id)


def select_cover(memory_id: InstrumentedAttribute[UUID]) -> Label[Any]:
    """Return the column `cover`, which holds the input of build_cover_media.

    memory_id must be a plain column: under row-level security, a subquery cannot be an index key.
    """
    cover = func.json_build_object(
        "id", MediaItem.id, "kind", MediaItem.kind, "duration_s", MediaItem.duration_s
    )
    return (
        select(cover)
        .where(MediaItem.memory_id == memory_id)
        .order_by(*MEDIA_ITEM_ORDER)
        .limit(1)
        .label("cover")
    )


def build_cover_media(
    cover: dict[str, Any] | None, signer: MediaUrlSigner
) -> CoverMediaRead | None:
    if cover is None:
        return None
    return CoverMediaRead(**cover, **signer.sign_urls(build_media_item_path(cover["id"])))


def build_media_item_read(media_item: MediaItem, signer: MediaUrlSigner) -> MediaItemRead:
    return MediaItemRead(
        id=media_item.id,
        kind=media_item.kind,
        width=media_item.width,
        height=media_item.height,
        duration_s=media_item.duration_s,
        position=media_item.position,
        **signer.sign_urls(build_media_item_path(media_item.id)),
    )
