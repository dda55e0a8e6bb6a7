-- +goose Up
CREATE TABLE chat_threads (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    mode       text NOT NULL CHECK (mode IN ('chat', 'voice')),
    title      text NOT NULL,
    topic      text NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK ((mode = 'voice') = (topic <> ''))
);
CREATE INDEX chat_threads_user ON chat_threads (user_id, mode, updated_at DESC, id DESC);

CREATE TABLE chat_messages (
    id            uuid PRIMARY KEY,
    thread_id     uuid NOT NULL REFERENCES chat_threads ON DELETE CASCADE,
    role          text NOT NULL CHECK (role IN ('user', 'ai')),
    text          text NOT NULL,
    examples      jsonb,
    translation   text NOT NULL,
    is_refusal    boolean NOT NULL,
    audio_file_id uuid REFERENCES files ON DELETE SET NULL,
    corrections   jsonb,
    created_at    timestamptz NOT NULL
);
CREATE INDEX chat_messages_thread ON chat_messages (thread_id, created_at DESC, id DESC);
CREATE INDEX chat_messages_audio_file ON chat_messages (audio_file_id) WHERE audio_file_id IS NOT NULL;

CREATE TABLE translations (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source_text text NOT NULL,
    source_lang text NOT NULL,
    result      text NOT NULL,
    meaning     text NOT NULL,
    from_photo  boolean NOT NULL,
    search_text text NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX translations_user ON translations (user_id, created_at DESC, id DESC);

-- +goose Down
DROP TABLE translations, chat_messages, chat_threads;
