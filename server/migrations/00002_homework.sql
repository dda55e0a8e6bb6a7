-- +goose Up
CREATE TABLE classes (
    id         uuid PRIMARY KEY,
    -- NULL once the teacher has deleted the account: the students keep their results.
    teacher_id uuid REFERENCES users ON DELETE SET NULL,
    name       text NOT NULL CHECK (name <> ''),
    join_code  text NOT NULL UNIQUE CHECK (join_code ~ '^[A-HJ-NP-Z2-9]{6}$'),
    is_closed  boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX classes_teacher ON classes (teacher_id);

CREATE TABLE memberships (
    class_id   uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
    student_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    joined_at  timestamptz NOT NULL,
    PRIMARY KEY (class_id, student_id)
);
CREATE INDEX memberships_student ON memberships (student_id);

CREATE TABLE assignments (
    id             uuid PRIMARY KEY,
    class_id       uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
    title          text NOT NULL CHECK (title <> ''),
    due_at         timestamptz NOT NULL,
    status         text NOT NULL CHECK (status IN ('draft', 'published', 'closed')),
    -- These three summarize the frozen exercises and are set on publishing.
    exercise_count integer NOT NULL CHECK (exercise_count BETWEEN 0 AND 100),
    main_type      text NOT NULL,
    main_skill     text NOT NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX assignments_class ON assignments (class_id, due_at DESC, id DESC);

CREATE TABLE submissions (
    id               uuid PRIMARY KEY,
    kind             text NOT NULL CHECK (kind IN ('homework', 'practice', 'placement')),
    assignment_id    uuid REFERENCES assignments ON DELETE CASCADE,
    student_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Empty for homework, which takes its assignment's title.
    title            text NOT NULL,
    state            text NOT NULL
        CHECK (state IN ('in_progress', 'submitted', 'marking', 'marked', 'returned', 'failed')),
    attempt_number   integer NOT NULL CHECK (attempt_number >= 1),
    -- True once the teacher has reopened the assignment and a later attempt exists.
    is_superseded    boolean NOT NULL,
    answered_count   integer NOT NULL CHECK (answered_count >= 0),
    started_at       timestamptz NOT NULL,
    submitted_at     timestamptz,
    finished_at      timestamptz,
    total_score      smallint CHECK (total_score BETWEEN 0 AND 100),
    teacher_score    smallint CHECK (teacher_score BETWEEN 0 AND 100),
    teacher_comment  text NOT NULL,
    teacher_audio_id uuid REFERENCES files ON DELETE SET NULL,
    CHECK ((kind = 'homework') = (assignment_id IS NOT NULL)),
    CHECK ((state = 'in_progress') = (submitted_at IS NULL))
);
CREATE UNIQUE INDEX submissions_current_attempt ON submissions (assignment_id, student_id) WHERE NOT is_superseded;
CREATE INDEX submissions_student ON submissions (student_id, submitted_at DESC);
CREATE INDEX submissions_teacher_audio ON submissions (teacher_audio_id) WHERE teacher_audio_id IS NOT NULL;

-- An exercise belongs to a teacher's Library, to a published assignment (a frozen copy),
-- or to one practice or placement submission.
CREATE TABLE exercises (
    id            uuid PRIMARY KEY,
    owner_id      uuid REFERENCES users ON DELETE CASCADE,
    assignment_id uuid REFERENCES assignments ON DELETE CASCADE,
    submission_id uuid REFERENCES submissions ON DELETE CASCADE,
    position      integer NOT NULL CHECK (position >= 0),
    content       jsonb NOT NULL,
    type          text NOT NULL GENERATED ALWAYS AS (content ->> 'type') STORED
        CHECK (type IN ('truefalse', 'choice', 'match', 'order', 'free', 'composition', 'dialogue', 'speaking')),
    skill         text NOT NULL GENERATED ALWAYS AS (content ->> 'skill') STORED
        CHECK (skill IN ('listen', 'speak', 'read', 'write')),
    search_text   text NOT NULL,
    created_at    timestamptz NOT NULL,
    CHECK (num_nonnulls(owner_id, assignment_id, submission_id) = 1)
);
CREATE INDEX exercises_library ON exercises (owner_id, created_at DESC, id DESC) WHERE owner_id IS NOT NULL;
CREATE UNIQUE INDEX exercises_assignment ON exercises (assignment_id, position) WHERE assignment_id IS NOT NULL;
CREATE UNIQUE INDEX exercises_submission ON exercises (submission_id, position) WHERE submission_id IS NOT NULL;

CREATE TABLE draft_exercises (
    assignment_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
    exercise_id   uuid NOT NULL REFERENCES exercises ON DELETE CASCADE,
    position      integer NOT NULL CHECK (position >= 0),
    PRIMARY KEY (assignment_id, exercise_id)
);
CREATE INDEX draft_exercises_exercise ON draft_exercises (exercise_id);

CREATE TABLE answers (
    id            uuid PRIMARY KEY,
    submission_id uuid NOT NULL REFERENCES submissions ON DELETE CASCADE,
    exercise_id   uuid NOT NULL REFERENCES exercises ON DELETE CASCADE,
    response      jsonb NOT NULL,
    audio_file_id uuid REFERENCES files ON DELETE SET NULL,
    auto_score    smallint CHECK (auto_score BETWEEN 0 AND 100),
    feedback      jsonb,
    state         text NOT NULL CHECK (state IN ('pending', 'scored', 'error')),
    -- Marking attempts since the last submit or retry.
    attempt_count integer NOT NULL CHECK (attempt_count >= 0),
    updated_at    timestamptz NOT NULL,
    UNIQUE (submission_id, exercise_id),
    CHECK ((state = 'scored') = (auto_score IS NOT NULL))
);
CREATE INDEX answers_exercise ON answers (exercise_id);
CREATE INDEX answers_pending ON answers (updated_at) WHERE state = 'pending';
CREATE INDEX answers_audio_file ON answers (audio_file_id) WHERE audio_file_id IS NOT NULL;

-- +goose Down
DROP TABLE answers, draft_exercises, exercises, submissions, assignments, memberships, classes;
