package insights_test

import (
	"errors"
	"io"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

// createLargeClass publishes assignments of 20 items that every student has handed in, a fifth of the answers wrong.
func createLargeClass(t testing.TB, app *testapp.App, studentCount, assignmentCount int) testapp.Homework {
	homework := app.CreateHomework(slices.Repeat([]contract.ExerciseContent{testapp.BuildChoice()}, 20)...)
	arguments := map[string]any{"class": homework.Class.ID, "first": homework.Assignment.ID, "students": studentCount - 1, "assignments": assignmentCount - 1}
	for _, statement := range []string{
		`WITH added AS (
			INSERT INTO users (id, email, password_hash, role, display_name, ui_language, time_zone, created_at)
			SELECT gen_random_uuid(), gen_random_uuid() || '@example.com', '', 'student', 'Student ' || n, 'en', 'UTC', now()
			FROM generate_series(1, CAST(@students AS integer)) AS n RETURNING id)
		INSERT INTO memberships SELECT @class, id, now() FROM added`,
		`WITH added AS (
			INSERT INTO assignments (id, class_id, title, due_at, status, exercise_count, main_type, main_skill, created_at)
			SELECT gen_random_uuid(), @class, 'Lesson ' || n, now() - n * interval '1 day', 'published', 20, 'choice', 'read', now()
			FROM generate_series(1, CAST(@assignments AS integer)) AS n RETURNING id)
		INSERT INTO exercises (id, assignment_id, position, content, search_text, created_at)
		SELECT gen_random_uuid(), added.id, position, content, '', now() FROM added, exercises WHERE exercises.assignment_id = @first`,
		`INSERT INTO submissions (id, kind, assignment_id, student_id, title, state, attempt_number, is_superseded, answered_count,
			started_at, submitted_at, total_score, teacher_comment)
		SELECT gen_random_uuid(), 'homework', assignments.id, student_id, '', 'marked', 1, false, 20, now(), now(), 80, ''
		FROM assignments JOIN memberships USING (class_id) WHERE class_id = @class ORDER BY due_at`,
		`INSERT INTO answers (id, submission_id, exercise_id, response, auto_score, findings, state, attempt_count, updated_at)
		SELECT gen_random_uuid(), submission_id, exercise_id, jsonb_build_object('optionIndex', is_wrong::integer), 100 * (NOT is_wrong)::integer,
			CASE WHEN is_wrong THEN jsonb_build_array(jsonb_build_object('kind', 'word', 'expected', word, 'word', word)) END, 'scored', 0, now()
		FROM (SELECT submissions.id AS submission_id, exercises.id AS exercise_id, random() < 0.2 AS is_wrong, chr(20000 + position) AS word
			FROM submissions JOIN exercises USING (assignment_id) JOIN assignments ON assignments.id = assignment_id
			WHERE class_id = @class) AS drawn`,
	} {
		require.NoError(t, app.DB.Exec(statement, arguments).Error)
	}
	require.NoError(t, app.DB.Exec("ANALYZE").Error)
	return homework
}

func listInsightPaths(homework testapp.Homework) map[string]string {
	classPath := "/classes/" + homework.Class.ID.String()
	return map[string]string{
		"class":      classPath + "/insights",
		"gradebook":  classPath + "/gradebook",
		"export":     classPath + "/gradebook.xlsx",
		"assignment": "/assignments/" + homework.Assignment.ID.String() + "/insights",
	}
}

func TestQueryCountDoesNotGrowWithTheClass(t *testing.T) {
	app := testapp.Start(t)
	small, large := createLargeClass(t, app, 2, 2), createLargeClass(t, app, 20, 8)
	var queryCount atomic.Int64
	require.NoError(t, app.DB.Callback().Query().Register("count", func(*gorm.DB) { queryCount.Add(1) }))
	countQueries := func(homework testapp.Homework, name string) int64 {
		queryCount.Store(0)
		homework.Teacher.Send("GET", listInsightPaths(homework)[name], nil).RequireSuccess()
		return queryCount.Load()
	}

	for name := range listInsightPaths(small) {
		assert.Equal(t, countQueries(small, name), countQueries(large, name), name)
	}
}

// BenchmarkLargeClass reads a class of 500 students and 100 assignments: one million answers.
func BenchmarkLargeClass(b *testing.B) {
	homework := createLargeClass(b, testapp.Start(b), 500, 100)
	for name, path := range listInsightPaths(homework) {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				response, err := http.DefaultClient.Do(homework.Teacher.NewRequest("GET", path, nil))
				require.NoError(b, err)
				_, err = io.Copy(io.Discard, response.Body)
				require.NoError(b, errors.Join(err, response.Body.Close()))
				require.Equal(b, http.StatusOK, response.StatusCode)
			}
		})
	}
}
