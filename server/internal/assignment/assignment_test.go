package assignment_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func buildPath(detail contract.AssignmentDetail) string {
	return "/assignments/" + detail.Assignment.ID.String()
}

func TestStudentDoesNotSeeDraft(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())

	draft := homework.Teacher.CreateDraft(homework.Class, testapp.BuildChoice())

	homework.Student.Send("GET", buildPath(draft), nil).RequireError(http.StatusNotFound, "not_found")
	assert.Len(t, testapp.Call[contract.HomeworkPage](homework.Student, "GET", "/assignments", nil).Items, 1)
}

func TestDraftKeepsTheOrderOfItsExercises(t *testing.T) {
	teacher := testapp.Start(t).CreateTeacher()
	draft := teacher.CreateDraft(teacher.CreateClass(), testapp.BuildChoice(), testapp.BuildMatch())
	reversed := []uuid.UUID{draft.ExerciseIds[1], draft.ExerciseIds[0]}

	updated := testapp.Call[contract.AssignmentDetail](teacher, "PATCH", buildPath(draft), contract.AssignmentUpdate{ExerciseIds: reversed})

	assert.Equal(t, reversed, updated.ExerciseIds)
}

func TestDraftCannotUseAnotherTeachersExercise(t *testing.T) {
	app := testapp.Start(t)
	teacher := app.CreateTeacher()
	update := contract.AssignmentUpdate{ExerciseIds: []uuid.UUID{app.CreateTeacher().CreateExercise(testapp.BuildChoice()).ID}}

	teacher.Send("PATCH", buildPath(teacher.CreateDraft(teacher.CreateClass())), update).RequireFieldError("exerciseIds.0", "invalid")
}

func TestEmptyDraftCannotBePublished(t *testing.T) {
	teacher := testapp.Start(t).CreateTeacher()

	teacher.Send("POST", buildPath(teacher.CreateDraft(teacher.CreateClass()))+"/publish", nil).RequireFieldError("exerciseIds", "too_short")
}

func TestLibraryChangesLeavePublishedAssignmentAsItIs(t *testing.T) {
	teacher := testapp.Start(t).CreateTeacher()
	draft := teacher.CreateDraft(teacher.CreateClass(), testapp.BuildChoice(), testapp.BuildMatch())
	published := testapp.Call[contract.AssignmentDetail](teacher, "POST", buildPath(draft)+"/publish", nil)

	teacher.Send("PUT", "/exercises/"+draft.ExerciseIds[0].String(), testapp.BuildComposition()).RequireSuccess()
	teacher.Send("DELETE", "/exercises/"+draft.ExerciseIds[1].String(), nil).RequireSuccess()

	assert.Equal(t, published, testapp.Call[contract.AssignmentDetail](teacher, "GET", buildPath(draft), nil))
}

func TestPublishedAssignmentKeepsItsExercises(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())

	response := homework.Teacher.Send("PATCH", buildPath(homework.AssignmentDetail), `{"exerciseIds": []}`)

	response.RequireError(http.StatusConflict, "assignment_published")
}

func TestHomeworkPagesListOpenWorkByDueDateThenDoneWorkLatestFirst(t *testing.T) {
	app := testapp.Start(t)
	teacher, student := app.CreateTeacher(), app.CreateStudent()
	class := teacher.CreateClass()
	student.JoinClass(class)
	var byDueDate []uuid.UUID
	for index := range 5 {
		assignment := teacher.Publish(class, testapp.BuildChoice())
		byDueDate = append(byDueDate, assignment.Assignment.ID)
		if index%2 == 1 {
			student.HandIn(assignment)
		}
		app.AdvanceClock(time.Hour)
	}

	var listed []uuid.UUID
	for cursor := ""; ; {
		page := testapp.Call[contract.HomeworkPage](student, "GET", "/assignments?limit=2"+cursor, nil)
		for _, item := range page.Items {
			listed = append(listed, item.Assignment.ID)
		}
		if page.NextCursor == "" {
			break
		}
		cursor = "&cursor=" + url.QueryEscape(page.NextCursor)
	}

	assert.Equal(t, []uuid.UUID{byDueDate[0], byDueDate[2], byDueDate[4], byDueDate[3], byDueDate[1]}, listed)
}

func TestHomeworkListCarriesTheAttempt(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice(), testapp.BuildChoice())
	result := homework.HandIn(testapp.ChooseOption(0), testapp.ChooseOption(1))

	page := testapp.Call[contract.HomeworkPage](homework.Student, "GET", "/assignments", nil)

	assert.Equal(t, []contract.HomeworkItem{{Assignment: homework.Assignment, Submission: &result.Submission}}, page.Items)
}

func TestHomeworkListKeepsEachAttemptWithItsAssignment(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	correct := homework.HandIn(testapp.ChooseOption(0))
	second := homework.Teacher.Publish(homework.Class, testapp.BuildChoice())
	wrong := homework.Student.HandIn(second, testapp.ChooseOption(1))
	unstarted := homework.Teacher.Publish(homework.Class, testapp.BuildChoice())

	page := testapp.Call[contract.HomeworkPage](homework.Student, "GET", "/assignments", nil)

	assert.ElementsMatch(t, []contract.HomeworkItem{
		{Assignment: homework.Assignment, Submission: &correct.Submission},
		{Assignment: second.Assignment, Submission: &wrong.Submission},
		{Assignment: unstarted.Assignment},
	}, page.Items)
}

func TestClassAssignmentsCountHandedInWork(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())
	homework.HandIn(testapp.ChooseOption(0))
	classmate := app.CreateStudent()
	classmate.JoinClass(homework.Class)
	classmate.StartSubmission(homework.Assignment.ID)

	page := testapp.Call[contract.AssignmentProgressPage](homework.Teacher, "GET", "/classes/"+homework.Class.ID.String()+"/assignments", nil)

	expected := contract.AssignmentProgress{Assignment: homework.Assignment, StudentCount: 2, HandedInCount: 1, ToReviewCount: 1, MeanScore: new(100)}
	assert.Equal(t, []contract.AssignmentProgress{expected}, page.Items)
}
