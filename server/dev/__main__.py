"""`python -m dev`: prepares the development database and serves the API with reload."""

import asyncio
import os
import socket
import sys
from ipaddress import ip_address

import psutil
import psycopg
import uvicorn
from sqlalchemy import make_url

from dandle.migrations.runner import migrate_database
from dev.databases import create_database_if_missing
from dev.demo.logins import DEMO_LOGINS, DEMO_PASSWORD
from dev.demo.seed import seed_empty_database
from dev.settings import DevSettings

# dev/index.js in the app has the same value.
API_PORT = 8000


def find_network_address() -> str:
    """Return the IPv4 address at which a phone on the same network reaches this computer."""
    addresses = [
        ip_address(address.address)
        for interface_addresses in psutil.net_if_addrs().values()
        for address in interface_addresses
        if address.family == socket.AF_INET
    ]
    reachable = (
        address for address in addresses if not (address.is_loopback or address.is_link_local)
    )
    return str(next(reachable, "localhost"))


def prepare_database(settings: DevSettings) -> None:
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)} ({reason})."
            " Start it, or set DATABASE_URL."
        )
    migrate_database(settings.database_url)
    asyncio.run(seed_empty_database(settings))


def print_summary(settings: DevSettings) -> None:
    print(f"\nDandle API: http://localhost:{API_PORT} (from a phone: {settings.public_url})")
    print("Browser preview: http://localhost:8081")
    print(f"Test logins, all with the password {DEMO_PASSWORD}:")
    for login in DEMO_LOGINS:
        print(f"  {login.email:<22}{login.role}")
    print(flush=True)


def main() -> None:
    if "public_url" not in DevSettings().model_fields_set:
        # The reloaded server process reads its settings from the environment.
        os.environ["PUBLIC_URL"] = f"http://{find_network_address()}:{API_PORT}"
    settings = DevSettings()
    prepare_database(settings)
    print_summary(settings)
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host="0.0.0.0",
        port=API_PORT,
        reload=True,
        reload_dirs=["dandle", "dev"],
        access_log=False,
    )


if __name__ == "__main__":
    main()
