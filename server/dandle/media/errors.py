from dandle.errors import ConflictError, ForbiddenError, TooLargeError, UnsupportedMediaError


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
