import errno
from collections.abc import Iterator
from contextlib import contextmanager

from dandle.errors import (
    ConflictError,
    DomainError,
    TooLargeError,
    UnsupportedMediaError,
)

# Decoders also raise OSError for damaged input, with no errno or with one such as EINVAL.
STORAGE_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG, errno.EIO, errno.EROFS, errno.EMFILE)


class DamagedMediaError(UnsupportedMediaError):
    code = "damaged_media"


class ImageTooLargeError(TooLargeError):
    code = "image_too_large"


class VideoTooLongError(TooLargeError):
    code = "video_too_long"


class TooManyMediaItemsError(ConflictError):
    code = "too_many_media_items"


class LastMediaItemError(ConflictError):
    code = "last_media_item"


@contextmanager
def translate_decoder_errors() -> Iterator[None]:
    """Decoders raise many exception types for damaged input.

    A fault of the server passes through, because clients do not retry a refused file.
    """
    try:
        yield
    except DomainError:
        raise
    except Exception as error:
        # FFmpeg raises a subclass of MemoryError for a size field that is out of range.
        if getattr(error, "errno", None) in STORAGE_ERRNOS or type(error) is MemoryError:
            raise
        raise DamagedMediaError(f"file cannot be decoded: {type(error).__name__}") from error
