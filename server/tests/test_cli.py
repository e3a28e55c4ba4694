import json

import pytest

from dandle.cli import main
from dev.databases import replace_database_name
from dev.server_process import build_environment


@pytest.fixture
def configured_environment(settings, monkeypatch):
    for name, value in build_environment(settings).items():
        monkeypatch.setenv(name, value)


def test_openapi_needs_no_settings(monkeypatch, capsys):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    main(["openapi"])

    assert "/auth/signup" in json.loads(capsys.readouterr().out)["paths"]


def test_migrate_names_a_missing_setting(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit, match="DATABASE_URL: Field required"):
        main(["migrate"])


def test_migrate_reports_a_missing_database(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", replace_database_name(database_url, "dandle_test_missing"))

    with pytest.raises(SystemExit, match=r"DATABASE_URL: .* does not exist"):
        main(["migrate"])


@pytest.mark.parametrize(
    ("command", "expected_output"),
    [
        ("migrate", "The database is up to date.\n"),
        ("cleanup", "Erased memories: 0\nDeleted files: 0\n"),
    ],
)
@pytest.mark.usefixtures("app", "configured_environment")
def test_command_reports_its_result(capsys, command, expected_output):
    main([command])

    assert capsys.readouterr().out == expected_output
