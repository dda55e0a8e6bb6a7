package userdata_test

import (
	"maps"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/userdata"
	"tongzhuo/server/test/testapp"
)

// uncascadedTables are the tables that no cascade from users reaches, each with its reason.
var uncascadedTables = map[string]string{
	"goose_db_version":   "migration state",
	"classes":            "students keep their results",
	"assignments":        "students keep their results",
	"assignment_sources": "deleted by closeAndPruneClasses",
	"entry_translations": "dictionary text shared by all users",
}

func listTables(t *testing.T, app *testapp.App) []string {
	tables, err := app.DB.Migrator().GetTables()
	require.NoError(t, err)
	return tables
}

// findTraces returns the tables and the files on disk that hold any of texts.
func findTraces(t *testing.T, app *testapp.App, texts ...string) []string {
	var traces []string
	for _, table := range listTables(t, app) {
		var rows []string
		require.NoError(t, app.DB.Raw("SELECT to_jsonb(entry)::text FROM "+table+" AS entry").Find(&rows).Error)
		if containsAny(strings.Join(rows, "\n"), texts) {
			traces = append(traces, table)
		}
	}
	entries, err := os.ReadDir(app.Config.FileDirectory)
	require.NoError(t, err)
	for _, entry := range entries {
		if containsAny(entry.Name(), texts) {
			traces = append(traces, "disk")
		}
	}
	return traces
}

func containsAny(text string, parts []string) bool {
	return slices.ContainsFunc(parts, func(part string) bool { return strings.Contains(text, part) })
}

func deleteAccount(user *testapp.Client, password string) testapp.Response {
	return user.Send("DELETE", "/account", contract.AccountDeletion{Password: password})
}

func TestEveryTableCascadesFromUsersOrIsAnException(t *testing.T) {
	app := testapp.Start(t)
	ownedQueries, err := userdata.ListOwnedRowQueries(app.DB)
	require.NoError(t, err)

	covered := slices.AppendSeq(slices.Collect(maps.Keys(ownedQueries)), maps.Keys(uncascadedTables))

	uncovered := slices.DeleteFunc(listTables(t, app), func(table string) bool { return slices.Contains(covered, table) })
	assert.Empty(t, uncovered, "a new table needs ON DELETE CASCADE from users or an entry in uncascadedTables")
}

func TestDeletionLeavesNothingOfAStudent(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildComposition())
	student := homework.Student
	result := homework.HandIn(contract.AnswerResponse{Text: testapp.CompositionText})
	recording := student.UploadFile(contract.FileKindAudio, testapp.BuildWAV(2*time.Second))
	texts := []string{student.ID.String(), student.Email, result.Submission.ID.String(), recording.ID.String(), testapp.CompositionText}
	require.Subset(t, findTraces(t, app, texts...), []string{"users", "sessions", "memberships", "submissions", "answers", "files", "disk"})

	deleteAccount(student, testapp.Password).RequireSuccess()

	assert.Empty(t, findTraces(t, app, texts...))
}

func TestDeletionLeavesNothingOfATeacher(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())
	teacher, match := homework.Teacher, testapp.BuildMatch()
	match.PromptAudioID = teacher.UploadFile(contract.FileKindAudio, testapp.BuildWAV(2*time.Second)).ID
	published := teacher.Publish(homework.Class, match)
	homework.Student.HandIn(published, contract.AnswerResponse{Matches: []string{"two", "one", "three", "four"}})
	homework.Student.Send("GET", "/review-cards", nil).RequireSuccess()
	match.Pairs[0].LeftImageID = teacher.UploadFile(contract.FileKindImage, testapp.BuildPNG(40, 40)).ID
	const material = "the teacher's lesson text"
	require.NoError(t, app.DB.Exec("INSERT INTO assignment_sources VALUES (?, 'ai', '[]', ?, 1, '[]')", published.Assignment.ID, material).Error)
	texts := []string{
		teacher.ID.String(), teacher.Email, material, match.Pairs[0].LeftImageID.String(), match.PromptAudioID.String(),
		teacher.CreateDraft(homework.Class, match).Assignment.ID.String(), teacher.CreateClass().ID.String(),
	}
	require.Subset(t, findTraces(t, app, texts...), []string{"users", "classes", "assignments", "exercises", "review_cards", "files", "disk"})

	deleteAccount(teacher, testapp.Password).RequireSuccess()

	assert.Empty(t, findTraces(t, app, texts...))
}

func TestStudentsKeepTheirResultsWhenTheTeacherIsDeleted(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	before := homework.HandIn(testapp.ChooseOption(0))

	deleteAccount(homework.Teacher, testapp.Password).RequireSuccess()

	after := homework.Student.GetSubmission(before.Submission.ID)
	assert.Equal(t, []any{new(100), before.Exercises, before.Answers}, []any{after.Submission.TotalScore, after.Exercises, after.Answers})
}

func TestResultsKeepPicturesAndSynthesizedAudioWhenTheTeacherIsDeleted(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	teacher, match := homework.Teacher, testapp.BuildMatch()
	match.Pairs[0].LeftImageID = teacher.UploadFile(contract.FileKindImage, testapp.BuildPNG(40, 40)).ID
	match.PromptAudioID = testapp.Call[contract.StoredFile](teacher, "POST", "/ai/synthesis", map[string]string{"text": "一二三四"}).ID
	id := homework.Student.HandIn(teacher.Publish(homework.Class, match)).Submission.ID

	deleteAccount(teacher, testapp.Password).RequireSuccess()

	kept := homework.Student.GetSubmission(id).Exercises[0]
	homework.Student.Send("GET", kept.Pairs[0].LeftImageURL, nil).RequireSuccess()
	homework.Student.Send("GET", kept.PromptAudioURL, nil).RequireSuccess()
}

func TestDeletingATeacherClosesTheClass(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())

	deleteAccount(homework.Teacher, testapp.Password).RequireSuccess()

	app.CreateStudent().Send("POST", "/classes/join", contract.JoinRequest{Code: homework.Class.JoinCode}).
		RequireError(http.StatusConflict, "class_closed")
}

func leaveClass(student *testapp.Client, class contract.Class) {
	student.Send("DELETE", "/classes/"+class.ID.String()+"/membership", nil).RequireSuccess()
}

func TestDeletedTeachersClassGoesWhenItsLastStudentLeaves(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())
	classmate := app.CreateStudent()
	classmate.JoinClass(homework.Class)
	deleteAccount(homework.Teacher, testapp.Password).RequireSuccess()
	leaveClass(classmate, homework.Class)
	require.NotEmpty(t, findTraces(t, app, homework.Class.ID.String()))

	leaveClass(homework.Student, homework.Class)

	assert.Empty(t, findTraces(t, app, homework.Class.ID.String(), homework.Assignment.ID.String()))
}

func TestStudentWhoLeavesADeletedTeachersClassKeepsTheirResults(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	id := homework.HandIn(testapp.ChooseOption(0)).Submission.ID
	deleteAccount(homework.Teacher, testapp.Password).RequireSuccess()

	leaveClass(homework.Student, homework.Class)

	assert.Equal(t, new(100), homework.Student.GetSubmission(id).Submission.TotalScore)
}

func TestDeletedTeachersClassGoesWithTheLastAccountThatHasResultsInIt(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())
	homework.HandIn(testapp.ChooseOption(0))
	deleteAccount(homework.Teacher, testapp.Password).RequireSuccess()

	deleteAccount(homework.Student, testapp.Password).RequireSuccess()

	assert.Empty(t, findTraces(t, app, homework.Class.ID.String(), homework.Assignment.ID.String()))
}

func TestDeletionKeepsAnotherUsersFile(t *testing.T) {
	app := testapp.Start(t)
	photo := app.CreateTeacher().UploadFile(contract.FileKindImage, testapp.BuildPNG(40, 40))

	deleteAccount(app.CreateTeacher(), testapp.Password).RequireSuccess()

	assert.ElementsMatch(t, []string{"files", "disk"}, findTraces(t, app, photo.ID.String()))
}

func TestDeletionRefusesAWrongPassword(t *testing.T) {
	student := testapp.Start(t).CreateStudent()

	deleteAccount(student, "not the password").RequireError(http.StatusBadRequest, "wrong_password")

	student.Send("GET", "/me", nil).RequireSuccess()
}
