package api_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/events"
	"tongzhuo/server/test/testapp"
)

const closeCodeUnauthorized = 4401

func TestStudentHearsOfPublishedAssignment(t *testing.T) {
	t.Parallel()
	app := testapp.Start(t)
	teacher, student := app.CreateTeacher(), app.CreateStudent()
	class := teacher.CreateClass()
	student.JoinClass(class)
	stream := student.OpenEvents()

	published := teacher.Publish(class, testapp.BuildChoice())

	assert.Equal(t, published.Assignment.ID, stream.WaitFor(events.Published).AssignmentID)
}

func TestTeacherHearsOfHandedInWork(t *testing.T) {
	t.Parallel()
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	stream := homework.Teacher.OpenEvents()

	result := homework.HandIn(testapp.ChooseOption(0))

	assert.Equal(t, result.Submission.ID, stream.WaitFor(events.HandedIn).SubmissionID)
}

func TestStudentOnAnotherInstanceHearsOfReturnedWork(t *testing.T) {
	t.Parallel()
	first := testapp.Start(t)
	second := first.StartSibling()
	homework := first.CreateHomework(testapp.BuildChoice())
	id := homework.HandIn(testapp.ChooseOption(0)).Submission.ID
	stream := second.DialEvents(homework.Student.Token)
	stream.WaitFor(events.Ready)

	homework.Teacher.Send("PUT", "/submissions/"+id.String()+"/review", contract.Review{TeacherScore: new(90)}).RequireSuccess()

	assert.Equal(t, id, stream.WaitFor(events.Returned).SubmissionID)
}

func TestEventsRefuseAnInvalidToken(t *testing.T) {
	t.Parallel()

	_, err := testapp.Start(t).DialEvents("invalid").Read()

	assert.True(t, websocket.IsCloseError(err, closeCodeUnauthorized), "error: %v", err)
}

func TestEventsStopAfterLogout(t *testing.T) {
	t.Parallel()
	app := testapp.Start(t)
	teacher, student := app.CreateTeacher(), app.CreateStudent()
	class := teacher.CreateClass()
	student.JoinClass(class)
	stream := student.OpenEvents()
	student.Send("POST", "/auth/logout", nil).RequireSuccess()

	teacher.Publish(class, testapp.BuildChoice())

	_, err := stream.Read()
	assert.True(t, websocket.IsCloseError(err, closeCodeUnauthorized), "error: %v", err)
}

func TestEventsRefuseAPlainRequest(t *testing.T) {
	t.Parallel()

	testapp.Start(t).NewAnonymous().Send("GET", "/events", nil).RequireError(http.StatusBadRequest, "invalid_request")
}
