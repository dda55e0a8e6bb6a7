-- +goose Up
-- Set by the clean-up when it finds no reference to the file, and cleared when the file is used again.
ALTER TABLE files ADD COLUMN unreferenced_since timestamptz;

-- +goose Down
ALTER TABLE files DROP COLUMN unreferenced_since;
