-- +goose Up
CREATE TABLE placement_attempts (
    submission_id uuid PRIMARY KEY REFERENCES submissions ON DELETE CASCADE,
    student_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The bank id of each exercise, by position.
    item_ids      jsonb NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX placement_attempts_student ON placement_attempts (student_id, created_at DESC);

CREATE TABLE ability_reports (
    id            uuid PRIMARY KEY,
    student_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    submission_id uuid NOT NULL UNIQUE REFERENCES placement_attempts ON DELETE CASCADE,
    level         smallint NOT NULL CHECK (level BETWEEN 1 AND 6),
    mean_score    smallint NOT NULL CHECK (mean_score BETWEEN 0 AND 100),
    listen_score  smallint NOT NULL CHECK (listen_score BETWEEN 0 AND 100),
    -- NULL when the microphone was denied.
    speak_score   smallint CHECK (speak_score BETWEEN 0 AND 100),
    read_score    smallint NOT NULL CHECK (read_score BETWEEN 0 AND 100),
    write_score   smallint NOT NULL CHECK (write_score BETWEEN 0 AND 100),
    strengths     jsonb NOT NULL,
    weaknesses    jsonb NOT NULL,
    -- When the assessment was handed in. The retake interval starts here.
    created_at    timestamptz NOT NULL
);
CREATE INDEX ability_reports_student ON ability_reports (student_id, created_at DESC);

-- +goose Down
DROP TABLE ability_reports, placement_attempts;
