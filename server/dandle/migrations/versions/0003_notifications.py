"""Notifications, and the functions that write them for their recipients."""

from alembic import op

from dandle.migrations.roles import grant_to_restricted_role

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    create_tables()
    create_policies()
    create_audience_function()
    create_new_memory_function()
    create_reaction_function()
    create_move_trigger()


def downgrade() -> None:
    op.execute("""
        DROP TRIGGER move_notifications ON memories;
        DROP FUNCTION move_memory_notifications, create_reaction_notification,
            create_memory_notifications, get_viewer_ids;
        DROP TABLE notification_memories, notifications;
    """)


def create_tables() -> None:
    op.execute("""
        CREATE TABLE notifications (
            id uuid PRIMARY KEY,
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
            kind varchar NOT NULL CHECK (kind IN ('new_memory', 'comment', 'like')),
            actor_id uuid REFERENCES users ON DELETE SET NULL,
            comment_id uuid UNIQUE REFERENCES comments ON DELETE CASCADE,
            created_at timestamptz NOT NULL,
            read_at timestamptz
        );
        CREATE INDEX ix_notifications_inbox ON notifications (user_id, created_at, id);
        CREATE INDEX ix_notifications_unread ON notifications (user_id) WHERE read_at IS NULL;
        CREATE INDEX ix_notifications_child_id ON notifications (child_id);
        CREATE INDEX ix_notifications_actor_id ON notifications (actor_id);

        CREATE TABLE notification_memories (
            notification_id uuid REFERENCES notifications ON DELETE CASCADE,
            memory_id uuid REFERENCES memories ON DELETE CASCADE,
            user_id uuid NOT NULL,
            PRIMARY KEY (notification_id, memory_id)
        );
        CREATE INDEX ix_notification_memories_memory_id ON notification_memories (memory_id);
    """)


def create_policies() -> None:
    grant_to_restricted_role("SELECT, UPDATE (read_at) ON notifications")
    grant_to_restricted_role("SELECT ON notification_memories")
    # The subqueries are scalar because the planner can turn EXISTS into a hash of the whole table.
    op.execute("""
        ALTER TABLE notification_memories ENABLE ROW LEVEL SECURITY;
        CREATE POLICY notification_memories_select ON notification_memories FOR SELECT USING (
            user_id = (SELECT get_current_user_id())
            AND (SELECT deleted_at IS NULL FROM memories WHERE memories.id = memory_id)
        );

        -- A notification exists for its recipient while they can see one of its memories.
        ALTER TABLE notifications ENABLE ROW LEVEL SECURITY;
        CREATE POLICY notifications_select ON notifications FOR SELECT USING (
            user_id = (SELECT get_current_user_id())
            AND (SELECT true FROM notification_memories WHERE notification_id = id LIMIT 1)
        );
        CREATE POLICY notifications_update ON notifications FOR UPDATE
            USING (user_id = (SELECT get_current_user_id()));
    """)


def create_audience_function() -> None:
    op.execute("""
        -- The inverse of the SELECT policy on memories: the users who can see one ready memory.
        CREATE FUNCTION get_viewer_ids(memory memories) RETURNS uuid[]
        LANGUAGE sql STABLE
        RETURN ARRAY(
            SELECT user_id FROM memberships
            WHERE child_id = memory.child_id AND status = 'active' AND CASE
                WHEN role = 'parent' THEN true
                WHEN memory.deleted_at IS NOT NULL THEN false
                WHEN role = 'family' THEN memory.visibility IN ('family', 'all')
                WHEN role = 'friend' THEN memory.visibility IN ('friends', 'all')
            END
        );
    """)


def create_new_memory_function() -> None:
    op.execute("""
        -- Returns the ids of the recipients.
        CREATE FUNCTION create_memory_notifications(
            target_memory_id uuid, notified_at timestamptz, batch_window interval
        ) RETURNS SETOF uuid
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
        AS $$
        DECLARE
            memory memories;
            recipient_id uuid;
            batch_id uuid;
        BEGIN
            SELECT * INTO memory FROM memories
            WHERE id = target_memory_id AND upload_state = 'ready'
                AND get_current_user_id() = ANY (get_viewer_ids(memories));

            -- Without the lock, two memories that become ready at once would each start a batch.
            PERFORM pg_advisory_xact_lock(
                hashtext(memory.child_id::text), hashtext(memory.author_id::text)
            );

            FOR recipient_id IN
                SELECT id FROM users
                WHERE id = ANY (get_viewer_ids(memory)) AND notify_new_memory
                    AND id <> memory.author_id
            LOOP
                SELECT id INTO batch_id FROM notifications
                WHERE user_id = recipient_id AND created_at > notified_at - batch_window
                    AND kind = 'new_memory' AND child_id = memory.child_id
                    AND actor_id = memory.author_id;

                IF FOUND THEN
                    UPDATE notifications SET read_at = NULL WHERE id = batch_id;
                ELSE
                    INSERT INTO notifications (id, user_id, child_id, kind, actor_id, created_at)
                    VALUES (
                        gen_random_uuid(), recipient_id, memory.child_id, 'new_memory',
                        memory.author_id, notified_at
                    )
                    RETURNING id INTO batch_id;
                END IF;

                INSERT INTO notification_memories (notification_id, memory_id, user_id)
                VALUES (batch_id, memory.id, recipient_id);
                RETURN NEXT recipient_id;
            END LOOP;
        END $$;
    """)


def create_reaction_function() -> None:
    op.execute("""
        -- Tells a memory's author of the current user's comment, or of their like when
        -- target_comment_id is NULL. Returns the author's id if a notification was written.
        CREATE FUNCTION create_reaction_notification(
            target_memory_id uuid, target_comment_id uuid, notified_at timestamptz
        ) RETURNS SETOF uuid
        LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp
        AS $$
            WITH notification AS (
                INSERT INTO notifications
                    (id, user_id, child_id, kind, actor_id, comment_id, created_at)
                SELECT gen_random_uuid(), author_id, child_id,
                    CASE WHEN target_comment_id IS NULL THEN 'like' ELSE 'comment' END,
                    get_current_user_id(), target_comment_id, notified_at
                FROM memories JOIN users ON users.id = author_id
                WHERE memories.id = target_memory_id AND notify_social
                    AND author_id <> get_current_user_id()
                    AND get_viewer_ids(memories) @> ARRAY[author_id, get_current_user_id()]
                    AND NOT EXISTS (
                        SELECT FROM notification_memories
                        JOIN notifications ON notifications.id = notification_id
                        WHERE memory_id = target_memory_id AND actor_id = get_current_user_id()
                            AND comment_id IS NOT DISTINCT FROM target_comment_id
                    )
                -- Waits for a concurrent move, so that child_id is the memory's current one.
                FOR SHARE OF memories
                RETURNING id, user_id
            )
            INSERT INTO notification_memories (notification_id, memory_id, user_id)
            SELECT id, target_memory_id, user_id FROM notification
            RETURNING user_id
        $$;
    """)


def create_move_trigger() -> None:
    op.execute("""
        -- Keeps each notification on the same child as its memories. A moved memory leaves its
        -- batches, and takes the notifications of its likes and comments with it.
        CREATE FUNCTION move_memory_notifications() RETURNS trigger
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
        AS $$ BEGIN
            DELETE FROM notification_memories USING notifications
            WHERE memory_id = NEW.id AND id = notification_id AND kind = 'new_memory';

            UPDATE notifications SET child_id = NEW.child_id FROM notification_memories
            WHERE memory_id = NEW.id AND id = notification_id;
            RETURN NULL;
        END $$;
        CREATE TRIGGER move_notifications AFTER UPDATE OF child_id ON memories
            FOR EACH ROW WHEN (NEW.child_id <> OLD.child_id)
            EXECUTE FUNCTION move_memory_notifications();
    """)
