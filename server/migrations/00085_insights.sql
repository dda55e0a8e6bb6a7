-- +goose Up
-- What went wrong in an answer, extracted when it is scored, so that class insights read neither
-- the correct answers nor whole speech results.
ALTER TABLE answers ADD COLUMN findings jsonb;
CREATE INDEX answers_findings ON answers (exercise_id) WHERE findings IS NOT NULL;

-- A regrade reads superseded attempts too, which the index of current attempts leaves out.
CREATE INDEX submissions_assignment ON submissions (assignment_id) WHERE assignment_id IS NOT NULL;

CREATE TABLE saved_comments (
    id         uuid PRIMARY KEY,
    teacher_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text       text NOT NULL CHECK (text <> ''),
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX saved_comments_text ON saved_comments (teacher_id, md5(text));

-- +goose Down
DROP TABLE saved_comments;
DROP INDEX submissions_assignment;
ALTER TABLE answers DROP COLUMN findings;
