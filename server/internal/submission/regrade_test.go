package submission_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func correctKey(homework testapp.Homework, correction contract.KeyCorrection) testapp.Response {
	return homework.Teacher.Send("PUT", fmt.Sprintf("/assignments/%s/exercises/%s/key", homework.Assignment.ID, homework.ExerciseIds[0]), correction)
}

func TestCorrectedKeyChangesTheTotal(t *testing.T) {
	app := testapp.Start(t)
	order := testapp.BuildOrder(contract.WordOrder{"我", "明天", "去"})
	for name, test := range map[string]struct {
		content  contract.ExerciseContent
		response contract.AnswerResponse
	}{
		"choice": {testapp.BuildChoice(), testapp.ChooseOption(1)},
		"match":  {testapp.BuildMatch(), contract.AnswerResponse{Matches: []string{"two", "one", "three", "four"}}},
		"order":  {order, contract.AnswerResponse{Words: []string{"明天", "我", "去"}}},
	} {
		homework := app.CreateHomework(test.content)
		id := homework.HandIn(test.response).Submission.ID

		correctKey(homework, contract.KeyCorrection{Response: test.response}).RequireSuccess()

		assert.Equal(t, new(100), homework.Student.GetSubmission(id).Submission.TotalScore, name)
	}
}

func TestAcceptingAnotherOrderKeepsTheFirst(t *testing.T) {
	first := contract.WordOrder{"我", "明天", "去"}
	homework := testapp.Start(t).CreateHomework(testapp.BuildOrder(first))
	homework.HandIn(contract.AnswerResponse{Words: first})

	response := correctKey(homework, contract.KeyCorrection{Response: contract.AnswerResponse{Words: []string{"明天", "我", "去"}}, KeepsAcceptedOrders: true})

	assert.JSONEq(t, `{"changedCount": 0}`, string(response.Body))
}

func TestExplanationStaysOnlyWhileItsAnswerIsRight(t *testing.T) {
	const explanation = "The first answer is right."
	app := testapp.Start(t)
	order := testapp.BuildOrder(contract.WordOrder{"我", "明天", "去"})
	otherOrder := contract.AnswerResponse{Words: []string{"明天", "我", "去"}}
	trueFalse := contract.ExerciseContent{Type: contract.ExerciseTypeTruefalse, Skill: contract.SkillRead, Prompt: "茶 is tea.", Answer: &contract.AnswerKey{Value: new(false)}}
	for name, test := range map[string]struct {
		content    contract.ExerciseContent
		correction contract.KeyCorrection
		expected   string
	}{
		"other value":  {trueFalse, contract.KeyCorrection{Response: contract.AnswerResponse{Value: new(true)}}, ""},
		"other option": {testapp.BuildChoice(), contract.KeyCorrection{Response: testapp.ChooseOption(1)}, ""},
		"other pairs":  {testapp.BuildMatch(), contract.KeyCorrection{Response: contract.AnswerResponse{Matches: []string{"two", "one", "three", "four"}}}, ""},
		"other order":  {order, contract.KeyCorrection{Response: otherOrder}, ""},
		"added order":  {order, contract.KeyCorrection{Response: otherOrder, KeepsAcceptedOrders: true}, explanation},
		"same option":  {testapp.BuildChoice(), contract.KeyCorrection{Response: testapp.ChooseOption(0)}, explanation},
	} {
		test.content.Explanation = explanation
		homework := app.CreateHomework(test.content)
		id := homework.HandIn().Submission.ID

		correctKey(homework, test.correction).RequireSuccess()

		assert.Equal(t, test.expected, homework.Student.GetSubmission(id).Exercises[0].Explanation, name)
	}
}

func TestRegradeKeepsTheTeachersScore(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	id := homework.HandIn(testapp.ChooseOption(0)).Submission.ID
	homework.Teacher.Send("PUT", buildPath(id, "review"), contract.Review{TeacherScore: new(90)}).RequireSuccess()

	correctKey(homework, contract.KeyCorrection{Response: testapp.ChooseOption(1)}).RequireSuccess()

	seen := homework.Student.GetSubmission(id).Submission
	assert.Equal(t, []any{contract.SubmissionStateReturned, new(90), new(0)}, []any{seen.State, seen.TeacherScore, seen.TotalScore})
}

func TestRegradeLeavesAnAttemptInProgress(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	attempt := homework.Student.StartSubmission(homework.Assignment.ID)
	homework.Student.SendAnswer(attempt.ID, homework.ExerciseIds[0], testapp.ChooseOption(1)).RequireSuccess()

	correctKey(homework, contract.KeyCorrection{Response: testapp.ChooseOption(1)}).RequireSuccess()

	seen := homework.Student.GetSubmission(attempt.ID)
	assert.Equal(t, []any{contract.SubmissionStateInProgress, new(100)}, []any{seen.Submission.State, seen.Answers[0].AutoScore})
}

func TestKeyMustUseEveryWord(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildOrder(contract.WordOrder{"我", "明天", "去"}))

	correctKey(homework, contract.KeyCorrection{Response: contract.AnswerResponse{Words: []string{"我", "去"}}}).RequireFieldError("response.words", "invalid")
}

func TestReopenDuringARegradeDoesNotDeadlock(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())
	id := homework.HandIn(testapp.ChooseOption(0)).Submission.ID
	regrade := app.DB.Begin()
	defer regrade.Rollback()
	require.NoError(t, regrade.Exec("SELECT FROM assignments FOR UPDATE").Error)
	reopened := make(chan testapp.Response, 1)
	go func() { reopened <- homework.Teacher.Send("POST", buildPath(id, "reopen"), nil) }()
	require.Eventually(t, func() bool {
		var isBlocking bool
		regrade.Raw("SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))").Find(&isBlocking)
		return isBlocking
	}, time.Minute, 10*time.Millisecond)

	err := regrade.Exec("SELECT FROM submissions FOR UPDATE NOWAIT").Error

	regrade.Rollback()
	assert.NoError(t, err)
	(<-reopened).RequireSuccess()
}
