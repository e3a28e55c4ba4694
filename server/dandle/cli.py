"""The `dandle` command."""

import argparse
import asyncio
import json

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from dandle.app import create_api
from dandle.cleanup import delete_expired_data
from dandle.config import DatabaseSettings, Settings
from dandle.migrations.runner import migrate_database


def run_migrations() -> None:
    migrate_database(DatabaseSettings().database_url)
    print("The database is up to date.")


def run_cleanup() -> None:
    result = asyncio.run(delete_expired_data(Settings()))
    print(f"Erased memories: {result.erased_memory_count}")
    print(f"Deleted files: {result.deleted_file_count}")


def print_openapi() -> None:
    print(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))


def main(arguments: list[str] | None = None) -> None:
    parser = argparse.ArgumentParser(prog="dandle", description="Administer a Dandle server.")
    commands = parser.add_subparsers(required=True, metavar="command")
    for name, handler, description in (
        ("migrate", run_migrations, "bring the database's schema up to date"),
        ("cleanup", run_cleanup, "erase expired memories, sessions and codes, and their files"),
        ("openapi", print_openapi, "print the OpenAPI document"),
    ):
        commands.add_parser(name, help=description).set_defaults(handler=handler)
    try:
        parser.parse_args(arguments).handler()
    except ValidationError as error:
        messages = (
            f"{''.join(map(str, details['loc'])).upper() or 'settings'}: {details['msg']}"
            for details in error.errors()
        )
        raise SystemExit("\n".join(messages)) from error
    except OperationalError as error:
        raise SystemExit(f"DATABASE_URL: {error.orig}") from error


if __name__ == "__main__":
    main()
