"""Errors that services raise. Each carries its HTTP status and a stable code for clients."""


class DomainError(Exception):
    status_code = 400
    code = "bad_request"

    def __init__(self, detail: str, **extra_body_fields: object) -> None:
        super().__init__(detail)
        self.detail = detail
        self.extra_body_fields = extra_body_fields
        self.headers: dict[str, str] = {}


class UnauthenticatedError(DomainError):
    status_code = 401
    code = "unauthenticated"

    def __init__(self, detail: str) -> None:
        super().__init__(detail)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(DomainError):
    """Also raised for an id that does not exist, so that ids cannot be probed."""

    status_code = 403
    code = "forbidden"


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"


class TooLargeError(DomainError):
    status_code = 413
    code = "too_large"


class UnsupportedMediaError(DomainError):
    status_code = 415
    code = "unsupported_media"


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, detail: str, *, retry_after_seconds: int) -> None:
        super().__init__(detail)
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(DomainError):
    """A temporary failure: the same request can be sent again."""

    status_code = 503
    code = "unavailable"

    def __init__(self, detail: str) -> None:
        super().__init__(detail)
        self.headers["Retry-After"] = "5"


class StorageFullError(UnavailableError):
    status_code = 507
    code = "storage_full"


class DeliveryError(UnavailableError):
    code = "delivery_failed"


class FieldError(Exception):
    """A field is invalid for a reason that its schema cannot know. Sent as a standard 422."""

    def __init__(
        self, field: str, message: str, *, error_type: str = "value_error", location: str = "body"
    ) -> None:
        super().__init__(f"{field}: {message}")
        self.field = field
        self.message = message
        self.error_type = error_type
        self.location = location
