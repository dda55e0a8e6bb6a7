-- +goose Up
CREATE TABLE pitch_profiles (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    profile jsonb NOT NULL
);

CREATE TABLE speech_assessments (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- SHA-256 of the recording and its reference text.
    fingerprint bytea NOT NULL,
    mode        text NOT NULL CHECK (mode IN ('char', 'word', 'sentence', 'passage', 'free')),
    result      jsonb NOT NULL,
    created_at  timestamptz NOT NULL,
    UNIQUE (user_id, fingerprint)
);

-- One row per spoken syllable. Tones are those after sandhi; 5 is neutral.
CREATE TABLE scored_syllables (
    assessment_id uuid NOT NULL REFERENCES speech_assessments ON DELETE CASCADE,
    position      integer NOT NULL,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    hanzi         text NOT NULL,
    pinyin        text NOT NULL,
    tone          smallint NOT NULL,
    heard_tone    smallint NOT NULL,
    tone_score    smallint NOT NULL CHECK (tone_score BETWEEN 0 AND 100),
    initial       text NOT NULL,
    heard_initial text NOT NULL,
    initial_score smallint NOT NULL CHECK (initial_score BETWEEN 0 AND 100),
    final         text NOT NULL,
    heard_final   text NOT NULL,
    final_score   smallint NOT NULL CHECK (final_score BETWEEN 0 AND 100),
    created_at    timestamptz NOT NULL,
    PRIMARY KEY (assessment_id, position)
);
CREATE INDEX scored_syllables_user ON scored_syllables (user_id, created_at);

CREATE TABLE synthesized_texts (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- SHA-256 of the voice and the text.
    fingerprint bytea NOT NULL,
    file_id     uuid NOT NULL REFERENCES files ON DELETE CASCADE,
    PRIMARY KEY (user_id, fingerprint)
);
CREATE INDEX synthesized_texts_file ON synthesized_texts (file_id);

-- +goose Down
DROP TABLE synthesized_texts, scored_syllables, speech_assessments, pitch_profiles;
