package submission_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/test/testapp"
)

// handInComposition returns a submission in the marking state.
func handInComposition(app *testapp.App) (testapp.Homework, contract.SubmissionDetail) {
	homework := app.CreateHomework(testapp.BuildComposition())
	return homework, homework.HandIn(contract.AnswerResponse{Text: testapp.CompositionText})
}

func TestStudentSeesTheReview(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	id := homework.HandIn(testapp.ChooseOption(0)).Submission.ID

	homework.Teacher.Send("PUT", buildPath(id, "review"), contract.Review{TeacherScore: new(0), TeacherComment: "Copied"}).RequireSuccess()

	seen := homework.Student.GetSubmission(id).Submission
	assert.Equal(t, []any{contract.SubmissionStateReturned, new(0), "Copied"}, []any{seen.State, seen.TeacherScore, seen.TeacherComment})
}

func TestReviewOfAnUnmarkedSubmissionNeedsAScore(t *testing.T) {
	homework, result := handInComposition(testapp.Start(t))

	homework.Teacher.Send("PUT", buildPath(result.Submission.ID, "review"), contract.Review{}).RequireFieldError("teacherScore", "required")
}

func TestLateMarkKeepsTheReview(t *testing.T) {
	app := testapp.Start(t)
	homework, result := handInComposition(app)
	homework.Teacher.Send("PUT", buildPath(result.Submission.ID, "review"), contract.Review{TeacherScore: new(90)}).RequireSuccess()

	require.NoError(t, app.Services.Submissions.CompleteAnswer(t.Context(), result.Answers[0].ID, contract.AnswerFeedback{Overall: 40}))

	seen := homework.Student.GetSubmission(result.Submission.ID).Submission
	assert.Equal(t, []any{contract.SubmissionStateReturned, new(90)}, []any{seen.State, seen.TeacherScore})
}

func TestAnswerIsScoredOnce(t *testing.T) {
	app := testapp.Start(t)
	homework, result := handInComposition(app)

	for _, score := range []int{0, 80} {
		require.NoError(t, app.Services.Submissions.CompleteAnswer(t.Context(), result.Answers[0].ID, contract.AnswerFeedback{Overall: score}))
	}

	assert.Equal(t, new(0), homework.Student.GetSubmission(result.Submission.ID).Submission.TotalScore)
}

func TestRetryPutsAFailedSubmissionBackInMarking(t *testing.T) {
	app := testapp.Start(t)
	homework, result := handInComposition(app)
	require.NoError(t, app.Services.Submissions.FailAnswer(t.Context(), result.Answers[0].ID))
	require.Equal(t, contract.SubmissionStateFailed, homework.Student.GetSubmission(result.Submission.ID).Submission.State)

	retried := testapp.Call[contract.SubmissionDetail](homework.Student, "POST", buildPath(result.Submission.ID, "retry"), nil)

	assert.Equal(t, contract.SubmissionStateMarking, retried.Submission.State)
}

func TestTeacherCannotReadWorkInProgress(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	attempt := homework.Student.StartSubmission(homework.Assignment.ID)

	homework.Teacher.Send("GET", "/submissions/"+attempt.ID.String(), nil).RequireError(http.StatusNotFound, "not_found")
}

func TestReturnAllReturnsOnlyMarkedSubmissions(t *testing.T) {
	app := testapp.Start(t)
	homework, _ := handInComposition(app)
	classmate := app.CreateUser(contract.RoleStudent, "Amara")
	classmate.JoinClass(homework.Class)
	classmate.HandIn(homework.AssignmentDetail)
	assignmentPath := "/assignments/" + homework.Assignment.ID.String()

	homework.Teacher.Send("POST", assignmentPath+"/return-all", nil).RequireSuccess()

	list := testapp.Call[contract.StudentSubmissionList](homework.Teacher, "GET", assignmentPath+"/submissions", nil)
	states := database.MapRows(list.Items, func(item contract.StudentSubmission) contract.SubmissionState { return item.Submission.State })
	assert.Equal(t, []contract.SubmissionState{contract.SubmissionStateReturned, contract.SubmissionStateMarking}, states)
}

func TestReopenGivesANewAttemptAndKeepsTheFirst(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	first := homework.HandIn(testapp.ChooseOption(1)).Submission

	homework.Teacher.Send("POST", buildPath(first.ID, "reopen"), nil).RequireSuccess()

	second := homework.HandIn(testapp.ChooseOption(0)).Submission
	assert.Equal(t, []any{2, new(100)}, []any{second.AttemptNumber, second.TotalScore})
	assert.Equal(t, first, homework.Student.GetSubmission(first.ID).Submission)
}

func TestReplayedReopenAddsNoAttempt(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	path := buildPath(homework.HandIn().Submission.ID, "reopen")

	first := testapp.Call[contract.Submission](homework.Teacher, "POST", path, nil)

	assert.Equal(t, first, testapp.Call[contract.Submission](homework.Teacher, "POST", path, nil))
}
