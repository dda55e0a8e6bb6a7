-- +goose Up
CREATE TABLE saved_words (
    id             uuid PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text           text NOT NULL,
    pinyin         text NOT NULL,
    meaning        text NOT NULL,
    -- What a search matches: the text in simplified characters, and the pinyin without tones.
    simplified     text NOT NULL,
    pinyin_letters text NOT NULL,
    created_at     timestamptz NOT NULL,
    UNIQUE (user_id, text, pinyin)
);
CREATE INDEX saved_words_newest ON saved_words (user_id, created_at DESC, id DESC);

-- Translations of dictionary entries, shared by all users.
CREATE TABLE entry_translations (
    entry_key text NOT NULL,
    language  text NOT NULL,
    meanings  jsonb NOT NULL,
    PRIMARY KEY (entry_key, language)
);

-- +goose Down
DROP TABLE entry_translations, saved_words;
