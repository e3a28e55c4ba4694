"""The `dandle` command."""

import argparse
import json

from dandle.app import create_api
from dandle.config import DatabaseSettings
from dandle.migrations.runner import migrate_database


def run_migrations() -> None:
    migrate_database(DatabaseSettings().database_url)
    print("The database is up to date.")


def print_openapi() -> None:
    print(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))


def main() -> None:
    parser = argparse.ArgumentParser(prog="dandle", description="Administer a Dandle server.")
    commands = parser.add_subparsers(required=True, metavar="command")
    for name, handler, description in (
        ("migrate", run_migrations, "bring the database's schema up to date"),
        ("openapi", print_openapi, "print the OpenAPI document"),
    ):
        commands.add_parser(name, help=description).set_defaults(handler=handler)
    parser.parse_args().handler()


if __name__ == "__main__":
    main()
