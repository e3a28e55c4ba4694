"""The policies of memories and of their dependent tables, in plain SQL as the restricted role."""

import pytest
from sqlalchemy.exc import IntegrityError, ProgrammingError

from tests.support.children import create_child
from tests.support.memories import create_album, create_memory

INSERT_NOTE = """
    INSERT INTO memories (id, child_id, author_id, type, story, taken_on, visibility, upload_state,
        media_count, created_at, updated_at)
    VALUES (gen_random_uuid(), :child_id, :author_id, 'note', 'Story', '2024-05-10', :visibility,
        'ready', 0, now(), now())
"""
INSERT_MEDIA_ITEM = """
    INSERT INTO media_items
    VALUES (gen_random_uuid(), :memory_id, 'image', gen_random_uuid(), 'key', 1, 1, NULL, 1, 0)
"""
INSERT_LIKE = "INSERT INTO likes VALUES (:memory_id, :user_id, now())"
INSERT_COMMENT = (
    "INSERT INTO comments VALUES (gen_random_uuid(), :memory_id, :user_id, 'Hi', now())"
)
MOVE_MEMORIES = "UPDATE memories SET child_id = :child_id"
SELECT_VISIBLE_ROWS = """
    SELECT ARRAY(SELECT visibility FROM memories ORDER BY 1) AS memory_visibilities,
        ARRAY(SELECT title FROM albums ORDER BY 1) AS album_titles,
        ARRAY[(SELECT count(*) FROM media_items), (SELECT count(*) FROM likes),
            (SELECT count(*) FROM comments)] AS dependent_row_counts
"""


def expect_refusal(message="row-level security"):
    return pytest.raises(ProgrammingError, match=message)


@pytest.fixture
async def memory_ids(parent, child):
    """For each visibility: a memory of parent's, with an album, an item, a like and a comment."""
    ids_by_visibility = {}
    for visibility in ("parents", "family", "friends", "all"):
        album = await create_album(parent, child, title=visibility)
        memory = await create_memory(parent, child, visibility=visibility, album_id=album["id"])
        for statement in (INSERT_MEDIA_ITEM, INSERT_LIKE, INSERT_COMMENT):
            await parent.execute_sql(statement, memory_id=memory["id"], user_id=parent.id)
        ids_by_visibility[visibility] = memory["id"]
    return ids_by_visibility


@pytest.mark.usefixtures("memory_ids")
@pytest.mark.parametrize(
    ("actor_name", "expected_visibilities"),
    [
        ("co_parent", ["all", "family", "friends", "parents"]),
        ("family", ["all", "family"]),
        ("friend", ["all", "friends"]),
        ("removed_member", []),
        ("stranger", []),
    ],
)
async def test_role_decides_the_visible_rows(actor_name, expected_visibilities, actors):
    row = (await actors[actor_name].execute_sql(SELECT_VISIBLE_ROWS)).one()

    assert row.memory_visibilities == row.album_titles == expected_visibilities
    assert row.dependent_row_counts == [len(expected_visibilities)] * 3


@pytest.mark.parametrize(("actor_name", "expected_count"), [("contributor", 1), ("family", 0)])
async def test_follower_sees_only_their_own_unfinished_memory(
    actor_name, expected_count, actors, child
):
    await create_memory(actors["contributor"], child, media_count=1)

    result = await actors[actor_name].execute_sql("SELECT count(*) FROM memories")

    assert result.scalar() == expected_count


@pytest.mark.parametrize(
    ("actor_name", "author_name", "visibility"),
    [
        ("family", "family", "all"),
        ("removed_member", "removed_member", "all"),
        ("stranger", "stranger", "all"),
        ("contributor", "contributor", "family"),
        ("contributor", "co_parent", "all"),
    ],
)
async def test_memory_insert_is_refused(actor_name, author_name, visibility, actors, child):
    parameters = {"child_id": child["id"], "author_id": actors[author_name].id}

    with expect_refusal():
        await actors[actor_name].execute_sql(INSERT_NOTE, visibility=visibility, **parameters)


@pytest.mark.usefixtures("memory_ids")
@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE memories SET story = 'Changed'",
        "UPDATE albums SET title = 'Changed'",
        "UPDATE comments SET body = 'Changed'",
        "DELETE FROM memories",
        "DELETE FROM albums",
        "DELETE FROM media_items",
        "DELETE FROM likes",
        "DELETE FROM comments",
    ],
)
async def test_follower_changes_no_row_of_another_user(statement, contributor):
    assert (await contributor.execute_sql(statement)).rowcount == 0


@pytest.mark.usefixtures("memory_ids")
async def test_parent_updates_no_comment_of_another_user(co_parent):
    assert (await co_parent.execute_sql("UPDATE comments SET body = 'Changed'")).rowcount == 0


async def test_removed_author_updates_no_memory(contributor, child, execute_owner_sql):
    await create_memory(contributor, child)
    await execute_owner_sql("UPDATE memberships SET status = 'removed' WHERE role = 'family'")

    result = await contributor.execute_sql("UPDATE memories SET story = 'Changed'")

    assert result.rowcount == 0


async def test_removed_author_restores_no_memory(contributor, child, execute_owner_sql):
    memory = await create_memory(contributor, child)
    await contributor.delete(f"/memories/{memory['id']}")
    await execute_owner_sql("UPDATE memberships SET status = 'removed' WHERE role = 'family'")

    result = await contributor.execute_sql("SELECT restore_memory(:id, 'epoch')", id=memory["id"])

    assert result.scalar() is None


@pytest.mark.parametrize(
    ("assignment", "expected_message"),
    [
        ("visibility = 'family'", "only a parent can change visibility"),
        ("author_id = NULL", "permission denied"),
        ("deleted_at = now()", "permission denied"),
    ],
)
async def test_author_cannot_update_a_protected_column(
    assignment, expected_message, contributor, child
):
    await create_memory(contributor, child)

    with expect_refusal(expected_message):
        await contributor.execute_sql(f"UPDATE memories SET {assignment}")


async def test_author_cannot_reveal_a_hidden_album(parent, contributor, child):
    album = await create_album(parent, child)
    await create_memory(contributor, child)

    with expect_refusal("not a visible album"):
        await contributor.execute_sql("UPDATE memories SET album_id = :id", id=album["id"])


async def test_memory_cannot_reference_the_album_of_another_child(parent, child):
    album = await create_album(parent, await create_child(parent, name="Leo"))
    await create_memory(parent, child)

    with pytest.raises(IntegrityError, match="foreign key"):
        await parent.execute_sql("UPDATE memories SET album_id = :id", id=album["id"])


async def test_parent_of_both_children_moves_a_memory(parent, contributor, child, sibling):
    await create_memory(contributor, child)

    assert (await parent.execute_sql(MOVE_MEMORIES, child_id=sibling["id"])).rowcount == 1


async def test_parent_cannot_move_a_memory_to_another_family(co_parent, child, sibling):
    await create_memory(co_parent, child)

    with expect_refusal("only a parent of both children"):
        await co_parent.execute_sql(MOVE_MEMORIES, child_id=sibling["id"])


@pytest.mark.parametrize(
    "membership", [{"role": "family", "can_add": True}, {"role": "parent", "status": "removed"}]
)
async def test_move_needs_an_active_parent_of_the_new_child(membership, co_parent, child, sibling):
    await create_memory(co_parent, child)
    await co_parent.join_child(sibling, **membership)

    with expect_refusal("only a parent of both children"):
        await co_parent.execute_sql(MOVE_MEMORIES, child_id=sibling["id"])


async def test_follower_cannot_move_their_memory_to_their_own_child(contributor, child):
    await create_memory(contributor, child)
    own_child = await create_child(contributor)

    with expect_refusal("only a parent of both children"):
        await contributor.execute_sql(MOVE_MEMORIES, child_id=own_child["id"])


async def test_moved_memory_cannot_keep_its_album(parent, child, sibling):
    await create_memory(parent, child, album_id=(await create_album(parent, child))["id"])

    with pytest.raises(IntegrityError, match="foreign key"):
        await parent.execute_sql(MOVE_MEMORIES, child_id=sibling["id"])


@pytest.mark.usefixtures("memory_ids")
async def test_move_hides_every_row_from_a_follower_of_the_old_child(parent, family, sibling):
    await parent.execute_sql(f"{MOVE_MEMORIES}, album_id = NULL", child_id=sibling["id"])

    assert (await family.execute_sql(SELECT_VISIBLE_ROWS)).one() == ([], [], [0, 0, 0])


async def test_move_reveals_no_user_to_a_follower_of_the_new_child(
    parent, contributor, child, sibling, sibling_follower
):
    await create_memory(contributor, child)

    await parent.execute_sql(MOVE_MEMORIES, child_id=sibling["id"])

    result = await sibling_follower.execute_sql("SELECT display_name FROM users ORDER BY 1")
    assert result.scalars().all() == ["Godmother", "Mum"]


async def test_follower_cannot_insert_an_album(contributor, child):
    with expect_refusal():
        await contributor.execute_sql(
            "INSERT INTO albums VALUES (gen_random_uuid(), :id, 'Title', NULL, now())",
            id=child["id"],
        )


async def test_follower_cannot_insert_an_item_for_another_author(contributor, memory_ids):
    with expect_refusal():
        await contributor.execute_sql(INSERT_MEDIA_ITEM, memory_id=memory_ids["all"])


async def test_author_cannot_insert_an_item_without_can_add(contributor, child, execute_owner_sql):
    memory = await create_memory(contributor, child, media_count=1)
    await execute_owner_sql("UPDATE memberships SET can_add = false WHERE role = 'family'")

    with expect_refusal():
        await contributor.execute_sql(INSERT_MEDIA_ITEM, memory_id=memory["id"])


@pytest.mark.parametrize("statement", [INSERT_LIKE, INSERT_COMMENT], ids=["like", "comment"])
async def test_reaction_to_a_hidden_memory_is_refused(statement, friend, memory_ids):
    with expect_refusal():
        await friend.execute_sql(statement, memory_id=memory_ids["family"], user_id=friend.id)


@pytest.mark.parametrize("statement", [INSERT_LIKE, INSERT_COMMENT], ids=["like", "comment"])
async def test_reaction_as_another_user_is_refused(statement, friend, family, memory_ids):
    with expect_refusal():
        await friend.execute_sql(statement, memory_id=memory_ids["all"], user_id=family.id)


async def test_file_deletion_queue_is_inaccessible(parent):
    with expect_refusal("permission denied"):
        await parent.execute_sql("INSERT INTO file_deletions VALUES ('key')")
