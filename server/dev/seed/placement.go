package seed

import (
	"log/slog"
	"net/http/httptest"
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/dev/sampleprovider"
	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/placement"
)

// seedPlacement gives the student login two ability reports; the newer one still blocks a retake.
func seedPlacement(s *seeder) {
	// The reports are written by the sample provider even when a real one is configured.
	provider := httptest.NewServer(sampleprovider.New())
	defer provider.Close()
	client := requireValue(ai.NewClient(sampleprovider.BuildConfig(provider.URL)))
	now := func() time.Time { return s.now }
	quota := aiquota.New(s.DB, aiquota.Config{StudentLimit: 1}, now, slog.Default())
	service := placement.NewService(s.DB, s.Services.Submissions, client, quota, now)

	s.setClock(-40 * day)
	s.takePlacement(service, 6, map[contract.Skill]int{contract.SkillSpeak: 24, contract.SkillWrite: 20})
	s.setClock(-3 * day)
	s.takePlacement(service, 14, map[contract.Skill]int{contract.SkillSpeak: 36, contract.SkillWrite: 30})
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
