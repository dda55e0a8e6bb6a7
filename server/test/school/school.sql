-- Fills an empty database. Classes have 25 students and each teacher has four. Per week, a class
-- gets one assignment of 16 exercises and each student hands it in, saves words, reads aloud,
-- translates and chats; a practice set follows every eighth week. Week 0 is still open.
-- Ids are hashes of row numbers, which scatters them as random UUIDs are scattered.

CREATE TEMPORARY TABLE students ON COMMIT DROP AS
SELECT n, md5('student' || n)::uuid AS id, md5('class' || n / 25)::uuid AS class_id
FROM generate_series(0, current_setting('school.student_count')::integer - 1) AS n;

CREATE TEMPORARY TABLE weeks ON COMMIT DROP AS
SELECT week, now() + interval '1 day' - week * interval '9 days' AS due_at
FROM generate_series(0, current_setting('school.week_count')::integer) AS week;

CREATE TEMPORARY TABLE student_weeks ON COMMIT DROP AS
SELECT students.*, week, due_at AS at, md5(id::text || week)::uuid AS row_id FROM weeks, students WHERE week > 0 ORDER BY week DESC, n;

CREATE TEMPORARY TABLE templates ON COMMIT DROP AS
SELECT position, CASE
    WHEN position = 15 THEN '{"type": "composition", "skill": "write", "prompt": "Write about your weekend."}'
    ELSE jsonb_build_object('type', 'choice', 'skill', (ARRAY['read', 'listen'])[position % 2 + 1], 'prompt', 'Choose the best reply.',
        'referenceText', (ARRAY['你周末打算去哪儿？', '这件衣服多少钱？', '请问，银行怎么走？'])[position % 3 + 1],
        'options', '["我想去图书馆看书。", "一百五十块。", "一直往前走就到了。"]'::jsonb, 'answer', jsonb_build_object('optionIndex', position % 3))
    END AS content
FROM generate_series(0, 15) AS position;

INSERT INTO users (id, email, password_hash, role, display_name, ui_language, time_zone, level, created_at)
SELECT id, 'student' || n || '@example.com', current_setting('school.password_hash'), 'student', 'Student ' || n, 'en', 'UTC', 2, now() FROM students
UNION ALL
SELECT md5('teacher' || n / 100)::uuid, 'teacher' || n / 100 || '@example.com', current_setting('school.password_hash'), 'teacher', 'Teacher', 'en', 'UTC', NULL, now()
FROM students WHERE n % 100 = 0;

INSERT INTO sessions SELECT gen_random_uuid(), id, now(), now() + interval '90 days' FROM users;

INSERT INTO classes
SELECT class_id, md5('teacher' || n / 100)::uuid, 'Class ' || n / 25, translate(lpad((n / 25)::text, 6, '0'), '01', 'AB'), false, now()
FROM students WHERE n % 25 = 0;

INSERT INTO memberships SELECT class_id, id, now() FROM students;

INSERT INTO assignments
SELECT md5('assignment' || classes.id || week)::uuid, classes.id, 'Lesson ' || week, due_at, 'published', 16, 'choice', 'read', due_at - interval '7 days'
FROM weeks, classes ORDER BY week DESC;

INSERT INTO submissions (id, kind, assignment_id, student_id, title, state, attempt_number, is_superseded, answered_count,
    started_at, submitted_at, finished_at, total_score, teacher_comment)
SELECT row_id, 'homework', md5('assignment' || class_id || week)::uuid, id, '', 'returned', 1, false, 16, at, at, at, 90, '' FROM student_weeks
UNION ALL
SELECT md5('practice' || row_id)::uuid, 'practice', NULL, id, 'Practice', 'marked', 1, false, 10, at, at, at, 90, '' FROM student_weeks WHERE week % 8 = 0;

INSERT INTO exercises (id, owner_id, assignment_id, submission_id, position, content, search_text, created_at)
SELECT gen_random_uuid(), NULL::uuid, id, NULL::uuid, position, content, '', created_at FROM assignments, templates
UNION ALL
SELECT gen_random_uuid(), users.id, NULL, NULL, 0, content, lower(content ->> 'prompt'), due_at FROM users, weeks, templates WHERE role = 'teacher'
UNION ALL
SELECT gen_random_uuid(), NULL, NULL, id, position, content, '', started_at FROM submissions, templates WHERE kind = 'practice' AND position < 10;

ANALYZE submissions, exercises;

-- Loading millions of answers is several times faster with their indexes and foreign keys added afterwards.
CREATE TEMPORARY TABLE deferred_definitions ON COMMIT DROP AS
SELECT format('ALTER TABLE answers DROP CONSTRAINT %I', conname) AS drop_statement,
    format('ALTER TABLE answers ADD CONSTRAINT %I %s', conname, pg_get_constraintdef(oid)) AS create_statement
FROM pg_constraint WHERE conrelid = 'answers'::regclass AND contype IN ('f', 'u')
UNION ALL
SELECT 'DROP INDEX ' || indexrelid::regclass, pg_get_indexdef(indexrelid) FROM pg_index WHERE indrelid = 'answers'::regclass AND NOT indisunique;

DO $$ DECLARE statement text; BEGIN
    FOR statement IN SELECT drop_statement FROM deferred_definitions LOOP EXECUTE statement; END LOOP;
END $$;

-- One objective answer in ten is wrong.
INSERT INTO answers (id, submission_id, exercise_id, response, auto_score, findings, state, attempt_count, updated_at)
SELECT gen_random_uuid(), submission_id, exercise_id,
    CASE WHEN position = 15 THEN '{"text": "星期六我去了公园，在那里看见了很多老朋友。"}' ELSE jsonb_build_object('optionIndex', (position + is_wrong::integer) % 3) END,
    CASE WHEN is_wrong THEN 0 ELSE 100 END,
    CASE WHEN is_wrong THEN '[{"kind": "word", "expected": "周末", "word": "周末"}]'::jsonb END, 'scored', 0, submitted_at
FROM (
    SELECT submissions.id AS submission_id, exercises.id AS exercise_id, position, submitted_at, position < 15 AND random() < 0.1 AS is_wrong
    FROM submissions JOIN exercises USING (assignment_id)
    UNION ALL
    SELECT submissions.id, exercises.id, position, submitted_at, random() < 0.1 FROM submissions JOIN exercises ON exercises.submission_id = submissions.id
) AS drawn;

DO $$ DECLARE statement text; BEGIN
    FOR statement IN SELECT create_statement FROM deferred_definitions LOOP EXECUTE statement; END LOOP;
END $$;

INSERT INTO collected_answers SELECT id, updated_at FROM answers WHERE findings IS NOT NULL ORDER BY id;

INSERT INTO review_cards (id, user_id, kind, fingerprint, answer_id, content, mistake, due_at, is_removed, created_at)
SELECT gen_random_uuid(), student_id, 'exercise', uuid_send(answers.id), answers.id, content, response, submitted_at, false, submitted_at
FROM answers JOIN submissions ON submissions.id = answers.submission_id JOIN exercises ON exercises.id = exercise_id WHERE findings IS NOT NULL;

INSERT INTO review_times SELECT id, at FROM student_weeks;

-- A word without a meaning gets no review card.
INSERT INTO saved_words SELECT row_id, id, chr(20000 + week), 'yī', '', chr(20000 + week), 'yi', at FROM student_weeks;

INSERT INTO translations SELECT row_id, id, 'Where is the library?', 'en', '图书馆在哪儿？', '', false, 'where is the library?', at FROM student_weeks;

INSERT INTO chat_threads SELECT row_id, id, 'chat', 'When do I use 了?', '', at, at FROM student_weeks WHERE week % 4 = 0;

INSERT INTO chat_messages (id, thread_id, role, text, translation, is_refusal, created_at)
SELECT gen_random_uuid(), id, (ARRAY['user', 'ai'])[turn % 2 + 1], 'When do I use 了?', '', false, created_at + turn * interval '1 minute'
FROM chat_threads, generate_series(0, 3) AS turn;

INSERT INTO speech_assessments SELECT row_id, id, uuid_send(row_id), 'sentence', '{}', at FROM student_weeks WHERE week % 2 = 0;

INSERT INTO scored_syllables
SELECT id, position, user_id, '茶', 'chá', 2, CASE WHEN position = 0 THEN 4 ELSE 2 END, CASE WHEN position = 0 THEN 30 ELSE 90 END,
    'ch', 'ch', 90, 'a', 'a', 90, created_at
FROM speech_assessments, generate_series(0, 4) AS position;
