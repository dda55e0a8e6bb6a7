package marking_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/marking"
	"tongzhuo/server/internal/submission"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/testapp"
)

func TestSubmittedCompositionGetsOneRowPerSentence(t *testing.T) {
	t.Parallel()
	homework, handedIn := handInComposition(startAppWithWorkers(t))

	detail := waitForState(t, homework.Student, handedIn.Submission.ID, contract.SubmissionStateMarked)

	assert.Len(t, detail.Answers[0].Feedback.Sentences, 3)
	assert.Equal(t, new(cannedScore), detail.Submission.TotalScore)
}

func TestTotalCombinesObjectiveAndOpenAnswers(t *testing.T) {
	t.Parallel()
	homework := startAppWithWorkers(t).CreateHomework(testapp.BuildChoice(), freeExercise, dialogueExercise)

	handedIn := homework.HandIn(testapp.ChooseOption(1),
		contract.AnswerResponse{Text: "我喝茶。"}, contract.AnswerResponse{Turns: buildTurns("您喝什么？", "茶。")})

	detail := waitForState(t, homework.Student, handedIn.Submission.ID, contract.SubmissionStateMarked)
	assert.Equal(t, new(2*cannedScore/3), detail.Submission.TotalScore)
}

func TestPracticeSubmissionIsMarked(t *testing.T) {
	t.Parallel()
	app := startAppWithWorkers(t)
	student := app.CreateStudent()
	set := submission.OwnSet{
		ID: uuid.New(), StudentID: student.ID, Kind: contract.SubmissionKindPractice, Exercises: []contract.ExerciseContent{testapp.BuildComposition()},
	}
	require.NoError(t, app.Services.Submissions.CreateOwnSet(app.DB, set))
	student.SendAnswer(set.ID, student.GetSubmission(set.ID).Exercises[0].ID, compositionResponse).RequireSuccess()

	student.Submit(set.ID)

	detail := waitForState(t, student, set.ID, contract.SubmissionStateMarked)
	assert.Equal(t, new(cannedScore), detail.Submission.TotalScore)
}

func TestAnswersAreMarkedInParallel(t *testing.T) {
	t.Parallel()
	const answerCount = 10
	app := startAppWithWorkers(t)
	holdCompositionReplies(t, app)
	homework := app.CreateHomework(slices.Repeat([]contract.ExerciseContent{testapp.BuildComposition()}, answerCount)...)

	homework.HandIn(slices.Repeat([]contract.AnswerResponse{compositionResponse}, answerCount)...)

	waitForCompositionRequests(t, app, answerCount)
}

func TestThreeProviderFaultsFailTheSubmission(t *testing.T) {
	t.Parallel()
	for _, fault := range fakeprovider.AllFaults {
		t.Run(string(fault), func(t *testing.T) {
			t.Parallel()
			environment := map[string]string{}
			if fault == fakeprovider.Stalled {
				environment["AI_TIMEOUT"] = "1s"
			}
			app := startApp(t, environment)
			app.StartWorkers()
			app.Provider.Fail(3, fault)
			homework, handedIn := handInComposition(app)

			detail := waitForState(t, homework.Student, handedIn.Submission.ID, contract.SubmissionStateFailed)

			assert.Equal(t, contract.AnswerStateError, detail.Answers[0].State)
			assert.Equal(t, compositionResponse, detail.Answers[0].Response)
			assert.Equal(t, 3, countCompositionRequests(app))
		})
	}
}

func TestTwoProviderFaultsStillEndMarked(t *testing.T) {
	t.Parallel()
	app := startAppWithWorkers(t)
	app.Provider.Fail(1, fakeprovider.RateLimited)
	app.Provider.Fail(1, fakeprovider.Malformed)
	homework, handedIn := handInComposition(app)

	waitForState(t, homework.Student, handedIn.Submission.ID, contract.SubmissionStateMarked)

	assert.Equal(t, 3, countCompositionRequests(app))
}

func TestRetryMarksOnlyTheFailedAnswers(t *testing.T) {
	t.Parallel()
	app := startAppWithWorkers(t)
	app.Provider.SetReply(marking.PromptFreeAnswer, "not JSON")
	homework := app.CreateHomework(testapp.BuildComposition(), freeExercise)
	id := homework.HandIn(compositionResponse, contract.AnswerResponse{Text: "我喝茶。"}).Submission.ID
	waitForState(t, homework.Student, id, contract.SubmissionStateFailed)
	app.Provider.SetReplyFunc(marking.PromptFreeAnswer, acceptEverySentence)

	homework.Student.Send("POST", "/submissions/"+id.String()+"/retry", nil).RequireSuccess()

	waitForState(t, homework.Student, id, contract.SubmissionStateMarked)
	assert.Equal(t, 1, countCompositionRequests(app))
}

func TestTeacherReturnsFailedSubmissionWithScoreOfZero(t *testing.T) {
	t.Parallel()
	app := startAppWithWorkers(t)
	app.Provider.Fail(3, fakeprovider.Overloaded)
	homework, handedIn := handInComposition(app)
	id := handedIn.Submission.ID
	waitForState(t, homework.Student, id, contract.SubmissionStateFailed)

	homework.Teacher.Send("PUT", "/submissions/"+id.String()+"/review", contract.Review{TeacherScore: new(0)}).RequireSuccess()

	returned := homework.Student.GetSubmission(id).Submission
	assert.Equal(t, contract.SubmissionStateReturned, returned.State)
	assert.Equal(t, new(0), returned.TeacherScore)
}

func TestLateMarkingKeepsTheReview(t *testing.T) {
	t.Parallel()
	app := startAppWithWorkers(t)
	releaseReplies := holdCompositionReplies(t, app)
	homework, handedIn := handInComposition(app)
	id := handedIn.Submission.ID
	review := contract.Review{TeacherScore: new(90), TeacherComment: "很好"}
	homework.Teacher.Send("PUT", "/submissions/"+id.String()+"/review", review).RequireSuccess()

	releaseReplies()

	waitUntil(t, "the answer is scored", func() bool { return homework.Student.GetSubmission(id).Answers[0].Feedback != nil })
	returned := homework.Student.GetSubmission(id).Submission
	assert.Equal(t, contract.SubmissionStateReturned, returned.State)
	assert.Equal(t, review, contract.Review{TeacherScore: returned.TeacherScore, TeacherComment: returned.TeacherComment})
}

func TestLogsHoldNoLearnerText(t *testing.T) {
	t.Parallel()
	app := startAppWithWorkers(t)
	app.Provider.SetReply(marking.PromptComposition, map[string]any{"overall": testapp.CompositionText})
	homework, handedIn := handInComposition(app)

	waitForState(t, homework.Student, handedIn.Submission.ID, contract.SubmissionStateFailed)

	assert.NotContains(t, app.ReadLogs(), "公园")
}
