"""Growth entries and vaccine doses, which only a child's parents can read or write."""

from alembic import op

from dandle.migrations.roles import grant_to_restricted_role

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE growth_entries (
            id uuid PRIMARY KEY,
            child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
            measured_on date NOT NULL,
            height_cm numeric(5, 2) CHECK (height_cm BETWEEN 30 AND 200),
            weight_kg numeric(6, 3) CHECK (weight_kg BETWEEN 0.5 AND 120),
            created_at timestamptz NOT NULL,
            CHECK (height_cm IS NOT NULL OR weight_kg IS NOT NULL)
        );
        CREATE INDEX ix_growth_entries_child_id ON growth_entries (child_id);

        CREATE TABLE vaccine_doses (
            id uuid PRIMARY KEY,
            child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
            name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
            template_name text,
            due_on date NOT NULL,
            given_on date,
            remind_days_before integer NOT NULL CHECK (remind_days_before BETWEEN 0 AND 14),
            note text CHECK (char_length(note) BETWEEN 1 AND 500),
            UNIQUE (child_id, template_name)
        );
    """)
    for table in ("growth_entries", "vaccine_doses"):
        op.execute(f"""
            ALTER TABLE {table} ENABLE ROW LEVEL SECURITY;
            CREATE POLICY {table}_parents ON {table}
                USING (child_id = ANY ((SELECT get_child_ids('parent'))::uuid[]));
        """)
        grant_to_restricted_role(f"SELECT, INSERT, DELETE ON {table}")
    grant_to_restricted_role("UPDATE (measured_on, height_cm, weight_kg) ON growth_entries")
    grant_to_restricted_role(
        "UPDATE (name, due_on, given_on, remind_days_before, note) ON vaccine_doses"
    )


def downgrade() -> None:
    op.execute("DROP TABLE vaccine_doses, growth_entries")
