package userdata_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"maps"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/submission"
	"tongzhuo/server/test/testapp"
)

// downloadExport maps each entry's name to its content.
func downloadExport(t *testing.T, user *testapp.Client) map[string]string {
	body := user.Send("GET", "/account/export", nil).RequireSuccess().Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	entries := map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		entries[file.Name] = string(content)
	}
	return entries
}

func downloadExportText(t *testing.T, user *testapp.Client) string {
	return strings.Join(slices.Collect(maps.Values(downloadExport(t, user))), "\n")
}

func TestExportHoldsAStudentsProfileAndAnswers(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildComposition())
	homework.HandIn(contract.AnswerResponse{Text: testapp.CompositionText})

	entries := downloadExport(t, homework.Student)

	assert.Contains(t, entries["data/users.json"], homework.Student.Email)
	assert.Contains(t, entries["data/answers.json"], testapp.CompositionText)
}

func TestExportHoldsRecordings(t *testing.T) {
	student, audio := testapp.Start(t).CreateStudent(), testapp.BuildWAV(2*time.Second)
	recording := student.UploadFile(contract.FileKindAudio, audio)

	assert.Equal(t, string(audio), downloadExport(t, student)["files/"+recording.ID.String()+".wav"])
}

func TestExportHoldsNoCredentials(t *testing.T) {
	entries := downloadExport(t, testapp.Start(t).CreateStudent())

	assert.NotContains(t, entries["data/users.json"], "password")
	assert.NotContains(t, entries, "data/sessions.json")
}

func TestExportHoldsNothingOfAnotherUser(t *testing.T) {
	app := testapp.Start(t)
	homework, classmate := app.CreateHomework(testapp.BuildComposition()), app.CreateStudent()
	classmate.JoinClass(homework.Class)
	classmate.HandIn(homework.AssignmentDetail, contract.AnswerResponse{Text: testapp.CompositionText})
	homework.HandIn()

	for _, user := range []*testapp.Client{homework.Student, homework.Teacher} {
		assert.False(t, containsAny(downloadExportText(t, user), []string{classmate.ID.String(), testapp.CompositionText}), user.Role)
	}
}

func TestExportWithholdsPlacementItems(t *testing.T) {
	app := testapp.Start(t)
	student := app.CreateStudent()
	err := app.Services.Submissions.CreateOwnSet(app.DB, submission.OwnSet{
		ID: uuid.New(), StudentID: student.ID, Kind: contract.SubmissionKindPlacement, Exercises: []contract.ExerciseContent{testapp.BuildChoice()},
	})
	require.NoError(t, err)

	assert.NotContains(t, downloadExportText(t, student), "optionIndex")
}

func TestExportWithholdsTheRightOptionOfAMissedPlacementItem(t *testing.T) {
	app := testapp.Start(t)
	student, content, id := app.CreateStudent(), testapp.BuildChoice(), uuid.New()
	content.ReferenceText, content.Options = "", []string{"咖啡", "茶"}
	require.NoError(t, app.Services.Submissions.CreateOwnSet(app.DB, submission.OwnSet{
		ID: id, StudentID: student.ID, Kind: contract.SubmissionKindPlacement, Exercises: []contract.ExerciseContent{content},
	}))
	student.SendAnswer(id, student.GetSubmission(id).Exercises[0].ID, testapp.ChooseOption(1)).RequireSuccess()
	student.Submit(id)

	assert.NotContains(t, downloadExport(t, student)["data/answers.json"], "咖啡")
}
