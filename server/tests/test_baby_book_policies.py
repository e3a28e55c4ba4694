"""Row-level security of the parents-only tables, in SQL as the restricted role."""

import pytest
from sqlalchemy.exc import ProgrammingError

from tests.support.children import create_child

INSERT_STATEMENTS = {
    "record_answers": """
        INSERT INTO record_answers (id, child_id, question_id, text, revision, updated_at)
        VALUES (gen_random_uuid(), :child_id, 'arrival-name', 'A song', gen_random_uuid(), now())
    """,
    "growth_entries": """
        INSERT INTO growth_entries (id, child_id, measured_on, weight_kg, created_at)
        VALUES (gen_random_uuid(), :child_id, '2024-09-15', 8.2, now())
    """,
    "vaccine_doses": """
        INSERT INTO vaccine_doses (id, child_id, name, due_on, remind_days_before)
        VALUES (gen_random_uuid(), :child_id, 'Flu', '2025-03-29', 1)
    """,
}
ROW_STATEMENTS = [
    "SELECT id FROM record_answers",
    "UPDATE record_answers SET text = 'Edited'",
    "DELETE FROM record_answers",
    "SELECT id FROM growth_entries",
    "UPDATE growth_entries SET weight_kg = 9",
    "DELETE FROM growth_entries",
    "SELECT id FROM vaccine_doses",
    "UPDATE vaccine_doses SET name = 'BCG'",
    "DELETE FROM vaccine_doses",
]
NON_PARENT_MEMBERSHIPS = {
    "family": {"role": "family", "can_add": True},
    "friend": {"role": "friend"},
    "removed_parent": {"role": "parent", "status": "removed"},
    "departed_parent": {"role": "parent", "status": "left"},
}


@pytest.fixture(autouse=True)
async def insert_rows(parent, child):
    for statement in INSERT_STATEMENTS.values():
        await parent.execute_sql(statement, child_id=child["id"])


@pytest.fixture(params=NON_PARENT_MEMBERSHIPS)
async def non_parent(request, create_member):
    """Not an active parent of child, but the parent of another one."""
    actor = await create_member("Alex", **NON_PARENT_MEMBERSHIPS[request.param])
    await create_child(actor, name="Theo")
    return actor


@pytest.mark.parametrize("statement", ROW_STATEMENTS)
async def test_statement_of_co_parent_matches_row(co_parent, statement):
    result = await co_parent.execute_sql(statement)

    assert result.rowcount == 1


@pytest.mark.parametrize("statement", ROW_STATEMENTS)
async def test_statement_of_non_parent_matches_no_row(non_parent, statement):
    result = await non_parent.execute_sql(statement)

    assert result.rowcount == 0


@pytest.mark.parametrize("table", INSERT_STATEMENTS)
async def test_non_parent_cannot_insert(non_parent, child, table):
    with pytest.raises(ProgrammingError, match="row-level security"):
        await non_parent.execute_sql(INSERT_STATEMENTS[table], child_id=child["id"])


@pytest.mark.parametrize("table", INSERT_STATEMENTS)
async def test_parent_cannot_move_row_to_another_child(parent, table):
    sibling = await create_child(parent, name="Leo")

    with pytest.raises(ProgrammingError, match="permission denied"):
        await parent.execute_sql(f"UPDATE {table} SET child_id = :child_id", child_id=sibling["id"])
