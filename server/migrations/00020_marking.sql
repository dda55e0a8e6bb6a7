-- +goose Up
-- A row exists while a worker marks the answer. The worker renews it; an expired row may be taken over.
CREATE TABLE marking_leases (
    answer_id  uuid PRIMARY KEY REFERENCES answers ON DELETE CASCADE,
    lease_id   uuid NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE ai_quotas (
    user_id       uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    request_count integer NOT NULL CHECK (request_count >= 0),
    resets_at     timestamptz NOT NULL
);

-- +goose Down
DROP TABLE ai_quotas, marking_leases;
