package submission_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
	"tongzhuo/server/test/testapp"
)

func buildPath(submissionID uuid.UUID, action string) string {
	return "/submissions/" + submissionID.String() + "/" + action
}

func closeAssignment(homework testapp.Homework) {
	homework.Teacher.Send("POST", "/assignments/"+homework.Assignment.ID.String()+"/close", nil).RequireSuccess()
}

func TestThreeOfFourCorrectTotals75(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(slices.Repeat([]contract.ExerciseContent{testapp.BuildChoice()}, 4)...)
	right, wrong := testapp.ChooseOption(0), testapp.ChooseOption(1)

	result := homework.HandIn(right, right, wrong, right)

	assert.Equal(t, contract.SubmissionStateMarked, result.Submission.State)
	assert.Equal(t, new(75), result.Submission.TotalScore)
}

func TestUnansweredExerciseScoresZero(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice(), testapp.BuildComposition())

	assert.Equal(t, new(50), homework.HandIn(testapp.ChooseOption(0)).Submission.TotalScore)
}

func TestFirstCheckIsFinal(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	attempt := homework.Student.StartSubmission(homework.Assignment.ID)
	homework.Student.SendAnswer(attempt.ID, homework.ExerciseIds[0], testapp.ChooseOption(1)).RequireSuccess()

	assert.Equal(t, new(0), homework.HandIn(testapp.ChooseOption(0)).Submission.TotalScore)
}

func TestOpenAnswerCanBeReplacedUntilSubmit(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildComposition())
	attempt := homework.Student.StartSubmission(homework.Assignment.ID)
	homework.Student.SendAnswer(attempt.ID, homework.ExerciseIds[0], contract.AnswerResponse{Text: testapp.CompositionText}).RequireSuccess()

	result := homework.HandIn(contract.AnswerResponse{Text: testapp.CompositionText + "再见！"})

	assert.Equal(t, testapp.CompositionText+"再见！", result.Answers[0].Response.Text)
}

func TestAnswerReplayedAfterSubmitSucceeds(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildComposition())
	response := contract.AnswerResponse{Text: testapp.CompositionText}
	result := homework.HandIn(response)

	homework.Student.SendAnswer(result.Submission.ID, homework.ExerciseIds[0], response).RequireSuccess()
}

func TestDifferentAnswerAfterSubmitIsRefused(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	result := homework.HandIn()

	response := homework.Student.SendAnswer(result.Submission.ID, homework.ExerciseIds[0], testapp.ChooseOption(0))

	response.RequireError(http.StatusConflict, "already_submitted")
}

func TestAnswerToAnotherAssignmentsExerciseIsRefused(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	other := homework.Teacher.Publish(homework.Class, testapp.BuildChoice())
	attempt := homework.Student.StartSubmission(homework.Assignment.ID)

	homework.Student.SendAnswer(attempt.ID, other.ExerciseIds[0], testapp.ChooseOption(0)).RequireError(http.StatusNotFound, "not_found")
}

func TestSecondSubmitChangesNothing(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	first := homework.HandIn(testapp.ChooseOption(0))

	assert.Equal(t, first, homework.Student.Submit(first.Submission.ID))
}

func TestConcurrentSubmitsGiveOneSubmission(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice(), testapp.BuildMatch())
	results := make([]contract.SubmissionDetail, 8)

	var running sync.WaitGroup
	for index := range results {
		running.Go(func() { results[index] = homework.HandIn(testapp.ChooseOption(0)) })
	}
	running.Wait()

	var submissionCount int64
	require.NoError(t, app.DB.Model(&model.Submission{}).Count(&submissionCount).Error)
	assert.EqualValues(t, 1, submissionCount)
	assert.Equal(t, slices.Repeat(results[:1], len(results)), results)
}

func TestStartWithAnotherStudentsIDIsRefused(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())
	start := contract.SubmissionStart{ID: homework.HandIn().Submission.ID, AssignmentID: homework.Assignment.ID}
	classmate := app.CreateStudent()
	classmate.JoinClass(homework.Class)

	classmate.Send("POST", "/submissions", start).RequireError(http.StatusConflict, "id_conflict")
}

func TestClassmateCannotReadASubmission(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())
	classmate := app.CreateStudent()
	classmate.JoinClass(homework.Class)

	classmate.Send("GET", "/submissions/"+homework.HandIn().Submission.ID.String(), nil).RequireError(http.StatusNotFound, "not_found")
}

func TestSubmitBeforeTheDueDateIsNotLate(t *testing.T) {
	assert.False(t, testapp.Start(t).CreateHomework(testapp.BuildChoice()).HandIn().Submission.IsLate)
}

func TestLateFollowsTheServersClockAndNotTheDevices(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())
	attempt := homework.Student.StartSubmission(homework.Assignment.ID)
	finishedAt := app.Now()
	app.AdvanceClock(25 * time.Hour)

	result := testapp.Call[contract.SubmissionDetail](homework.Student, "POST", buildPath(attempt.ID, "submit"), contract.SubmitRequest{FinishedAt: finishedAt})

	assert.True(t, result.Submission.IsLate)
	assert.WithinDuration(t, finishedAt, result.Submission.FinishedAt, time.Millisecond)
}

func TestClosedAssignmentRefusesANewAttempt(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	closeAssignment(homework)

	response := homework.Student.Send("POST", "/submissions", contract.SubmissionStart{ID: uuid.New(), AssignmentID: homework.Assignment.ID})

	response.RequireError(http.StatusConflict, "assignment_closed")
}

func TestClosedAssignmentRefusesSubmit(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	attempt := homework.Student.StartSubmission(homework.Assignment.ID)
	closeAssignment(homework)

	homework.Student.Send("POST", buildPath(attempt.ID, "submit"), contract.SubmitRequest{}).RequireError(http.StatusConflict, "assignment_closed")
}

func TestPlacementShowsNeitherKeysNorScoresWhileInProgress(t *testing.T) {
	app := testapp.Start(t)
	student := app.CreateStudent()
	set := submission.OwnSet{ID: uuid.New(), StudentID: student.ID, Kind: contract.SubmissionKindPlacement, Exercises: []contract.ExerciseContent{
		testapp.BuildChoice(), testapp.BuildOrder(contract.WordOrder{"我", "喝", "茶"}),
	}}
	require.NoError(t, app.Services.Submissions.CreateOwnSet(app.DB, set))
	student.SendAnswer(set.ID, student.GetSubmission(set.ID).Exercises[0].ID, testapp.ChooseOption(0)).RequireSuccess()

	body := string(student.Send("GET", "/submissions/"+set.ID.String(), nil).RequireSuccess().Body)

	for _, revealingText := range []string{`"answer"`, `"autoScore"`, "我喝茶", `"我","喝","茶"`} {
		assert.NotContains(t, body, revealingText)
	}
}
