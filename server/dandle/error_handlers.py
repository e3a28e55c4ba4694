"""Turns exceptions into the API's two error bodies."""

import errno
import logging
from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import DiskFull, ForeignKeyViolation, InsufficientPrivilege
from pydantic import BaseModel, Field
from sqlalchemy.exc import DBAPIError, InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dandle.errors import (
    DomainError,
    FieldError,
    ForbiddenError,
    StorageFullError,
    TooLargeError,
    UnavailableError,
)

logger = logging.getLogger(__name__)


class ErrorRead(BaseModel):
    code: str = Field(description="Stable identifier that clients turn into their own wording.")
    detail: str = Field(description="Technical description, for developers.")


class FieldErrorRead(BaseModel):
    loc: list[str | int]
    msg: str
    type: str


class ValidationErrorRead(BaseModel):
    detail: list[FieldErrorRead]


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    422: {"model": ValidationErrorRead, "description": "One message for each invalid field"},
    "4XX": {"model": ErrorRead, "description": "The request was refused"},
    "5XX": {"model": ErrorRead, "description": "A temporary failure; the request can be retried"},
}


def build_error_response(error: DomainError) -> JSONResponse:
    body = {"code": error.code, "detail": error.detail, **error.extra_body_fields}
    return JSONResponse(jsonable_encoder(body), error.status_code, error.headers)


def build_body_limit_response() -> JSONResponse:
    return build_error_response(TooLargeError("the request body exceeds this route's size limit"))


def build_validation_response(errors: Iterable[Mapping[str, Any]]) -> JSONResponse:
    """Keep the first message of each field, and drop the input, which can be a password."""
    errors_by_location: dict[tuple[str | int, ...], FieldErrorRead] = {}
    for error in errors:
        errors_by_location.setdefault(tuple(error["loc"]), FieldErrorRead.model_validate(error))
    body = ValidationErrorRead(detail=list(errors_by_location.values()))
    return JSONResponse(body.model_dump(), 422)


def translate_database_error(error: DBAPIError) -> DomainError:
    # Services check access first, so these mean that access or the row ended mid-request.
    if isinstance(error.orig, InsufficientPrivilege | ForeignKeyViolation):
        logger.warning("The database refused a statement: %s", error.orig.diag.message_primary)
        return ForbiddenError("the database refused the statement")
    if not isinstance(error, OperationalError | InterfaceError):
        raise error
    logger.error("Database failure: %s", error.orig)
    if isinstance(error.orig, DiskFull):
        return StorageFullError("the database's disk is full")
    return UnavailableError("the database is unavailable")


def register_error_handlers(app: FastAPI) -> None:
    app.add_middleware(JsonBodyLimitErrorMiddleware)

    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_validation_response(error.errors())

    @app.exception_handler(FieldError)
    async def handle_field_error(_: Request, error: FieldError) -> JSONResponse:
        return build_validation_response(
            [{"loc": [error.location, error.field], "msg": error.message, "type": error.error_type}]
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == TooLargeError.status_code:
            return build_body_limit_response()
        body = {"code": HTTPStatus(error.status_code).name.lower(), "detail": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_: Request, __: ClientDisconnect) -> JSONResponse:
        return build_error_response(DomainError("the request body is incomplete"))

    @app.exception_handler(DBAPIError)
    async def handle_database_error(_: Request, error: DBAPIError) -> JSONResponse:
        return build_error_response(translate_database_error(error))

    @app.exception_handler(StaleDataError)
    async def handle_stale_row(_: Request, __: StaleDataError) -> JSONResponse:
        return build_error_response(ForbiddenError("the row is no longer accessible"))

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(_: Request, error: PoolTimeoutError) -> JSONResponse:
        logger.error("Connection pool timeout: %s", error)
        return build_error_response(UnavailableError("no database connection became free"))

    @app.exception_handler(OSError)
    async def handle_storage_error(_: Request, error: OSError) -> JSONResponse:
        logger.error("Storage failure", exc_info=error)
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            return build_error_response(StorageFullError("the server's disk is full"))
        return build_error_response(UnavailableError("the server's storage is unavailable"))


class JsonBodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_413(message):
                is_replaced = True
                await build_body_limit_response()(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def is_plain_text_413(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == 413
        and Headers(raw=message["headers"])["content-type"].startswith("text/plain")
    )
