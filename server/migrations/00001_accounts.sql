-- +goose Up
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    role          text NOT NULL CHECK (role IN ('student', 'teacher')),
    display_name  text NOT NULL CHECK (display_name <> ''),
    ui_language   text NOT NULL,
    time_zone     text NOT NULL,
    level         smallint CHECK (level BETWEEN 1 AND 6),
    created_at    timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE files (
    id          uuid PRIMARY KEY,
    -- NULL for a file of a published exercise whose teacher has deleted the account.
    owner_id    uuid REFERENCES users ON DELETE CASCADE,
    kind        text NOT NULL CHECK (kind IN ('image', 'audio')),
    duration_ms integer NOT NULL CHECK (duration_ms >= 0),
    created_at  timestamptz NOT NULL
);
CREATE INDEX files_owner ON files (owner_id);

-- +goose Down
DROP TABLE files, sessions, users;
