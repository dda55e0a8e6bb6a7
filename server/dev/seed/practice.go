package seed

import (
	"net/http/httptest"
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/dev/sampleprovider"
	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/placement"
	"tongzhuo/server/internal/practice"
)

// seedPractice gives the student login two ability reports, of which the newer still blocks a
// retake, and two finished practice sets.
func seedPractice(s *seeder) {
	// The sample provider writes these even when a real one is configured.
	provider := httptest.NewServer(sampleprovider.New())
	defer provider.Close()
	client := requireValue(ai.NewClient(sampleprovider.BuildConfig(provider.URL)))
	now := func() time.Time { return s.now }

	placementService := placement.NewService(s.DB, s.Services.Submissions, client, s.AIQuota, now)
	s.setClock(-40 * day)
	s.takePlacement(placementService, 6, map[contract.Skill]int{contract.SkillSpeak: 24, contract.SkillWrite: 20})
	s.setClock(-3 * day)
	s.takePlacement(placementService, 14, map[contract.Skill]int{contract.SkillSpeak: 36, contract.SkillWrite: 30})

	practiceService := practice.NewService(practice.Options{
		DB: s.DB, Submissions: s.Services.Submissions, AI: client, Quota: s.AIQuota, Redis: s.Redis, Now: now,
	})
	s.setClock(-2 * day)
	s.practiseTone(practiceService, "3")
	s.setClock(-1 * day)
	s.practiseTone(practiceService, "2")
}

// practiseTone finishes a tone listening set. A set on given sounds queues no task for the next one.
func (s *seeder) practiseTone(service *practice.Service, tone string) {
	student := s.students[0]
	submissionID := requireValue(service.StartSet(s.ctx, student, contract.PracticeRequest{
		Mode: contract.PracticeModeTones, Title: "Tone listening",
		Sounds: []contract.PracticeSound{{Kind: contract.PracticeSoundKindTone, Value: tone}},
	})).SubmissionID
	exercises := requireValue(s.Services.Submissions.GetSubmission(s.ctx, student, submissionID)).Exercises
	for index, response := range s.simulateResponses(student, exercises) {
		input := contract.AnswerInput{SubmissionID: submissionID, ExerciseID: exercises[index].ID, Response: response}
		requireValue(s.Services.Submissions.SaveAnswer(s.ctx, student, uuid.New(), input))
	}
	requireValue(s.Services.Submissions.Submit(s.ctx, student, submissionID, contract.SubmitRequest{}))
}

// takePlacement answers the objective items correctly before position knownCount and wrongly from
// there on. The seed has no recordings, so the open items get openScores directly.
func (s *seeder) takePlacement(service *placement.Service, knownCount int, openScores map[contract.Skill]int) {
	student := s.students[0]
	submissionID := requireValue(service.StartAttempt(s.ctx, student)).SubmissionID
	var rows []model.Exercise
	checkError(s.DB.Where("submission_id = ?", submissionID).Find(&rows).Error)

	for _, row := range rows {
		input := contract.AnswerInput{SubmissionID: submissionID, ExerciseID: row.ID}
		if exercise.IsObjective(row.Content.Type) {
			input.Response = buildResponse(row.Content, row.Position < knownCount)
		} else {
			input.Response.Skipped = contract.AnswerResponseSkippedUnanswered
		}
		answer := requireValue(s.Services.Submissions.SaveAnswer(s.ctx, student, uuid.New(), input))
		if input.Response.Skipped != "" {
			checkError(s.DB.Model(&model.Answer{ID: answer.ID}).Update("auto_score", openScores[row.Content.Skill]).Error)
		}
	}
	requireValue(s.Services.Submissions.Submit(s.ctx, student, submissionID, contract.SubmitRequest{}))
	student.Level = new(requireValue(service.EnsureReport(s.ctx, student, submissionID)).Report.Level)
}
