"""List bodies and keyset cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import BaseModel, TypeAdapter
from pydantic_core import to_json

from dandle.errors import FieldError

DEFAULT_PAGE_SIZE = 60
MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")
SortKeyT = TypeVar("SortKeyT")


class ItemList(BaseModel, Generic[ItemT]):
    items: list[ItemT]


class Page(BaseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageParameters:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_parameters(
    cursor: Annotated[str | None, Query(max_length=300)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageParameters:
    return PageParameters(cursor=cursor, limit=limit)


PageQuery = Annotated[PageParameters, Depends(get_page_parameters)]


def encode_cursor(*sort_key: object) -> str:
    """Encode the sort key of a page's last row. The key ends with the id, which breaks ties."""
    return urlsafe_b64encode(to_json(sort_key)).decode().rstrip("=")


def decode_cursor(cursor: str, sort_key_adapter: TypeAdapter[SortKeyT]) -> SortKeyT:
    padding = "=" * (-len(cursor) % 4)
    try:
        return sort_key_adapter.validate_json(urlsafe_b64decode(cursor + padding), strict=True)
    except ValueError as error:
        raise FieldError(
            "cursor", "cursor must be the next_cursor of an earlier page", location="query"
        ) from error
