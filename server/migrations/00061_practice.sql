-- +goose Up
-- The next practice set of each variant, generated ahead of its start.
CREATE TABLE prepared_sets (
    student_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    variant    text NOT NULL,
    level      smallint NOT NULL CHECK (level BETWEEN 1 AND 6),
    language   text NOT NULL,
    exercises  jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (student_id, variant)
);

-- +goose Down
DROP TABLE prepared_sets;
