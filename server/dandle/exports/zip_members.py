"""Turns stored files and generated text into members of the ZIP archive."""

import io
import logging
import os
import stat
from collections.abc import Generator, Iterable, Iterator
from datetime import date, datetime, time
from functools import partial
from pathlib import Path

import piexif
from stream_zip import ZIP_AUTO, MemberFile

from dandle.clock import get_current_time
from dandle.exports.records import FileRecord
from dandle.media.storage import IMAGE_SUFFIX, MediaStorage

logger = logging.getLogger(__name__)

CHUNK_BYTES = 256 * 1024
FILE_MODE = stat.S_IFREG | 0o644
EARLIEST_ZIP_DATE = date(1980, 1, 1)
# A memory has a date and no time. Noon keeps its date when a photo app shifts the time zone.
CAPTURE_TIME = time(12)


def build_text_member(name: str, text_chunks: Iterable[str]) -> MemberFile:
    # ZIP_AUTO uses the size only to detect a member over 4 GB, which the text never reaches.
    method = ZIP_AUTO(uncompressed_size=0, level=6)
    return name, get_current_time(), FILE_MODE, method, (chunk.encode() for chunk in text_chunks)


def generate_file_members(
    storage: MediaStorage, record: FileRecord, *, stem: str, taken_on: date | None
) -> Iterator[MemberFile]:
    """Yield the file of record and its thumbnail, and store their paths in record."""
    source = storage.get_path(record.object_key)
    record.path = yield from generate_member(source, f"media/{stem}{source.suffix}", taken_on)
    record.thumbnail_path = yield from generate_member(
        storage.get_path(record.thumb_key), f"thumbnails/{stem}{IMAGE_SUFFIX}", None
    )


def generate_member(
    source: Path, name: str, taken_on: date | None
) -> Generator[MemberFile, None, str | None]:
    """Yield source and return name, or return None if it was erased or lost."""
    try:
        file = source.open("rb")
    except FileNotFoundError:
        logger.warning("The export omits source=%s, which does not exist", source)
        return None

    modified_on = max(taken_on or get_current_time().date(), EARLIEST_ZIP_DATE)
    with file:
        # JPEG and MP4 are compressed already.
        method = ZIP_AUTO(os.fstat(file.fileno()).st_size, level=0)
        chunks: Iterable[bytes] = iter(partial(file.read, CHUNK_BYTES), b"")
        if taken_on is not None and source.suffix == IMAGE_SUFFIX:
            chunks = [insert_capture_date(file.read(), taken_on)]
        yield name, datetime.combine(modified_on, CAPTURE_TIME), FILE_MODE, method, chunks
    return name


def insert_capture_date(jpeg: bytes, taken_on: date) -> bytes:
    """Add an EXIF segment and leave the compressed image data as it is."""
    timestamp = datetime.combine(taken_on, CAPTURE_TIME).strftime("%Y:%m:%d %H:%M:%S")
    tags = {piexif.ExifIFD.DateTimeOriginal: timestamp, piexif.ExifIFD.DateTimeDigitized: timestamp}
    output = io.BytesIO()
    exif = piexif.dump({"Exif": tags})  # type: ignore[attr-defined, no-untyped-call]
    piexif.insert(exif, jpeg, output)  # type: ignore[attr-defined, no-untyped-call]
    return output.getvalue()
