"""The media directory.

One upload yields an object and its thumbnail, which share a server-generated file id:

    staging/<file id>/         exists from before the first write until the row is committed
    files/<ab>/<file id>.jpg   or .mp4, beside <file id>.thumbnail.jpg

A staging directory therefore marks the only files that a crash can have left without a row.
"""

import os
import shutil
from datetime import datetime
from pathlib import Path
from uuid import UUID

IMAGE_SUFFIX = ".jpg"
VIDEO_SUFFIX = ".mp4"
THUMBNAIL_SUFFIX = ".thumbnail.jpg"


def build_key(file_id: UUID, suffix: str) -> str:
    return f"{file_id.hex[:2]}/{file_id}{suffix}"


def build_all_keys(file_id: UUID) -> list[str]:
    return [build_key(file_id, suffix) for suffix in (IMAGE_SUFFIX, VIDEO_SUFFIX, THUMBNAIL_SUFFIX)]


def parse_file_id(key: str) -> UUID:
    return UUID(Path(key).name.partition(".")[0])


def build_thumbnail_key(object_key: str) -> str:
    return build_key(parse_file_id(object_key), THUMBNAIL_SUFFIX)


def sync_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class MediaStorage:
    """Every method except the getters blocks, so async callers run it in a thread."""

    def __init__(self, media_directory: Path) -> None:
        self.files_directory = media_directory / "files"
        self.staging_root = media_directory / "staging"

    def get_path(self, key: str) -> Path:
        return self.files_directory / key

    def get_staging_directory(self, file_id: UUID) -> Path:
        return self.staging_root / str(file_id)

    def get_staging_path(self, key: str) -> Path:
        return self.get_staging_directory(parse_file_id(key)) / Path(key).name

    def start_upload(self, file_id: UUID) -> None:
        self.get_staging_directory(file_id).mkdir(parents=True)

    def move_staged_files(self, *keys: str) -> None:
        """Move the staged files of one upload to their keys, durably."""
        shard_directory = self.get_path(keys[0]).parent
        if not shard_directory.exists():
            shard_directory.mkdir(parents=True, exist_ok=True)
            sync_to_disk(self.files_directory)
            sync_to_disk(self.files_directory.parent)
        for key in keys:
            staging_path = self.get_staging_path(key)
            sync_to_disk(staging_path)
            staging_path.rename(self.get_path(key))
        sync_to_disk(shard_directory)

    def finish_upload(self, file_id: UUID) -> None:
        """Keep the stored files and remove their staging directory."""
        shutil.rmtree(self.get_staging_directory(file_id), ignore_errors=True)

    def delete_files(self, file_id: UUID) -> None:
        for key in build_all_keys(file_id):
            self.get_path(key).unlink(missing_ok=True)
        self.finish_upload(file_id)

    def list_unfinished_uploads(self, modified_before: datetime) -> list[UUID]:
        return [
            UUID(directory.name)
            for directory in self.staging_root.glob("*-*-*-*-*")
            if directory.stat().st_mtime < modified_before.timestamp()
        ]
