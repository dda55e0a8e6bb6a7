-- +goose Up
-- 0 for a file stored before sizes were recorded.
ALTER TABLE files ADD COLUMN size_bytes integer NOT NULL DEFAULT 0 CHECK (size_bytes >= 0);
CREATE INDEX files_owner_created ON files (owner_id, created_at);
DROP INDEX files_owner;

-- +goose Down
CREATE INDEX files_owner ON files (owner_id);
DROP INDEX files_owner_created;
ALTER TABLE files DROP COLUMN size_bytes;
