package classroom_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func TestJoinCodesAvoidAmbiguousCharacters(t *testing.T) {
	teacher := testapp.Start(t).CreateTeacher()
	for range 30 {
		assert.Regexp(t, `^[A-HJ-NP-Z2-9]{6}$`, teacher.CreateClass().JoinCode)
	}
}

func TestJoinClassAcceptsLowerCaseAndSpaces(t *testing.T) {
	app := testapp.Start(t)
	class := app.CreateTeacher().CreateClass()
	typed := " " + strings.ToLower(class.JoinCode[:3]+" "+class.JoinCode[3:]) + "\n"

	joined := testapp.Call[contract.Class](app.CreateStudent(), "POST", "/classes/join", contract.JoinRequest{Code: typed})

	assert.Equal(t, class.ID, joined.ID)
}

func TestJoinClassRejectsUnknownCode(t *testing.T) {
	student := testapp.Start(t).CreateStudent()

	student.Send("POST", "/classes/join", contract.JoinRequest{Code: "AAAAAA"}).RequireError(http.StatusNotFound, "invalid_join_code")
}

func TestJoinClassTwiceAddsOneMembership(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())

	joined := testapp.Call[contract.Class](homework.Student, "POST", "/classes/join", contract.JoinRequest{Code: homework.Class.JoinCode})

	assert.Equal(t, 1, joined.StudentCount)
}

func TestJoinClassRejectsClosedClass(t *testing.T) {
	app := testapp.Start(t)
	teacher := app.CreateTeacher()
	class := teacher.CreateClass()
	teacher.Send("POST", "/classes/"+class.ID.String()+"/close", nil).RequireSuccess()

	app.CreateStudent().Send("POST", "/classes/join", contract.JoinRequest{Code: class.JoinCode}).RequireError(http.StatusConflict, "class_closed")
}

func TestJoinClassRejectsFullClass(t *testing.T) {
	app := testapp.Start(t)
	class := app.CreateTeacher().CreateClass()
	require.NoError(t, app.DB.Exec(`
		WITH students AS (
			INSERT INTO users (id, email, password_hash, role, display_name, ui_language, time_zone, created_at)
			SELECT gen_random_uuid(), n || '@example.com', '', 'student', 'Student', 'en', 'UTC', now() FROM generate_series(1, ?::integer) AS n
			RETURNING id)
		INSERT INTO memberships SELECT ?, id, now() FROM students`, classroom.MaxStudents, class.ID).Error)

	app.CreateStudent().Send("POST", "/classes/join", contract.JoinRequest{Code: class.JoinCode}).RequireError(http.StatusConflict, "class_full")
}

func TestJoinClassLimitsGuesses(t *testing.T) {
	student := testapp.Start(t).CreateStudent()
	guess := contract.JoinRequest{Code: "AAAAAA"}
	for range 20 {
		student.Send("POST", "/classes/join", guess)
	}

	student.Send("POST", "/classes/join", guess).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestReplacedJoinCodeStopsWorking(t *testing.T) {
	app := testapp.Start(t)
	teacher := app.CreateTeacher()
	class := teacher.CreateClass()

	teacher.Send("POST", "/classes/"+class.ID.String()+"/join-code", nil).RequireSuccess()

	app.CreateStudent().Send("POST", "/classes/join", contract.JoinRequest{Code: class.JoinCode}).RequireError(http.StatusNotFound, "invalid_join_code")
}

func TestStudentDoesNotSeeTheJoinCode(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())

	page := testapp.Call[contract.ClassPage](homework.Student, "GET", "/classes", nil)

	assert.Empty(t, page.Items[0].JoinCode)
}

func TestRemovedStudentNoLongerSeesHomework(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())

	homework.Teacher.Send("DELETE", fmt.Sprintf("/classes/%s/students/%s", homework.Class.ID, homework.Student.ID), nil).RequireSuccess()

	assert.Empty(t, testapp.Call[contract.HomeworkPage](homework.Student, "GET", "/assignments", nil).Items)
}

func TestStudentKeepsResultsAfterLeaving(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	result := homework.HandIn(testapp.ChooseOption(0))

	homework.Student.Send("DELETE", "/classes/"+homework.Class.ID.String()+"/membership", nil).RequireSuccess()

	assert.Equal(t, new(100), homework.Student.GetSubmission(result.Submission.ID).Submission.TotalScore)
}

func TestCloseClassClosesItsAssignments(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())

	homework.Teacher.Send("POST", "/classes/"+homework.Class.ID.String()+"/close", nil).RequireSuccess()

	page := testapp.Call[contract.HomeworkPage](homework.Student, "GET", "/assignments", nil)
	assert.Equal(t, contract.AssignmentStatusClosed, page.Items[0].Assignment.Status)
}
