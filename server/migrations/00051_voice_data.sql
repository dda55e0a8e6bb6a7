-- +goose Up
-- What a voice turn leaves behind belongs to its thread, also when the turn gets no reply.
ALTER TABLE files ADD COLUMN chat_thread_id uuid REFERENCES chat_threads ON DELETE CASCADE;
CREATE INDEX files_chat_thread ON files (chat_thread_id) WHERE chat_thread_id IS NOT NULL;

ALTER TABLE speech_assessments ADD COLUMN chat_thread_id uuid REFERENCES chat_threads ON DELETE CASCADE;
CREATE INDEX speech_assessments_chat_thread ON speech_assessments (chat_thread_id) WHERE chat_thread_id IS NOT NULL;

-- +goose Down
ALTER TABLE speech_assessments DROP COLUMN chat_thread_id;
ALTER TABLE files DROP COLUMN chat_thread_id;
