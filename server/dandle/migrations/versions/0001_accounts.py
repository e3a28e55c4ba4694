"""The restricted role, accounts, children, memberships and invites."""

from alembic import op

from dandle.database import RESTRICTED_ROLE_SQL
from dandle.migrations.roles import get_restricted_role, grant_to_restricted_role

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_restricted_role()
    create_account_tables()
    create_family_tables()
    create_functions()
    create_policies()


def downgrade() -> None:
    # The role stays, because the owner's other databases can depend on it.
    op.execute("""
        DROP TABLE invites, memberships, children, rate_limit_counters, verification_codes,
            auth_sessions, users;
        DROP FUNCTION leave_child, is_unclaimed_child, get_child_ids, get_current_user_id;
    """)


def create_restricted_role() -> None:
    role = get_restricted_role()
    op.execute(f"""
        DO $$ BEGIN
            IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = {RESTRICTED_ROLE_SQL}) THEN
                CREATE ROLE {role} NOLOGIN;
            END IF;
            GRANT {role} TO SESSION_USER;
        EXCEPTION WHEN unique_violation OR duplicate_object THEN
            -- A concurrent migration of another database has created and granted the role.
            NULL;
        END $$;

        -- Other roles in the cluster must not call the SECURITY DEFINER functions.
        ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;
        ALTER DEFAULT PRIVILEGES GRANT EXECUTE ON FUNCTIONS TO {role};
    """)


def create_account_tables() -> None:
    op.execute("""
        CREATE TABLE users (
            id uuid PRIMARY KEY,
            display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
            needs_display_name boolean NOT NULL DEFAULT false,
            email text UNIQUE,
            email_confirmed boolean NOT NULL DEFAULT false,
            phone text UNIQUE,
            password_hash text,
            time_zone text NOT NULL DEFAULT 'UTC',
            unit_system varchar NOT NULL DEFAULT 'metric'
                CHECK (unit_system IN ('metric', 'imperial')),
            push_token text,
            notify_new_memory boolean NOT NULL DEFAULT true,
            notify_social boolean NOT NULL DEFAULT true,
            notify_vaccine boolean NOT NULL DEFAULT true,
            created_at timestamptz NOT NULL,
            CHECK (email IS NOT NULL OR phone IS NOT NULL)
        );

        CREATE TABLE auth_sessions (
            id uuid PRIMARY KEY,
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            created_at timestamptz NOT NULL,
            last_used_at timestamptz NOT NULL
        );
        CREATE INDEX ix_auth_sessions_user_id ON auth_sessions (user_id);

        CREATE TABLE verification_codes (
            purpose varchar CHECK (purpose IN (
                'phone_sign_in', 'email_confirmation', 'password_reset', 'new_credentials'
            )),
            recipient_hash text,
            code_hash text NOT NULL,
            attempt_count integer NOT NULL,
            expires_at timestamptz NOT NULL,
            PRIMARY KEY (purpose, recipient_hash)
        );

        CREATE TABLE rate_limit_counters (
            key_hash text PRIMARY KEY,
            attempt_count integer NOT NULL,
            expires_at timestamptz NOT NULL
        );
    """)


def create_family_tables() -> None:
    op.execute("""
        CREATE TABLE children (
            id uuid PRIMARY KEY,
            name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
            birth_date date,
            due_date date,
            sex varchar NOT NULL CHECK (sex IN ('girl', 'boy', 'unspecified')),
            photo_key text UNIQUE,
            created_by uuid REFERENCES users ON DELETE SET NULL,
            created_at timestamptz NOT NULL,
            CHECK (birth_date IS NOT NULL OR due_date IS NOT NULL)
        );
        CREATE INDEX ix_children_created_by ON children (created_by);

        CREATE TABLE memberships (
            id uuid PRIMARY KEY,
            child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            role varchar NOT NULL CHECK (role IN ('parent', 'family', 'friend')),
            can_add boolean NOT NULL,
            status varchar NOT NULL CHECK (status IN ('active', 'removed', 'left')),
            joined_at timestamptz NOT NULL,
            last_ended_at timestamptz,
            UNIQUE (child_id, user_id)
        );
        CREATE INDEX ix_memberships_user_id ON memberships (user_id);

        CREATE TABLE invites (
            id uuid PRIMARY KEY,
            child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
            code text NOT NULL UNIQUE CHECK (char_length(code) = 8),
            role varchar NOT NULL CHECK (role IN ('parent', 'family', 'friend')),
            created_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            created_at timestamptz NOT NULL,
            expires_at timestamptz NOT NULL,
            state varchar NOT NULL
                CHECK (state IN ('open', 'accepted', 'declined', 'expired', 'revoked'))
        );
        CREATE INDEX ix_invites_child_id ON invites (child_id);
        CREATE INDEX ix_invites_created_by ON invites (created_by);
    """)


def create_functions() -> None:
    op.execute("""
        -- After a transaction that set it has ended, the setting reads '' instead of NULL.
        CREATE FUNCTION get_current_user_id() RETURNS uuid
        LANGUAGE sql STABLE PARALLEL SAFE
        RETURN nullif(current_setting('dandle.user_id', true), '')::uuid;

        -- The children in which the current user is an active member, with member_role if given.
        -- PL/pgSQL keeps the query's plan for the life of the connection; SQL would plan each call.
        CREATE FUNCTION get_child_ids(member_role text DEFAULT NULL) RETURNS uuid[]
        LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp
        AS $$ BEGIN
            RETURN ARRAY(
                SELECT child_id FROM memberships
                WHERE user_id = get_current_user_id() AND status = 'active'
                    AND role = coalesce(member_role, role)
            );
        END $$;

        CREATE FUNCTION is_unclaimed_child(target_child_id uuid) RETURNS boolean
        LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
        AS $$
            SELECT EXISTS (
                SELECT FROM children
                WHERE id = target_child_id AND created_by = get_current_user_id()
            ) AND NOT EXISTS (SELECT FROM memberships WHERE child_id = target_child_id)
        $$;

        -- No policy lets users update their own membership, so leaving is the only change possible.
        CREATE FUNCTION leave_child(target_child_id uuid, end_time timestamptz) RETURNS void
        LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp
        AS $$
            UPDATE memberships SET status = 'left', last_ended_at = end_time
            WHERE child_id = target_child_id AND user_id = get_current_user_id()
                AND status = 'active'
        $$;
    """)


def create_policies() -> None:
    is_member = "= ANY ((SELECT get_child_ids())::uuid[])"
    is_parent = "= ANY ((SELECT get_child_ids('parent'))::uuid[])"
    current_user_id = "(SELECT get_current_user_id())"

    # Email addresses, phone numbers and password hashes are out of the role's reach.
    grant_to_restricted_role("SELECT (id, display_name) ON users")
    grant_to_restricted_role(
        "SELECT, INSERT, DELETE, UPDATE (name, birth_date, due_date, sex, photo_key) ON children"
    )
    grant_to_restricted_role(
        "SELECT, INSERT, UPDATE (role, can_add, status, last_ended_at) ON memberships"
    )
    grant_to_restricted_role("SELECT, INSERT, UPDATE (state, role, code) ON invites")

    op.execute(f"""
        ALTER TABLE users ENABLE ROW LEVEL SECURITY;
        CREATE POLICY users_select ON users FOR SELECT USING (
            id = {current_user_id}
            OR EXISTS (SELECT FROM memberships WHERE memberships.user_id = users.id)
        );

        ALTER TABLE children ENABLE ROW LEVEL SECURITY;
        CREATE POLICY children_select ON children FOR SELECT USING (id {is_member});
        CREATE POLICY children_insert ON children FOR INSERT
            WITH CHECK (created_by = {current_user_id});
        CREATE POLICY children_update ON children FOR UPDATE USING (id {is_parent});
        CREATE POLICY children_delete ON children FOR DELETE USING (id {is_parent});

        ALTER TABLE memberships ENABLE ROW LEVEL SECURITY;
        CREATE POLICY memberships_select ON memberships FOR SELECT USING (child_id {is_member});
        CREATE POLICY memberships_insert ON memberships FOR INSERT WITH CHECK (
            user_id = {current_user_id} AND role = 'parent' AND is_unclaimed_child(child_id)
        );
        CREATE POLICY memberships_update ON memberships FOR UPDATE
            USING (
                child_id {is_parent} AND status = 'active' AND user_id <> {current_user_id}
                AND NOT (role = 'parent' AND EXISTS (
                    SELECT FROM children
                    WHERE children.id = child_id AND children.created_by = user_id
                ))
            )
            WITH CHECK (status IN ('active', 'removed'));

        ALTER TABLE invites ENABLE ROW LEVEL SECURITY;
        CREATE POLICY invites_select ON invites FOR SELECT USING (child_id {is_parent});
        CREATE POLICY invites_insert ON invites FOR INSERT
            WITH CHECK (child_id {is_parent} AND created_by = {current_user_id});
        CREATE POLICY invites_update ON invites FOR UPDATE
            USING (child_id {is_parent} AND state = 'open')
            WITH CHECK (state = 'revoked' OR state = 'open' AND created_by = {current_user_id});
    """)
