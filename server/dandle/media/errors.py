import errno

from dandle.errors import ConflictError, ForbiddenError, TooLargeError, UnsupportedMediaError

# Decoders also raise OSError for damaged input, with no errno or with one such as EINVAL.
SERVER_FAULT_ERRNOS = {
    *(errno.ENOSPC, errno.EDQUOT, errno.EFBIG, errno.EIO, errno.EROFS),
    *(errno.EACCES, errno.ENOENT, errno.EMFILE, errno.ENFILE, errno.ENOMEM),
}


def is_server_fault(error: Exception) -> bool:
    """Such an error must not become a 415, because clients do not retry a refused file."""
    return getattr(error, "errno", None) in SERVER_FAULT_ERRNOS


class DamagedMediaError(UnsupportedMediaError):
    code = "damaged_media"


class ImageTooLargeError(TooLargeError):
    code = "image_too_large"


class VideoTooLongError(TooLargeError):
    code = "video_too_long"


class MediaUrlExpiredError(ForbiddenError):
    code = "media_url_expired"


class TooManyMediaItemsError(ConflictError):
    code = "too_many_media_items"


class LastMediaItemError(ConflictError):
    code = "last_media_item"


class NoteHasNoMediaError(ConflictError):
    code = "note_has_no_media"
