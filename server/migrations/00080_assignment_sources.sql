-- +goose Up
-- How a generated assignment was made. An assignment built by hand has no row.
CREATE TABLE assignment_sources (
    assignment_id uuid PRIMARY KEY REFERENCES assignments ON DELETE CASCADE,
    kind          text NOT NULL CHECK (kind IN ('words', 'ai')),
    -- The imported words; empty for kind 'ai'.
    words         jsonb NOT NULL,
    -- The topic or lesson text and its level; empty and 0 for kind 'words'.
    material      text NOT NULL,
    level         smallint NOT NULL CHECK (level BETWEEN 0 AND 6),
    -- The Library exercises that were generated for the draft.
    exercise_ids  jsonb NOT NULL
);

-- +goose Down
DROP TABLE assignment_sources;
