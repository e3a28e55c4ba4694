"""Turns an uploaded file into stored files. These functions block."""

from dataclasses import dataclass
from typing import BinaryIO
from uuid import UUID

from PIL import Image

from dandle.media.images import decode_image, save_image, save_thumbnail
from dandle.media.iso_container import is_video
from dandle.media.storage import (
    IMAGE_SUFFIX,
    VIDEO_SUFFIX,
    MediaStorage,
    build_key,
    build_thumbnail_key,
)
from dandle.media.videos import remux_video


@dataclass(frozen=True)
class StoredMedia:
    object_key: str
    thumb_key: str
    width: int
    height: int
    byte_count: int
    duration_s: int | None
    """None for an image."""


def store_image(source: BinaryIO, storage: MediaStorage, file_id: UUID) -> StoredMedia:
    object_key = build_key(file_id, IMAGE_SUFFIX)
    image = decode_image(source)
    storage.start_upload(file_id)
    save_image(image, storage.get_staging_path(object_key))
    return store_with_thumbnail(storage, object_key=object_key, image=image, duration_s=None)


def store_video(source: BinaryIO, storage: MediaStorage, file_id: UUID) -> StoredMedia:
    object_key = build_key(file_id, VIDEO_SUFFIX)
    storage.start_upload(file_id)
    video = remux_video(source, storage.get_staging_path(object_key))
    return store_with_thumbnail(
        storage, object_key=object_key, image=video.poster, duration_s=video.duration_s
    )


def store_image_or_video(source: BinaryIO, storage: MediaStorage, file_id: UUID) -> StoredMedia:
    store = store_video if is_video(source) else store_image
    return store(source, storage, file_id)


def store_with_thumbnail(
    storage: MediaStorage, *, object_key: str, image: Image.Image, duration_s: int | None
) -> StoredMedia:
    thumb_key = build_thumbnail_key(object_key)
    save_thumbnail(image, storage.get_staging_path(thumb_key))
    storage.move_staged_files(object_key, thumb_key)
    return StoredMedia(
        object_key=object_key,
        thumb_key=thumb_key,
        width=image.width,
        height=image.height,
        byte_count=storage.get_path(object_key).stat().st_size,
        duration_s=duration_s,
    )
