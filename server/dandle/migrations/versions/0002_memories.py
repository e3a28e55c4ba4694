"""Albums, memories, media items, likes, comments and the file deletion queue."""

from alembic import op

from dandle.migrations.roles import grant_to_restricted_role

revision = "0002"
down_revision = "0001"

# Each scalar subquery runs once for a statement instead of once for each row.
CURRENT_USER_ID = "(SELECT get_current_user_id())"
IS_PARENT = "child_id = ANY ((SELECT get_child_ids('parent'))::uuid[])"
IS_PARENT_OR_AUTHOR = f"({IS_PARENT} OR author_id = {CURRENT_USER_ID})"
IS_PUBLISHED = "upload_state = 'ready' AND deleted_at IS NULL"
IS_FOLLOWER_IN_AUDIENCE = """CASE
    WHEN child_id = ANY ((SELECT get_child_ids('family'))::uuid[])
        THEN visibility IN ('family', 'all')
    WHEN child_id = ANY ((SELECT get_child_ids('friend'))::uuid[])
        THEN visibility IN ('friends', 'all')
    ELSE false END"""
# With OR instead of CASE, the planner abandons the ordered index scan of a timeline page.
IS_VISIBLE = f"""CASE
    WHEN {IS_PARENT} THEN true
    WHEN {IS_FOLLOWER_IN_AUDIENCE}
        THEN deleted_at IS NULL AND (upload_state = 'ready' OR author_id = {CURRENT_USER_ID})
    ELSE false END"""
CAN_ADD = f"""EXISTS (
    SELECT FROM memberships
    WHERE memberships.child_id = memories.child_id AND memberships.user_id = {CURRENT_USER_ID}
        AND status = 'active' AND (can_add OR role = 'parent')
)"""


def upgrade() -> None:
    create_tables()
    create_memory_policies()
    create_memory_functions()
    create_dependent_policies()
    create_file_deletion_queue()


def downgrade() -> None:
    op.execute("""
        DROP TRIGGER queue_photo_deletion ON children;
        DROP TABLE file_deletions, comments, likes, media_items, memories, albums;
        DROP FUNCTION queue_file_deletion, restore_memory, soft_delete_memory, check_memory_change;
    """)


def create_tables() -> None:
    op.execute("""
        CREATE TABLE albums (
            id uuid PRIMARY KEY,
            child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
            title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 60),
            cover_memory_id uuid,
            created_at timestamptz NOT NULL,
            UNIQUE (child_id, id)
        );
        CREATE INDEX ix_albums_cover_memory_id ON albums (cover_memory_id);

        CREATE TABLE memories (
            id uuid PRIMARY KEY,
            child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
            author_id uuid REFERENCES users ON DELETE SET NULL,
            created_at timestamptz NOT NULL,
            updated_at timestamptz NOT NULL,
            taken_on date NOT NULL,
            media_count integer NOT NULL CHECK (media_count BETWEEN 0 AND 20),
            type varchar NOT NULL CHECK (type IN ('photo', 'video', 'note')),
            visibility varchar NOT NULL
                CHECK (visibility IN ('parents', 'family', 'friends', 'all')),
            upload_state varchar NOT NULL CHECK (upload_state IN ('pending', 'uploading', 'ready')),
            album_id uuid,
            deleted_at timestamptz,
            deleted_by uuid REFERENCES users ON DELETE SET NULL,
            story text NOT NULL CHECK (char_length(story) <= 5000),
            normalized_story text NOT NULL DEFAULT '',
            CHECK ((type = 'note') = (media_count = 0)),
            CHECK (type <> 'note' OR story <> ''),
            -- The composite key keeps a memory out of another child's album.
            FOREIGN KEY (child_id, album_id) REFERENCES albums (child_id, id)
                ON DELETE SET NULL (album_id)
        );
        -- The included columns let counts evaluate the select policy from the index alone.
        CREATE INDEX ix_memories_timeline ON memories (child_id, taken_on, created_at, id)
            INCLUDE (author_id, visibility, upload_state, deleted_at);
        CREATE INDEX ix_memories_album ON memories (child_id, album_id, taken_on, created_at, id)
            INCLUDE (author_id, visibility, upload_state, deleted_at) WHERE album_id IS NOT NULL;
        CREATE INDEX ix_memories_deleted ON memories (child_id, deleted_at, id)
            WHERE deleted_at IS NOT NULL;
        -- Policies look up the memory of every media item, like and comment. A hash index reads
        -- one page for that, and the primary key three.
        CREATE INDEX ix_memories_id_hash ON memories USING hash (id);
        CREATE INDEX ix_memories_author_id ON memories (author_id);
        CREATE INDEX ix_memories_deleted_by ON memories (deleted_by);

        ALTER TABLE albums ADD FOREIGN KEY (cover_memory_id) REFERENCES memories ON DELETE SET NULL;

        CREATE TABLE media_items (
            id uuid PRIMARY KEY,
            memory_id uuid NOT NULL REFERENCES memories ON DELETE CASCADE,
            kind varchar NOT NULL CHECK (kind IN ('image', 'video')),
            object_key text NOT NULL UNIQUE,
            thumb_key text NOT NULL,
            width integer NOT NULL,
            height integer NOT NULL,
            duration_s integer,
            bytes integer NOT NULL,
            position integer NOT NULL
        );
        CREATE INDEX ix_media_items_order ON media_items (memory_id, position, id);

        CREATE TABLE likes (
            memory_id uuid REFERENCES memories ON DELETE CASCADE,
            user_id uuid REFERENCES users ON DELETE CASCADE,
            created_at timestamptz NOT NULL,
            PRIMARY KEY (memory_id, user_id)
        );
        CREATE INDEX ix_likes_user_id ON likes (user_id);

        CREATE TABLE comments (
            id uuid PRIMARY KEY,
            memory_id uuid NOT NULL REFERENCES memories ON DELETE CASCADE,
            user_id uuid REFERENCES users ON DELETE SET NULL,
            body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 1000),
            created_at timestamptz NOT NULL
        );
        CREATE INDEX ix_comments_order ON comments (memory_id, created_at, id);
        CREATE INDEX ix_comments_user_id ON comments (user_id);
    """)


def create_memory_policies() -> None:
    # deleted_at changes only through soft_delete_memory and restore_memory.
    grant_to_restricted_role("""
        SELECT, INSERT, DELETE,
        UPDATE (child_id, type, story, normalized_story, taken_on, album_id, visibility,
            upload_state, media_count, updated_at)
        ON memories
    """)
    op.execute(f"""
        ALTER TABLE memories ENABLE ROW LEVEL SECURITY;
        CREATE POLICY memories_select ON memories FOR SELECT USING ({IS_VISIBLE});
        CREATE POLICY memories_insert ON memories FOR INSERT WITH CHECK (
            author_id = {CURRENT_USER_ID} AND deleted_at IS NULL AND {CAN_ADD}
            AND ({IS_PARENT} OR visibility = 'all')
        );
        -- An UPDATE without a WHERE clause skips the select policy, so it is repeated here.
        CREATE POLICY memories_update ON memories FOR UPDATE
            USING ({IS_VISIBLE} AND {IS_PARENT_OR_AUTHOR} AND deleted_at IS NULL);
        CREATE POLICY memories_delete ON memories FOR DELETE
            USING ({IS_PARENT} AND deleted_at IS NOT NULL);
    """)


def create_memory_functions() -> None:
    op.execute(f"""
        -- A policy cannot compare the old row with the new one.
        CREATE FUNCTION check_memory_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
            IF NEW.child_id <> OLD.child_id
                AND NOT get_child_ids('parent') @> ARRAY[OLD.child_id, NEW.child_id]
            THEN
                RAISE insufficient_privilege
                    USING MESSAGE = 'only a parent of both children can change child_id';
            END IF;
            IF NEW.visibility <> OLD.visibility
                AND NEW.child_id <> ALL (get_child_ids('parent'))
            THEN
                RAISE insufficient_privilege USING MESSAGE = 'only a parent can change visibility';
            END IF;
            IF NEW.album_id IS NOT NULL AND NEW.album_id IS DISTINCT FROM OLD.album_id
                AND NOT EXISTS (SELECT FROM albums WHERE id = NEW.album_id)
            THEN
                RAISE insufficient_privilege USING MESSAGE = 'album_id is not a visible album';
            END IF;
            RETURN NEW;
        END $$;
        CREATE TRIGGER check_change
            BEFORE INSERT OR UPDATE OF child_id, visibility, album_id ON memories
            FOR EACH ROW WHEN (get_current_user_id() IS NOT NULL)
            EXECUTE FUNCTION check_memory_change();

        -- A follower's deleted row fails their select policy, so both functions bypass it.
        -- They return NULL if no row qualifies.
        CREATE FUNCTION soft_delete_memory(target_id uuid, deletion_time timestamptz) RETURNS uuid
        LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp
        AS $$
            UPDATE memories SET deleted_at = deletion_time, deleted_by = {CURRENT_USER_ID}
            WHERE id = target_id AND deleted_at IS NULL AND {IS_VISIBLE} AND {IS_PARENT_OR_AUTHOR}
            RETURNING id
        $$;

        CREATE FUNCTION restore_memory(target_id uuid, deleted_after timestamptz) RETURNS uuid
        LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp
        AS $$
            UPDATE memories SET deleted_at = NULL, deleted_by = NULL
            WHERE id = target_id AND deleted_at > deleted_after
                AND ({IS_PARENT} OR deleted_by = {CURRENT_USER_ID} AND {IS_FOLLOWER_IN_AUDIENCE})
            RETURNING id
        $$;
    """)


def build_memory_check(condition: str = "true") -> str:
    """Return SQL that tests condition on the row's memory, under that table's select policy."""
    # The subquery is scalar because the planner can turn EXISTS into a hash of the whole table.
    return f"(SELECT {condition} FROM memories WHERE memories.id = memory_id)"


def create_dependent_policies() -> None:
    is_own_row = f"user_id = {CURRENT_USER_ID}"
    can_see = build_memory_check()
    can_react = f"{is_own_row} AND {build_memory_check(IS_PUBLISHED)}"
    is_editable = f"{IS_PARENT_OR_AUTHOR} AND deleted_at IS NULL"

    grant_to_restricted_role("SELECT, INSERT, DELETE, UPDATE (title, cover_memory_id) ON albums")
    grant_to_restricted_role("SELECT, INSERT, DELETE ON media_items, likes")
    grant_to_restricted_role("SELECT, INSERT, DELETE, UPDATE (body) ON comments")
    op.execute(f"""
        ALTER TABLE albums ENABLE ROW LEVEL SECURITY;
        CREATE POLICY albums_parents ON albums USING ({IS_PARENT});
        CREATE POLICY albums_follower_select ON albums FOR SELECT USING (EXISTS (
            SELECT FROM memories
            WHERE memories.child_id = albums.child_id AND album_id = albums.id AND {IS_PUBLISHED}
        ));

        ALTER TABLE media_items ENABLE ROW LEVEL SECURITY;
        CREATE POLICY media_items_select ON media_items FOR SELECT USING ({can_see});
        CREATE POLICY media_items_insert ON media_items FOR INSERT
            WITH CHECK ({build_memory_check(f"{is_editable} AND {CAN_ADD}")});
        CREATE POLICY media_items_delete ON media_items FOR DELETE
            USING ({build_memory_check(is_editable)});

        ALTER TABLE likes ENABLE ROW LEVEL SECURITY;
        CREATE POLICY likes_select ON likes FOR SELECT USING ({can_see});
        CREATE POLICY likes_insert ON likes FOR INSERT WITH CHECK ({can_react});
        CREATE POLICY likes_delete ON likes FOR DELETE USING ({is_own_row} AND {can_see});

        ALTER TABLE comments ENABLE ROW LEVEL SECURITY;
        CREATE POLICY comments_select ON comments FOR SELECT USING ({can_see});
        CREATE POLICY comments_insert ON comments FOR INSERT WITH CHECK ({can_react});
        CREATE POLICY comments_update ON comments FOR UPDATE USING ({can_react});
        CREATE POLICY comments_delete ON comments FOR DELETE
            USING ({build_memory_check(f"{IS_PUBLISHED} AND ({is_own_row} OR {IS_PARENT})")});
    """)


def create_file_deletion_queue() -> None:
    op.execute("""
        CREATE TABLE file_deletions (object_key text PRIMARY KEY);

        -- The trigger's argument names the column that holds the storage key. A trigger also
        -- sees the rows that a cascade deletes.
        CREATE FUNCTION queue_file_deletion() RETURNS trigger
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
        AS $$
        DECLARE
            old_key text := to_jsonb(OLD) ->> TG_ARGV[0];
            new_key text := to_jsonb(NEW) ->> TG_ARGV[0];
        BEGIN
            IF old_key IS NOT NULL AND old_key IS DISTINCT FROM new_key THEN
                INSERT INTO file_deletions VALUES (old_key) ON CONFLICT DO NOTHING;
            END IF;
            RETURN NULL;
        END $$;

        CREATE TRIGGER queue_object_deletion AFTER DELETE ON media_items
            FOR EACH ROW EXECUTE FUNCTION queue_file_deletion('object_key');
        CREATE TRIGGER queue_photo_deletion AFTER UPDATE OF photo_key OR DELETE ON children
            FOR EACH ROW EXECUTE FUNCTION queue_file_deletion('photo_key');
    """)
