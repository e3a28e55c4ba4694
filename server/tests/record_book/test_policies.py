"""Row-level security on record_answers, in plain SQL as the restricted role."""

import pytest
from sqlalchemy.exc import ProgrammingError

from tests.support.actors import create_child

INSERT_ANSWER = """
    INSERT INTO record_answers (id, child_id, question_id, text, revision, updated_at)
    VALUES (gen_random_uuid(), :child_id, 'arrival-name', 'From a song.', gen_random_uuid(), now())
"""

MEMBERSHIPS_WITHOUT_ACCESS = {
    "family": {"role": "family", "can_add": True},
    "friend": {"role": "friend", "can_add": True},
    "removed parent": {"role": "parent", "status": "removed"},
    "departed parent": {"role": "parent", "status": "left"},
}

ROW_STATEMENTS = [
    "SELECT * FROM record_answers",
    "UPDATE record_answers SET text = 'Edited'",
    "DELETE FROM record_answers",
]


@pytest.fixture(params=MEMBERSHIPS_WITHOUT_ACCESS)
async def non_parent(request, create_member):
    """Not an active parent of child, but the parent of another one."""
    actor = await create_member("Sam", **MEMBERSHIPS_WITHOUT_ACCESS[request.param])
    await create_child(actor, name="Theo")
    return actor


@pytest.mark.parametrize("statement", ROW_STATEMENTS)
async def test_co_parent_reaches_the_answer(parent, co_parent, child, statement):
    await parent.execute_sql(INSERT_ANSWER, child_id=child["id"])

    result = await co_parent.execute_sql(statement)

    assert result.rowcount == 1


@pytest.mark.parametrize("statement", ROW_STATEMENTS)
async def test_non_parent_reaches_no_answer(parent, non_parent, child, statement):
    await parent.execute_sql(INSERT_ANSWER, child_id=child["id"])

    result = await non_parent.execute_sql(statement)

    assert result.rowcount == 0


async def test_non_parent_cannot_insert(non_parent, child):
    with pytest.raises(ProgrammingError, match="row-level security"):
        await non_parent.execute_sql(INSERT_ANSWER, child_id=child["id"])


async def test_parent_cannot_move_an_answer_to_another_child(parent, child):
    await parent.execute_sql(INSERT_ANSWER, child_id=child["id"])
    sibling = await create_child(parent, name="Theo")

    with pytest.raises(ProgrammingError, match="permission denied"):
        await parent.execute_sql("UPDATE record_answers SET child_id = :id", id=sibling["id"])
