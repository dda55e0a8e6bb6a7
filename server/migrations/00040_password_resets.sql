-- +goose Up
-- A user has at most one valid code; requesting another replaces it.
CREATE TABLE password_resets (
    user_id       uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_digest   bytea NOT NULL,
    attempt_count integer NOT NULL CHECK (attempt_count >= 0),
    expires_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE password_resets;
