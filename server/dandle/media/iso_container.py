"""The ISO base media file format, which MP4, QuickTime, HEIF and AVIF files share."""

import os
from typing import BinaryIO

from dandle.media.errors import DamagedMediaError

LEADING_BOX_TYPES = (b"ftyp", b"moov", b"mdat", b"wide", b"free")
IMAGE_BRANDS = (b"heic", b"heix", b"hevc", b"hevx", b"mif1", b"msf1", b"avif", b"avis")
BOX_HEADER_BYTES = 8
# A 3-minute video that is fragmented at every frame has fewer boxes.
MAX_CHECKED_BOX_COUNT = 100_000


def read_box_header(source: BinaryIO, offset: int) -> bytes:
    """Return the size, the type and the next 8 bytes, and leave source at its start."""
    source.seek(offset)
    header = source.read(16)
    source.seek(0)
    return header


def is_video(source: BinaryIO) -> bool:
    header = read_box_header(source, 0)
    return header[4:8] in LEADING_BOX_TYPES and header[8:12] not in IMAGE_BRANDS


def require_complete_media_data(source: BinaryIO) -> None:
    """Decoders accept a truncated file: they end a video early, and leave image tiles blank."""
    file_size = source.seek(0, os.SEEK_END)
    offset = 0
    for _ in range(MAX_CHECKED_BOX_COUNT):
        header = read_box_header(source, offset)
        short_size = int.from_bytes(header[:4])
        box_size = int.from_bytes(header[8:]) if short_size == 1 else short_size
        offset += box_size
        if header[4:8] == b"mdat" and offset > file_size:
            raise DamagedMediaError(f"file is truncated to {file_size} of {offset} bytes")
        if box_size < BOX_HEADER_BYTES or offset >= file_size:
            return
