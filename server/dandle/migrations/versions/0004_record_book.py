"""Record book answers, for parents only."""

from alembic import op

from dandle.migrations.roles import grant_to_restricted_role

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute(
        """
        CREATE TABLE record_answers (
            id uuid PRIMARY KEY,
            child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
            question_id text NOT NULL,
            text text NOT NULL CHECK (char_length(text) <= 2000),
            answered_on date,
            photo_key text UNIQUE,
            revision uuid NOT NULL,
            updated_by uuid REFERENCES users ON DELETE SET NULL,
            updated_at timestamptz NOT NULL,
            UNIQUE (child_id, question_id)
        );
        CREATE INDEX ix_record_answers_updated_by ON record_answers (updated_by);

        ALTER TABLE record_answers ENABLE ROW LEVEL SECURITY;
        CREATE POLICY record_answers_parents ON record_answers
            USING (child_id = ANY ((SELECT get_child_ids('parent'))::uuid[]));

        CREATE TRIGGER queue_photo_deletion AFTER UPDATE OF photo_key OR DELETE ON record_answers
            FOR EACH ROW EXECUTE FUNCTION queue_file_deletion('photo_key');
        """
    )
    grant_to_restricted_role(
        "SELECT, INSERT, DELETE,"
        " UPDATE (text, answered_on, photo_key, revision, updated_by, updated_at)"
        " ON record_answers"
    )


def downgrade() -> None:
    op.execute("DROP TABLE record_answers")
