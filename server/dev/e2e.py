"""`python -m dev.e2e`: serves the demo from a temporary database, for the Playwright tests."""

import argparse
import asyncio
import signal
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from pydantic import HttpUrl

from dev.app import create_dev_app
from dev.databases import create_temporary_database
from dev.demo.seed import seed_empty_database
from dev.e2e_router import router as e2e_router
from dev.settings import DevSettings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    port = parser.parse_args().port

    # SIGTERM then raises KeyboardInterrupt, so that the database and the media are removed.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with (
        create_temporary_database("dandle_e2e") as database_url,
        TemporaryDirectory() as media_directory,
    ):
        settings = DevSettings(
            database_url=database_url,
            media_directory=Path(media_directory),
            public_url=HttpUrl(f"http://127.0.0.1:{port}"),
        )
        asyncio.run(seed_empty_database(settings))
        app = create_dev_app(settings)
        app.include_router(e2e_router)
        uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning", timeout_keep_alive=120)


if __name__ == "__main__":
    main()
