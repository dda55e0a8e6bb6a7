package placement_test

import (
	"encoding/json"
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
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/testapp"
)

const (
	reportPrompt   = "placement-report"
	retakeInterval = 7 * 24 * time.Hour
)

type fixture struct {
	*testapp.App
	t       *testing.T
	student *testapp.Client
}

func startFixture(t *testing.T) fixture {
	t.Parallel()
	app := testapp.Start(t)
	app.Provider.SetReply(reportPrompt, `{"strengths": ["You read well."], "weaknesses": ["Practise 把."]}`)
	return fixture{app, t, app.CreateStudent()}
}

func (f fixture) startAttempt() uuid.UUID {
	return testapp.Call[contract.PlacementAttempt](f.student, "POST", "/ai/placement", nil).SubmissionID
}

func (f fixture) getPlacement() contract.Placement {
	return testapp.Call[contract.Placement](f.student, "GET", "/ai/placement", nil)
}

func (f fixture) getProfileLevel() *int {
	return testapp.Call[contract.Profile](f.student, "GET", "/me", nil).Level
}

func (f fixture) sendReportRequest(submissionID uuid.UUID) testapp.Response {
	return f.student.Send("PUT", "/ai/placement/"+submissionID.String()+"/report", nil)
}

func (f fixture) getReport(submissionID uuid.UUID) contract.AbilityReportDetail {
	return testapp.Call[contract.AbilityReportDetail](f.student, "PUT", "/ai/placement/"+submissionID.String()+"/report", nil)
}

// handIn answers the first correctCount objective items correctly and skips the rest, the speaking
// items with speakingReason.
func (f fixture) handIn(correctCount int, speakingReason contract.AnswerResponseSkipped) uuid.UUID {
	submissionID := f.startAttempt()
	var rows []model.Exercise
	require.NoError(f.t, f.DB.Where("submission_id = ?", submissionID).Order("position").Find(&rows).Error)
	for _, row := range rows {
		response, isObjective := buildCorrectResponse(row.Content)
		switch {
		case row.Content.Skill == contract.SkillSpeak:
			response = contract.AnswerResponse{Skipped: speakingReason}
		case isObjective && correctCount > 0:
			correctCount--
		default:
			response = contract.AnswerResponse{Skipped: contract.AnswerResponseSkippedUnknown}
		}
		f.student.SendAnswer(submissionID, row.ID, response).RequireSuccess()
	}
	f.student.Submit(submissionID)
	return submissionID
}

// completePlacement gives a mean score of 60: 12 of 20 items, with no microphone.
func (f fixture) completePlacement() contract.AbilityReportDetail {
	return f.getReport(f.handIn(12, contract.AnswerResponseSkippedNoMicrophone))
}

func buildCorrectResponse(content contract.ExerciseContent) (response contract.AnswerResponse, isObjective bool) {
	switch content.Type {
	case contract.ExerciseTypeChoice:
		response.OptionIndex = content.Answer.OptionIndex
	case contract.ExerciseTypeOrder:
		response.Words = content.Answer.Orders[0]
	case contract.ExerciseTypeMatch:
		for _, pair := range content.Pairs {
			response.Matches = append(response.Matches, pair.Right)
		}
	default:
		return response, false
	}
	return response, true
}

func TestMeanScoreOf60GivesLevel4(t *testing.T) {
	f := startFixture(t)

	report := f.completePlacement().Report

	assert.Equal(t, 60, report.MeanScore)
	assert.Equal(t, 4, report.Level)
	assert.Equal(t, new(4), f.getProfileLevel())
}

func TestDeniedMicrophoneLeavesSpeakingOutOfReportAndTotal(t *testing.T) {
	f := startFixture(t)

	report := f.completePlacement().Report

	assert.Nil(t, report.Speak)
	assert.Equal(t, new(60), f.student.GetSubmission(report.SubmissionID).Submission.TotalScore)
}

func TestUnknownSpeakingItemsScoreZero(t *testing.T) {
	f := startFixture(t)

	report := f.getReport(f.handIn(12, contract.AnswerResponseSkippedUnknown)).Report

	assert.Equal(t, new(0), report.Speak)
	assert.Equal(t, 52, report.MeanScore)
}

func TestStartResumesTheOpenAttempt(t *testing.T) {
	f := startFixture(t)
	submissionID := f.startAttempt()
	firstExercise := f.student.GetSubmission(submissionID).Exercises[0]
	f.student.SendAnswer(submissionID, firstExercise.ID, contract.AnswerResponse{OptionIndex: new(0)}).RequireSuccess()

	resumed := testapp.Call[contract.PlacementAttempt](f.student, "POST", "/ai/placement", nil)

	expected := contract.PlacementAttempt{SubmissionID: submissionID, State: contract.SubmissionStateInProgress, AnsweredCount: 1, ItemCount: 23}
	assert.Equal(t, expected, resumed)
}

func TestConcurrentStartsGiveOneAttempt(t *testing.T) {
	f := startFixture(t)
	var submissionIDs [2]uuid.UUID
	var running sync.WaitGroup
	for index := range submissionIDs {
		running.Go(func() { submissionIDs[index] = f.startAttempt() })
	}
	running.Wait()

	assert.Equal(t, submissionIDs[0], submissionIDs[1])
}

func TestAnswerKeysStayOnTheServer(t *testing.T) {
	f := startFixture(t)

	for _, item := range f.student.GetSubmission(f.startAttempt()).Exercises {
		assert.Nil(t, item.Answer)
	}
}

func TestRetakeIsBlockedUntilSevenDaysHavePassed(t *testing.T) {
	f := startFixture(t)
	report := f.completePlacement().Report
	f.AdvanceClock(retakeInterval - time.Minute)

	failure := f.student.Send("POST", "/ai/placement", nil).RequireError(http.StatusConflict, "retake_too_soon")

	assert.WithinDuration(t, report.CreatedAt.Add(retakeInterval), failure.RetryAt, 0)
	assert.WithinDuration(t, failure.RetryAt, f.getPlacement().RetakeAt, 0)
}

func TestRetakeIsAllowedAfterSevenDays(t *testing.T) {
	f := startFixture(t)
	report := f.completePlacement().Report
	f.AdvanceClock(retakeInterval)

	assert.Zero(t, f.getPlacement().RetakeAt)
	assert.NotEqual(t, report.SubmissionID, f.startAttempt())
}

func TestRetakeHasOtherItems(t *testing.T) {
	f := startFixture(t)
	firstAudioText := f.student.GetSubmission(f.completePlacement().Report.SubmissionID).Exercises[0].AudioText
	f.AdvanceClock(retakeInterval)

	assert.NotEqual(t, firstAudioText, f.student.GetSubmission(f.startAttempt()).Exercises[0].AudioText)
}

func TestReportComesWithThePreviousOne(t *testing.T) {
	f := startFixture(t)
	first := f.completePlacement()
	f.AdvanceClock(retakeInterval)

	second := f.getReport(f.handIn(18, contract.AnswerResponseSkippedNoMicrophone))

	assert.Nil(t, first.PreviousReport)
	assert.Equal(t, first.Report.ID, second.PreviousReport.ID)
}

func TestRereadingAnOldReportChangesNothing(t *testing.T) {
	f := startFixture(t)
	first := f.completePlacement().Report
	f.AdvanceClock(retakeInterval)
	f.getReport(f.handIn(18, contract.AnswerResponseSkippedNoMicrophone))

	assert.Equal(t, first.ID, f.getReport(first.SubmissionID).Report.ID)
	assert.Equal(t, new(6), f.getProfileLevel())
	assert.Len(t, f.Provider.RequestsFor(reportPrompt), 2)
}

func TestReportNeedsAMarkedSubmission(t *testing.T) {
	f := startFixture(t)

	f.sendReportRequest(f.startAttempt()).RequireError(http.StatusConflict, "not_marked")
}

func TestReportCanBeRetriedAfterAProviderFailure(t *testing.T) {
	f := startFixture(t)
	submissionID := f.handIn(12, contract.AnswerResponseSkippedNoMicrophone)
	f.Provider.Fail(1, fakeprovider.WrongShape)

	f.sendReportRequest(submissionID).RequireError(http.StatusServiceUnavailable, "ai_unavailable")

	assert.Equal(t, submissionID, f.getPlacement().OpenAttempt.SubmissionID)
	assert.Equal(t, 4, f.getReport(submissionID).Report.Level)
}

func TestModelSeesTheActualAnswers(t *testing.T) {
	f := startFixture(t)
	submissionID := f.startAttempt()
	item := f.student.GetSubmission(submissionID).Exercises[0]
	f.student.SendAnswer(submissionID, item.ID, contract.AnswerResponse{OptionIndex: new(2)}).RequireSuccess()
	f.student.Submit(submissionID)

	f.getReport(submissionID)

	var input struct {
		Items []struct{ LearnerAnswer string }
	}
	require.NoError(t, json.Unmarshal(f.Provider.RequestsFor(reportPrompt)[0].Input, &input))
	assert.Equal(t, item.Options[2], input.Items[0].LearnerAnswer)
}

func TestShortAnswerIsMarkedAtItsItemsLevel(t *testing.T) {
	f := startFixture(t)
	f.student.Send("PUT", "/me/starting-level", contract.StartingLevel{Level: 1}).RequireSuccess()
	detail := f.student.GetSubmission(f.startAttempt())
	index := slices.IndexFunc(detail.Exercises, func(item contract.Exercise) bool { return item.Type == contract.ExerciseTypeFree })
	f.student.SendAnswer(detail.Submission.ID, detail.Exercises[index].ID, contract.AnswerResponse{Text: "我看书。"}).RequireSuccess()
	f.student.Submit(detail.Submission.ID)

	f.StartWorkers()

	require.Eventually(t, func() bool { return len(f.Provider.RequestsFor("mark-free")) > 0 }, 30*time.Second, 20*time.Millisecond)
	assert.Equal(t, 3, f.Provider.RequestsFor("mark-free")[0].Level)
}

func TestNewStudentPicksAStartingLevel(t *testing.T) {
	f := startFixture(t)

	f.student.Send("PUT", "/me/starting-level", contract.StartingLevel{Level: 3}).RequireSuccess()

	assert.Equal(t, new(3), f.getProfileLevel())
}

func TestPlacedStudentCannotPickALevel(t *testing.T) {
	f := startFixture(t)
	f.completePlacement()

	f.student.Send("PUT", "/me/starting-level", contract.StartingLevel{Level: 6}).RequireError(http.StatusConflict, "already_placed")
}
