package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func TestInvalidRequestNamesItsField(t *testing.T) {
	teacher := testapp.Start(t).CreateTeacher()
	assignmentPath := "/assignments/" + uuid.NewString()
	for _, test := range []struct {
		method, path string
		body         any
		field, code  string
	}{
		{"POST", "/classes", nil, "body", "required"},
		{"POST", "/classes", `{"name": `, "body", "invalid"},
		{"POST", "/classes", `[]`, "body", "invalid"},
		{"POST", "/classes", `{}`, "name", "required"},
		{"POST", "/classes", `{"name": 7}`, "name", "invalid"},
		{"POST", "/classes", `{"name": "a\u0000b"}`, "name", "invalid"},
		{"POST", "/classes", `{"name": "` + strings.Repeat("班", 81) + `"}`, "name", "too_long"},
		{"GET", "/classes/7", nil, "id", "invalid"},
		{"GET", "/classes?limit=101", nil, "limit", "out_of_range"},
		{"GET", "/classes?cursor=nonsense", nil, "cursor", "invalid"},
		{"GET", "/exercises?query=%00", nil, "query", "invalid"},
		{"GET", "/exercises?query=%FF", nil, "query", "invalid"},
		{"PATCH", assignmentPath, `{"dueAt": "2027-02-30T10:00:00Z"}`, "dueAt", "invalid"},
		{"PATCH", assignmentPath, `{"dueAt": "9999-12-31T23:59:59-12:00"}`, "dueAt", "invalid"},
		{"PATCH", assignmentPath, `{"exerciseIds": ["7"]}`, "exerciseIds.0", "invalid"},
		{"PUT", "/submissions/" + uuid.NewString() + "/review", `{"teacherScore": 101}`, "teacherScore", "out_of_range"},
		{"POST", "/exercises", `{"type": "choice", "skill": "read", "prompt": "?", "answer": {"optionIndex": 1e30}}`, "answer.optionIndex", "invalid"},
	} {
		teacher.Send(test.method, test.path, test.body).RequireFieldError(test.field, test.code)
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	teacher := testapp.Start(t).CreateTeacher()

	response := teacher.Send("POST", "/classes", contract.ClassInput{Name: strings.Repeat("a", 1<<20)})

	response.RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestEmptyListIsAnArray(t *testing.T) {
	response := testapp.Start(t).CreateStudent().Send("GET", "/assignments", nil)

	assert.JSONEq(t, `{"items": []}`, string(response.Body))
}

func sendFailingWrite(t *testing.T, app *testapp.App) testapp.Response {
	require.NoError(t, app.DB.Exec("ALTER TABLE classes ADD CONSTRAINT injected_fault CHECK (false)").Error)
	return app.CreateTeacher().Send("POST", "/classes", contract.ClassInput{Name: "private class name"})
}

func TestDatabaseErrorTextStaysOutOfTheResponse(t *testing.T) {
	response := sendFailingWrite(t, testapp.Start(t))

	assert.JSONEq(t, `{"code": "internal", "message": "the server could not complete the request"}`, string(response.Body))
}

func TestStatementValuesStayOutOfTheLog(t *testing.T) {
	app := testapp.Start(t)

	sendFailingWrite(t, app)

	assert.Contains(t, app.ReadLogs(), "request failed")
	assert.NotContains(t, app.ReadLogs(), "private class name")
}

func TestCredentialsAndSignaturesStayOutOfTheLog(t *testing.T) {
	app := testapp.Start(t)
	teacher := app.CreateTeacher()
	file := teacher.UploadFile(contract.FileKindImage, testapp.BuildPNG(2, 2))

	teacher.Send("GET", file.URL, nil).RequireSuccess()

	for _, secret := range []string{testapp.Password, teacher.Token, teacher.Email, "signature="} {
		assert.NotContains(t, app.ReadLogs(), secret)
	}
}
