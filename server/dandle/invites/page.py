"""The invite link's web page. It names nobody, because messaging services fetch it for previews."""

from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from dandle.config import Settings

INVITE_PAGE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "The invite is valid", "content": {"text/html": {}}},
    410: {"description": "The invite is no longer valid", "content": {"text/html": {}}},
}
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

templates = Environment(loader=PackageLoader("dandle.invites"), autoescape=True)


def render_invite_page(valid_code: str | None, *, settings: Settings) -> HTMLResponse:
    html = templates.get_template("invite.html").render(
        code=valid_code, ios_app_url=settings.ios_app_url, android_app_url=settings.android_app_url
    )
    return HTMLResponse(html, status_code=200 if valid_code else 410, headers=PAGE_HEADERS)
