-- +goose Up
CREATE TABLE review_cards (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind          text NOT NULL CHECK (kind IN ('exercise', 'sentence', 'syllable', 'word')),
    -- SHA-256 of what the card tests, so that a repeated mistake renews its card.
    fingerprint   bytea NOT NULL,
    answer_id     uuid REFERENCES answers ON DELETE CASCADE,
    saved_word_id uuid REFERENCES saved_words ON DELETE CASCADE,
    content       jsonb NOT NULL,
    mistake       jsonb NOT NULL,
    schedule      jsonb,
    due_at        timestamptz NOT NULL,
    reviewed_at   timestamptz,
    is_removed    boolean NOT NULL,
    created_at    timestamptz NOT NULL,
    UNIQUE (user_id, fingerprint),
    CHECK (num_nonnulls(answer_id, saved_word_id) = 1)
);
CREATE INDEX review_cards_due ON review_cards (user_id, due_at);
CREATE INDEX review_cards_answer ON review_cards (answer_id) WHERE answer_id IS NOT NULL;
CREATE INDEX review_cards_saved_word ON review_cards (saved_word_id) WHERE saved_word_id IS NOT NULL;

-- The version of each answer whose mistakes have become cards. A regrade makes a new version.
CREATE TABLE collected_answers (
    answer_id         uuid PRIMARY KEY REFERENCES answers ON DELETE CASCADE,
    answer_updated_at timestamptz NOT NULL
);

-- The quarter hours in which a student reviewed; they count towards the streak in any time zone.
CREATE TABLE review_times (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reviewed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, reviewed_at)
);

-- +goose Down
DROP TABLE review_times, collected_answers, review_cards;
