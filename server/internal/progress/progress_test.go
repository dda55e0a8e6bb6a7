package progress_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func getProgress(student *testapp.Client) contract.StudyProgress {
	return testapp.Call[contract.StudyProgress](student, "GET", "/me/progress", nil)
}

func TestStreakCountsTheDaysOnWhichOfflineWorkWasFinished(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())
	for daysAgo := range 3 {
		attempt := homework.Student.StartSubmission(homework.Teacher.Publish(homework.Class, testapp.BuildChoice()).Assignment.ID)
		request := contract.SubmitRequest{FinishedAt: app.Now().UTC().AddDate(0, 0, -daysAgo)}
		homework.Student.Send("POST", "/submissions/"+attempt.ID.String()+"/submit", request).RequireSuccess()
	}

	assert.Equal(t, 3, getProgress(homework.Student).StreakDays)
}

func TestUnfinishedWorkStartsNoStreak(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())

	homework.Student.StartSubmission(homework.Assignment.ID)

	assert.Zero(t, getProgress(homework.Student).StreakDays)
}

func TestTrendHoldsEachSubmissionsMeanOldestFirst(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice(), testapp.BuildChoice())
	homework.HandIn(testapp.ChooseOption(0), testapp.ChooseOption(1))
	homework.Student.HandIn(homework.Teacher.Publish(homework.Class, testapp.BuildChoice()), testapp.ChooseOption(0))

	assert.Contains(t, getProgress(homework.Student).Trends, contract.SkillTrend{Skill: contract.SkillRead, Scores: []int{50, 100}})
}

func TestResultsArePagedNewestFirst(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	older := homework.HandIn(testapp.ChooseOption(0))
	newer := homework.Student.HandIn(homework.Teacher.Publish(homework.Class, testapp.BuildChoice()))

	first := testapp.Call[contract.ResultPage](homework.Student, "GET", "/me/results?limit=1", nil)
	second := testapp.Call[contract.ResultPage](homework.Student, "GET", "/me/results?limit=1&cursor="+first.NextCursor, nil)

	assert.Equal(t, []any{newer.Submission.ID, older.Submission.ID, ""}, []any{first.Items[0].ID, second.Items[0].ID, second.NextCursor})
}

func TestCardReviewIsNotCountedAsAResult(t *testing.T) {
	app := testapp.Start(t)
	student := app.CreateStudent()
	schedule := contract.CardSchedule{DueAt: app.Now(), LastReviewAt: app.Now(), Difficulty: 5, ReviewCount: 1}

	student.Send("PUT", "/review-cards/"+uuid.NewString()+"/schedule", schedule).RequireSuccess()

	assert.Zero(t, getProgress(student).FinishedCount)
}
